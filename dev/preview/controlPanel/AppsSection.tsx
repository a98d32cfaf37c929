import { PREVIEW_SCHEMES } from '../applyOptions';
import { usePreviewOptions } from '../usePreviewState';
import { Chip, Section, SelectField, type ControllerProps } from './fields';

export function AppsSection({ controller }: ControllerProps) {
  const missingSchemes = usePreviewOptions(controller).missingApps.split(',').filter(Boolean);

  function toggleScheme(scheme: string) {
    const nextSchemes = missingSchemes.includes(scheme)
      ? missingSchemes.filter((missingScheme) => missingScheme !== scheme)
      : [...missingSchemes, scheme];
    controller.setOptions({ missingApps: nextSchemes.join() });
  }

  return (
    <Section title="Other apps">
      <SelectField controller={controller} name="openState" label="Opening a URL" />
      <details>
        <summary>Installed apps</summary>
        <div className="panel-chips">
          {PREVIEW_SCHEMES.map((scheme) => (
            <Chip
              key={scheme}
              label={scheme}
              isPressed={!missingSchemes.includes(scheme)}
              onClick={() => toggleScheme(scheme)}
            />
          ))}
        </div>
      </details>
    </Section>
  );
}
