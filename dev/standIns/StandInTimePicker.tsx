import type { TimePickerProps } from '../../src/services/nativeViews';
import { useFakeServices } from './fakeServicesContext';
import { formatClockTime } from './formatClockTime';

/** A transparent time input covers the label: the input's own text follows the browser's locale. */
export function StandInTimePicker({ minuteOfDay, onChange, accessibilityLabel }: TimePickerProps) {
  const { clock } = useFakeServices();
  return (
    <div className="time-picker">
      <span aria-hidden>{formatClockTime(minuteOfDay, clock)}</span>
      <input
        type="time"
        aria-label={accessibilityLabel}
        value={formatClockTime(minuteOfDay)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.value !== '') {
            onChange(target.valueAsNumber / 60_000);
          }
        }}
      />
    </div>
  );
}
