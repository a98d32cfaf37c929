import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader } from '../../../components/Headers';
import { ListGroup } from '../../../components/ListGroup';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { findById } from '../../../domain/model/indexById';
import { findSegmentIndex } from '../../../domain/routing/buildDayTimeline';
import { buildWeekTimeline } from '../../../domain/routing/buildWeekTimeline';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { selectRoutingRules } from '../../../store/configuration/selectors';
import { selectCurrentPlace } from '../../../store/location/positionSelectors';
import { selectLocalTime } from '../../../store/routing/previewSelectors';
import { getWeekdayName } from '../../../utils/formatSchedule';
import { PlaceChips } from './PlaceChips';
import { SegmentRow } from './SegmentRow';
import { WeekGrid } from './WeekGrid';

/** The header, the chips, the grid's day labels and padding, and the selected block's row. */
const SURROUNDING_HEIGHT = 262;
const MIN_GRID_HEIGHT = 240;

/** Fits the grid and the selected block's row on the screen together. */
function useGridHeight(): number {
  const { height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const { dockClearance } = useBottomInsets();
  return Math.max(height - top - dockClearance - SURROUNDING_HEIGHT, MIN_GRID_HEIGHT);
}

export function WeekScreen() {
  const gridHeight = useGridHeight();
  const rules = useAppSelector(selectRoutingRules);
  const localTime = useAppSelector(selectLocalTime);
  const currentPlace = useAppSelector(selectCurrentPlace);
  const [placeId, setPlaceId] = useState(currentPlace?.id ?? null);
  const [selectedTime, setSelectedTime] = useState(localTime);
  const place = findById(rules.places, placeId) ?? null;
  const week = useMemo(() => buildWeekTimeline(rules, place), [rules, place]);
  const { weekday } = selectedTime;
  const daySegments = week[weekday - 1] ?? [];
  const selectedSegment = daySegments[findSegmentIndex(daySegments, selectedTime.minuteOfDay)];

  return (
    <Screen hasDock>
      <StackHeader title="Your week" />
      <PlaceChips selectedPlaceId={place?.id ?? null} onSelect={setPlaceId} />
      <ScreenScrollView hasDock>
        <WeekGrid
          week={week}
          height={gridHeight}
          now={localTime}
          selectedWeekday={weekday}
          selectedSegment={selectedSegment}
          onSelect={setSelectedTime}
        />
        {selectedSegment && (
          <ListGroup testID="selected-segment" style={styles.selection}>
            <SegmentRow segment={selectedSegment} weekday={weekday} />
          </ListGroup>
        )}
        <SectionHeader title={`All of ${getWeekdayName(weekday)}`} />
        <ListGroup testID="day-segments">
          {daySegments.map((segment) => (
            <SegmentRow key={segment.startMinute} segment={segment} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  selection: { marginTop: 12 },
});
