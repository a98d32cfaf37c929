import { useAppSelector } from '../hooks/useAppStore';
import { selectCommandById } from '../store/configuration/selectors';
import { CommandTile, PlaceholderTile } from './CommandTile';
import { ROW_TILE_SIZE } from './ListRow';

interface SceneTileProps {
  commandId: string | null;
  size?: number;
}

/** The tile of a scene's command, or a placeholder when it has none. */
export function SceneTile({ commandId, size = ROW_TILE_SIZE }: SceneTileProps) {
  const command = useAppSelector((state) => selectCommandById(state, commandId));
  return command ? (
    <CommandTile command={command} size={size} />
  ) : (
    <PlaceholderTile icon="help" size={size} />
  );
}
