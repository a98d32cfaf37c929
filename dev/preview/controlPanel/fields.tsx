import { useId, useState, type ReactNode } from 'react';
import { OPTION_VALUES, type PreviewOptions } from '../options';
import type { PreviewController } from '../previewController';
import { usePreviewOptions } from '../usePreviewState';

export interface ControllerProps {
  controller: PreviewController;
}

interface OptionFieldProps<Name> extends ControllerProps {
  label: string;
  name: Name;
}

type NumberOptionName = {
  [Name in keyof PreviewOptions]: PreviewOptions[Name] extends number ? Name : never;
}[keyof PreviewOptions];

/** "downloadFailure" becomes "Download failure". */
export function formatValueLabel(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SelectField(props: OptionFieldProps<keyof typeof OPTION_VALUES>) {
  const { controller, label, name } = props;
  const id = useId();
  return (
    <div className="panel-field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={usePreviewOptions(controller)[name]}
        onChange={({ target }) => controller.setOptions({ [name]: target.value })}
      >
        {OPTION_VALUES[name].map((value) => (
          <option key={value} value={value}>
            {formatValueLabel(value)}
          </option>
        ))}
      </select>
    </div>
  );
}

export function NumberField({ controller, label, name }: OptionFieldProps<NumberOptionName>) {
  const value = usePreviewOptions(controller)[name];
  // Holds incomplete input, such as a lone minus sign, while the field has focus.
  const [draftText, setDraftText] = useState<string | null>(null);
  return (
    <label className="panel-field">
      {label}
      <input
        type="number"
        step="any"
        value={draftText ?? value}
        onBlur={() => setDraftText(null)}
        onChange={({ target }) => {
          setDraftText(target.value);
          if (target.value !== '') {
            controller.setOptions({ [name]: target.valueAsNumber });
          }
        }}
      />
    </label>
  );
}

interface ChipProps {
  label: string;
  isPressed?: boolean;
  onClick: () => void;
}

export function Chip({ label, isPressed, onClick }: ChipProps) {
  return (
    <button type="button" className="panel-chip" aria-pressed={isPressed} onClick={onClick}>
      {label}
    </button>
  );
}
