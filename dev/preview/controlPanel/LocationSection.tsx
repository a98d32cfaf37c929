import { FIXED_PLACES } from '../../data/fixedPlaces';
import { usePreviewOptions } from '../usePreviewState';
import { Chip, NumberField, Section, SelectField, type ControllerProps } from './fields';

const POSITION_PRESETS = [...FIXED_PLACES, { name: 'Shanghai', lat: 31.2304, lon: 121.4737 }];

export function LocationSection({ controller }: ControllerProps) {
  const options = usePreviewOptions(controller);
  return (
    <Section title="Location">
      <div className="panel-chips">
        {POSITION_PRESETS.map(({ name, lat, lon }) => (
          <Chip
            key={name}
            label={name}
            isPressed={lat === options.lat && lon === options.lon}
            onClick={() => controller.setOptions({ lat, lon })}
          />
        ))}
      </div>
      <NumberField controller={controller} name="lat" label="Latitude" />
      <NumberField controller={controller} name="lon" label="Longitude" />
      <NumberField controller={controller} name="accuracyM" label="Accuracy (m)" />
      <SelectField controller={controller} name="locationPermission" label="Permission" />
      <SelectField controller={controller} name="locationPrecision" label="Precision" />
      <SelectField controller={controller} name="fixState" label="Fix" />
      <NumberField controller={controller} name="fixDelayMs" label="Fix delay (ms)" />
    </Section>
  );
}
