import { CommandTile } from '../../components/CommandTile';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { sceneTemplates } from '../../constants/sceneTemplates';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { formatSchedule } from '../../utils/formatSchedule';
import { useCreateScene } from './useSceneActions';

export function ScenesEmptyState() {
  const createScene = useCreateScene();
  const timeFormatter = useTimeFormatter();
  return (
    <>
      <EmptyState
        illustration={<IconDisc icon="layers-triple-outline" size={56} />}
        title="The right app for the moment"
        message="A scene names an app, and the days, times and place for it. Go opens the app of the matching scene with the highest priority."
        action={{ label: 'New scene', onPress: () => createScene() }}
      />
      <SectionHeader title="Or start from a template" />
      <ListGroup>
        {sceneTemplates.map(({ icon, color, draft, placeHint }) => (
          <ListRow
            key={draft.name}
            tile={<CommandTile command={{ title: draft.name, icon, color }} size={ROW_TILE_SIZE} />}
            title={draft.name}
            isTitleProminent
            subtitle={formatSchedule(draft, timeFormatter)}
            hasChevron
            onPress={() => createScene(draft, placeHint)}
          />
        ))}
      </ListGroup>
    </>
  );
}
