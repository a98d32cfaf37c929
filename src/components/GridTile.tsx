import { StyleSheet, type AccessibilityProps } from 'react-native';
import { AppText } from './AppText';
import { CommandTile, type TileAppearance } from './CommandTile';
import { SpringPressable } from './SpringPressable';

export const GRID_COLUMN_COUNT = 4;

interface GridTileProps extends AccessibilityProps {
  command: TileAppearance;
  labelLineCount?: number;
  onPress: () => void;
  onLongPress?: () => void;
}

/** One cell of a four-column grid. */
export function GridTile({ command, labelLineCount = 1, ...pressableProps }: GridTileProps) {
  return (
    <SpringPressable
      aria-label={command.title}
      {...pressableProps}
      delayLongPress={350}
      pressedScale={0.88}
      style={styles.cell}
    >
      <CommandTile command={command} />
      <AppText
        variant="tileLabel"
        numberOfLines={labelLineCount}
        maxFontSizeMultiplier={1.5}
        isCentered
      >
        {command.title}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: `${100 / GRID_COLUMN_COUNT}%`,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 3,
    paddingBottom: 12,
  },
});
