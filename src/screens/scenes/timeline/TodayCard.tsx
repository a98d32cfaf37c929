import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SpringPressable } from '../../../components/SpringPressable';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { createThemedStyles } from '../../../hooks/useTheme';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectHasPlaceScene } from '../../../store/configuration/selectors';
import { selectCurrentPlace } from '../../../store/location/positionSelectors';
import { selectLocalTime, selectUsableFix } from '../../../store/routing/previewSelectors';
import { selectTodayTimeline } from '../../../store/routing/timelineSelectors';
import type { RootState } from '../../../store/types';
import { formatDayPercent } from './formatDayPercent';
import { HourLabels } from './HourLabels';
import { SegmentFill } from './SegmentFill';

const MIN_GLYPH_MINUTE_COUNT = 90;

function selectTitle(state: RootState): string {
  const place = selectCurrentPlace(state);
  if (place) {
    return `Today at ${place.name}`;
  }
  if (!selectHasPlaceScene(state)) {
    return 'Today';
  }
  return selectUsableFix(state) ? 'Today, away from your places' : 'Today, without place scenes';
}

export function TodayCard() {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { formatMinuteRange } = useTimeFormatter();
  const title = useAppSelector(selectTitle);
  const timelineSegments = useAppSelector(selectTodayTimeline);
  const { minuteOfDay } = useAppSelector(selectLocalTime);
  const blocks = timelineSegments.flatMap(({ scene, ...range }) =>
    scene ? { scene, ...range } : [],
  );
  const spokenBlocks = blocks.map(
    ({ scene, startMinute, endMinute }) =>
      `${formatMinuteRange(startMinute, endMinute)} ${scene.name}`,
  );

  return (
    <SpringPressable
      aria-label={`${title}: ${spokenBlocks.join(', ') || 'no scenes'}. See week`}
      pressedScale={0.98}
      onPress={() => navigation.navigate('Week')}
    >
      <Card isPadded>
        <View style={styles.header}>
          <AppText weight="semiBold" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary" weight="semiBold" color="accentText">
            See week
          </AppText>
        </View>
        <View style={styles.track}>
          {blocks.map(({ scene, startMinute, endMinute }) => (
            <View
              key={startMinute}
              style={[
                styles.block,
                {
                  left: formatDayPercent(startMinute),
                  width: formatDayPercent(endMinute - startMinute),
                },
              ]}
            >
              <SegmentFill
                scene={scene}
                hasGlyph={endMinute - startMinute >= MIN_GLYPH_MINUTE_COUNT}
              />
            </View>
          ))}
          <View style={[styles.nowMarker, { left: formatDayPercent(minuteOfDay) }]} />
        </View>
        <HourLabels style={styles.axis} />
      </Card>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 12 },
  title: { flex: 1 },
  track: { height: 32, borderRadius: 8, backgroundColor: colors.surfaceRaised },
  block: { position: 'absolute', top: 0, bottom: 0, minWidth: 4, paddingRight: 1 },
  nowMarker: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: 3,
    marginLeft: -1.5,
    borderRadius: 1.5,
    backgroundColor: colors.textPrimary,
  },
  axis: { flexDirection: 'row', marginTop: 7 },
}));
