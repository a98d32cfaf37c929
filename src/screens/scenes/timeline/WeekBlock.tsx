import { Pressable, View } from 'react-native';
import { MINUTES_PER_DAY } from '../../../domain/model/limits';
import type { TimelineSegment } from '../../../domain/routing/buildDayTimeline';
import type { LocalTime } from '../../../domain/routing/getLocalTime';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles } from '../../../hooks/useTheme';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { getWeekdayName } from '../../../utils/formatSchedule';
import { formatDayPercent } from './formatDayPercent';
import { SegmentFill } from './SegmentFill';
import { useSegmentCommand } from './useSegmentCommand';

const MIN_GLYPH_HEIGHT = 17;
const MIN_BLOCK_HEIGHT = 5;
/** A shorter block is drawn over its neighbours, and takes taps from the edge of a tall one. */
const SHORT_BLOCK_HEIGHT = 16;
const SHORT_BLOCK_HIT_SLOP = 6;

interface WeekBlockProps {
  segment: TimelineSegment;
  previousSegment: TimelineSegment | undefined;
  nextSegment: TimelineSegment | undefined;
  weekday: number;
  gridHeight: number;
  isSelected: boolean;
  onSelect: (time: LocalTime) => void;
}

export function WeekBlock({
  segment,
  previousSegment,
  nextSegment,
  weekday,
  gridHeight,
  isSelected,
  onSelect,
}: WeekBlockProps) {
  const { scene, startMinute, endMinute } = segment;
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatMinuteRange } = useTimeFormatter();
  const command = useSegmentCommand(segment);

  function getHeight(range: TimelineSegment): number {
    return ((range.endMinute - range.startMinute) / MINUTES_PER_DAY) * gridHeight;
  }

  function getHitSlop(neighbor: TimelineSegment | undefined): number {
    return neighbor && getHeight(neighbor) < SHORT_BLOCK_HEIGHT ? 0 : SHORT_BLOCK_HIT_SLOP;
  }

  const height = getHeight(segment);
  const isShort = scene !== null && height < SHORT_BLOCK_HEIGHT;
  const hasGlyph = height >= MIN_GLYPH_HEIGHT;
  const period = `${getWeekdayName(weekday)} ${formatMinuteRange(startMinute, endMinute)}`;
  return (
    <Pressable
      role="button"
      aria-label={`${period}, ${scene?.name ?? 'no scene'}, opens ${command?.title ?? 'nothing'}`}
      aria-selected={isSelected}
      hitSlop={isShort ? { top: getHitSlop(previousSegment), bottom: getHitSlop(nextSegment) } : 0}
      onPress={() => {
        haptics.play('selection');
        onSelect({ weekday, minuteOfDay: startMinute });
      }}
      style={[
        styles.block,
        {
          top: formatDayPercent(startMinute),
          height: scene ? Math.max(height, MIN_BLOCK_HEIGHT) : height,
        },
        (isShort || isSelected) && { zIndex: isShort ? 2 : 1 },
      ]}
    >
      {scene && <SegmentFill scene={scene} hasGlyph={hasGlyph} />}
      {isSelected && <View style={[styles.selection, { borderRadius: hasGlyph ? 9 : 4 }]} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { position: 'absolute', left: 0, right: 0, paddingBottom: 1 },
  selection: {
    position: 'absolute',
    top: -2,
    right: -2,
    bottom: -1,
    left: -2,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
}));
