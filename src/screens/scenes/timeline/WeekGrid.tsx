import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MINUTES_PER_DAY } from '../../../domain/model/limits';
import type { TimelineSegment } from '../../../domain/routing/buildDayTimeline';
import type { LocalTime } from '../../../domain/routing/getLocalTime';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles } from '../../../hooks/useTheme';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { getWeekdayName } from '../../../utils/formatSchedule';
import { HourLabels } from './HourLabels';
import { SegmentFill, toDayPercent } from './SegmentFill';

const MIN_GLYPH_HEIGHT = 17;
const MIN_BLOCK_HEIGHT = 5;
/** A shorter block is drawn over its neighbours and takes taps from just outside itself. */
const SHORT_BLOCK_HEIGHT = 12;
const DAY_LABEL_HEIGHT = 28;

interface BlockProps {
  segment: TimelineSegment;
  weekday: number;
  gridHeight: number;
  isSelected: boolean;
  onSelect: (time: LocalTime) => void;
}

function Block({ segment, weekday, gridHeight, isSelected, onSelect }: BlockProps) {
  const { scene, startMinute, endMinute } = segment;
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatMinuteRange } = useTimeFormatter();
  const height = ((endMinute - startMinute) / MINUTES_PER_DAY) * gridHeight;
  const isShort = scene !== null && height < SHORT_BLOCK_HEIGHT;
  const hasGlyph = height >= MIN_GLYPH_HEIGHT;
  return (
    <Pressable
      role="button"
      aria-label={`${getWeekdayName(weekday)} ${formatMinuteRange(startMinute, endMinute)}, ${scene?.name ?? 'no scene'}`}
      aria-selected={isSelected}
      hitSlop={isShort ? { top: 8, bottom: 8 } : 0}
      onPress={() => {
        haptics.play('selection');
        onSelect({ weekday, minuteOfDay: startMinute });
      }}
      style={[
        styles.block,
        {
          top: toDayPercent(startMinute),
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

interface WeekGridProps {
  /** The segments of Monday to Sunday. */
  week: TimelineSegment[][];
  height: number;
  now: LocalTime;
  selectedWeekday: number;
  selectedSegment: TimelineSegment | undefined;
  onSelect: (time: LocalTime) => void;
}

export function WeekGrid({
  week,
  height,
  now,
  selectedWeekday,
  selectedSegment,
  onSelect,
}: WeekGridProps) {
  const styles = useStyles();
  return (
    <Card style={styles.grid}>
      <HourLabels style={styles.axis} />
      {week.map((timelineSegments, dayIndex) => {
        const weekday = dayIndex + 1;
        const isToday = weekday === now.weekday;
        return (
          // Keeps VoiceOver inside one day, where it would otherwise read across the columns.
          <View key={weekday} collapsable={false} style={styles.day}>
            <AppText
              role="heading"
              aria-label={`${getWeekdayName(weekday)}${isToday ? ', today' : ''}`}
              variant="caption"
              weight={isToday || weekday === selectedWeekday ? 'bold' : 'medium'}
              color={isToday ? 'accentText' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              isCentered
              style={styles.dayLabel}
            >
              {getWeekdayName(weekday, 2)}
            </AppText>
            <View style={[styles.track, { height }]}>
              {timelineSegments.map((segment) => (
                <Block
                  key={segment.startMinute}
                  segment={segment}
                  weekday={weekday}
                  gridHeight={height}
                  isSelected={segment === selectedSegment}
                  onSelect={onSelect}
                />
              ))}
              {isToday && (
                <View style={[styles.nowMarker, { top: toDayPercent(now.minuteOfDay) }]} />
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', gap: 4, padding: 12, paddingBottom: 16 },
  axis: { minWidth: 22, marginTop: DAY_LABEL_HEIGHT - 7, marginBottom: -7 },
  day: { flex: 1, justifyContent: 'space-between' },
  dayLabel: { minHeight: DAY_LABEL_HEIGHT, paddingTop: 2 },
  track: { borderRadius: 8, backgroundColor: colors.surfaceRaised },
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
  nowMarker: {
    position: 'absolute',
    left: -3,
    right: -3,
    zIndex: 3,
    height: 3,
    marginTop: -1.5,
    borderRadius: 1.5,
    pointerEvents: 'none',
    backgroundColor: colors.textPrimary,
  },
}));
