import { DEFAULT_TIME } from '../../fakes/fakeClock';
import { usePreviewOptions } from '../usePreviewState';
import { Chip, Section, SelectField, type ControllerProps } from './fields';

const TIME_PRESETS = {
  'Tue 08:42': DEFAULT_TIME,
  'Tue 10:00': '2027-01-12T10:00:00+00:00',
  'Wed 18:30': '2027-01-13T18:30:00+00:00',
  'Sat 12:00': '2027-01-16T12:00:00+00:00',
};
const UTC_OFFSETS = ['-08:00', '-05:00', '+00:00', '+01:00', '+05:30', '+08:00'];
const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

export function ClockSection({ controller }: ControllerProps) {
  const { currentTime } = usePreviewOptions(controller);
  const localTime = currentTime.slice(0, LOCAL_TIME_LENGTH);
  const utcOffset = /[+-]\d\d:\d\d$/.exec(currentTime)?.[0] ?? '+00:00';

  function setTime(nextLocalTime: string, nextUtcOffset: string) {
    const nextTime = `${nextLocalTime}:00${nextUtcOffset}`;
    if (!Number.isNaN(Date.parse(nextTime))) {
      controller.setOptions({ currentTime: nextTime });
    }
  }

  return (
    <Section title="Clock">
      <div className="panel-chips">
        {Object.entries(TIME_PRESETS).map(([label, presetTime]) => (
          <Chip
            key={label}
            label={label}
            isPressed={presetTime === currentTime}
            onClick={() => controller.setOptions({ currentTime: presetTime })}
          />
        ))}
      </div>
      <label className="panel-field">
        Local time
        <input
          type="datetime-local"
          value={localTime}
          onChange={({ target }) => setTime(target.value, utcOffset)}
        />
      </label>
      <label className="panel-field">
        UTC offset
        <select value={utcOffset} onChange={({ target }) => setTime(localTime, target.value)}>
          {[...new Set([...UTC_OFFSETS, utcOffset])].map((offset) => (
            <option key={offset}>{offset}</option>
          ))}
        </select>
      </label>
      <SelectField controller={controller} name="clockFormat" label="Clock format" />
    </Section>
  );
}
