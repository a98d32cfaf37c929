import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { TimelineSegment } from '../../../domain/routing/buildDayTimeline';
import type { LocalTime } from '../../../domain/routing/getLocalTime';
import { createThemedStyles } from '../../../hooks/useTheme';
import { getWeekdayName } from '../../../utils/formatSchedule';
import { formatDayPercent } from './formatDayPercent';
import { HourLabels } from './HourLabels';
import { WeekBlock } from './WeekBlock';

const DAY_LABEL_HEIGHT = 28;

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
              {timelineSegments.map((segment, index) => (
                <WeekBlock
                  key={segment.startMinute}
                  segment={segment}
                  previousSegment={timelineSegments[index - 1]}
                  nextSegment={timelineSegments[index + 1]}
                  weekday={weekday}
                  gridHeight={height}
                  isSelected={segment === selectedSegment}
                  onSelect={onSelect}
                />
              ))}
              {isToday && (
                <View style={[styles.nowMarker, { top: formatDayPercent(now.minuteOfDay) }]} />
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
