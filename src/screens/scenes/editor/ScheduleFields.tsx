import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { FieldRow } from '../../../components/form/FieldRow';
import { ListGroup } from '../../../components/ListGroup';
import { SectionFooter, SectionHeader } from '../../../components/SectionHeader';
import { ToggleRow } from '../../../components/Toggle';
import { CARD_PADDING } from '../../../constants/theme';
import { ALL_WEEKDAYS } from '../../../domain/model/defaults';
import { useNativeViews } from '../../../hooks/useServices';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { formatWeekdays, getWeekdayName, isEveryDay } from '../../../utils/formatSchedule';
import { useSceneField } from './useSceneField';

const DEFAULT_WINDOW = { startMinute: 9 * 60, endMinute: 17 * 60 };

interface WeekdayChipsProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

function WeekdayChips({ weekdays, onChange }: WeekdayChipsProps) {
  const selectedDays = isEveryDay(weekdays) ? ALL_WEEKDAYS : weekdays;

  function toggleWeekday(toggledDay: number) {
    const newDays = ALL_WEEKDAYS.filter(
      (day) => selectedDays.includes(day) !== (day === toggledDay),
    );
    // An empty list means every day, so the last selected day stays selected.
    if (newDays.length > 0) {
      onChange(isEveryDay(newDays) ? [] : newDays);
    }
  }

  return (
    <View style={styles.chips}>
      {ALL_WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={getWeekdayName(weekday, 2)}
          accessibilityLabel={getWeekdayName(weekday)}
          isSelected={selectedDays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

interface OvernightNoteProps {
  weekdays: number[];
  startMinute: number;
  endMinute: number;
}

/** The weekday is that of the trigger, so both parts of an overnight window fall on a chosen day. */
function OvernightNote({ weekdays, startMinute, endMinute }: OvernightNoteProps) {
  const { formatMinuteRange } = useTimeFormatter();
  if (isEveryDay(weekdays) || endMinute === 0 || startMinute <= endMinute) {
    return null;
  }
  const hours = `${formatMinuteRange(0, endMinute)} and ${formatMinuteRange(startMinute, 0)}`;
  return (
    <SectionFooter
      text={`Covers ${hours} on ${formatWeekdays(weekdays)}. It runs into the next morning only if that day is chosen too.`}
    />
  );
}

export function ScheduleFields() {
  const { TimePicker } = useNativeViews();
  const weekdays = useSceneField('weekdays');
  const start = useSceneField('startMinute');
  const end = useSceneField('endMinute');
  const [previousWindow, setPreviousWindow] = useState(DEFAULT_WINDOW);
  const timeWindow =
    start.value === null || end.value === null
      ? null
      : { startMinute: start.value, endMinute: end.value };

  function setAnyTime(isAnyTime: boolean) {
    setPreviousWindow(timeWindow ?? previousWindow);
    start.setValue(isAnyTime ? null : previousWindow.startMinute);
    end.setValue(isAnyTime ? null : previousWindow.endMinute);
  }

  return (
    <>
      <SectionHeader title="When" detail={formatWeekdays(weekdays.value)} />
      <ListGroup>
        <WeekdayChips weekdays={weekdays.value} onChange={weekdays.setValue} />
        <ToggleRow title="Any time" value={timeWindow === null} onChange={setAnyTime} />
        {timeWindow && (
          <FieldRow
            label="Between"
            spokenLabel="Between: the start, then the end"
            labelColor="textPrimary"
            error={end.error}
          >
            <View style={styles.times}>
              <TimePicker
                accessibilityLabel="Start"
                minuteOfDay={timeWindow.startMinute}
                onChange={start.setValue}
              />
              <AppText variant="secondary" color="textSecondary">
                and
              </AppText>
              <TimePicker
                accessibilityLabel="End"
                minuteOfDay={timeWindow.endMinute}
                onChange={end.setValue}
              />
            </View>
          </FieldRow>
        )}
      </ListGroup>
      {timeWindow && <OvernightNote weekdays={weekdays.value} {...timeWindow} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 6, padding: CARD_PADDING, paddingVertical: 13 },
  chip: { flex: 1, aspectRatio: 1, paddingHorizontal: 0 },
  times: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingVertical: 6,
  },
});
