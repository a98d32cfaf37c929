import { DATASET_NAMES, OPTION_VALUES } from '../options';
import { usePreviewOptions } from '../usePreviewState';
import { AppsSection } from './AppsSection';
import { ClockSection } from './ClockSection';
import {
  Chip,
  formatValueLabel,
  NumberField,
  Section,
  SelectField,
  type ControllerProps,
} from './fields';
import { LinksSection, OpenedUrlsSection } from './linkSections';
import { LocationSection } from './LocationSection';

export function ControlPanel({ controller }: ControllerProps) {
  const options = usePreviewOptions(controller);
  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <h1>Cuehop preview</h1>
        <p>The iPhone app on a simulated device. Set the time and the place, then tap Go.</p>
      </header>
      <div className="panel-columns">
        <ClockSection controller={controller} />
        <LocationSection controller={controller} />
        <Section title="Network and iCloud">
          <SelectField controller={controller} name="networkState" label="Network" />
          <NumberField controller={controller} name="geocoderDelayMs" label="Geocoder delay (ms)" />
          <SelectField controller={controller} name="icloudState" label="iCloud state" />
          <SelectField controller={controller} name="icloudBackups" label="Existing backups" />
        </Section>
        <OpenedUrlsSection controller={controller} />
        <LinksSection controller={controller} />
        <Section title="Data">
          <div className="panel-chips" role="group" aria-label="Replace the data">
            {DATASET_NAMES.map((dataset) => (
              <Chip
                key={dataset}
                label={formatValueLabel(dataset)}
                onClick={() => controller.relaunchApp({ dataset })}
              />
            ))}
          </div>
          <SelectField controller={controller} name="storageState" label="Storage" />
        </Section>
        <Section title="App state">
          <div className="panel-chips">
            {OPTION_VALUES.appState.map((appState) => (
              <Chip
                key={appState}
                label={formatValueLabel(appState)}
                isPressed={appState === options.appState}
                onClick={() => controller.setOptions({ appState })}
              />
            ))}
            <Chip label="Relaunch" onClick={() => controller.relaunchApp()} />
          </div>
        </Section>
        <AppsSection controller={controller} />
      </div>
    </aside>
  );
}
