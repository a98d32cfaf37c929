import { ListRow } from '../../components/ListRow';
import type { ImportMode, ImportPlan } from '../../domain/backup/planImport';
import { describePlan } from './describeImport';

export const MODE_LABELS: Record<ImportMode, string> = { merge: 'Merge', replace: 'Replace' };

interface ImportModeOptionsProps {
  plans: Record<ImportMode, ImportPlan>;
  selectedMode: ImportMode;
  onSelect: (mode: ImportMode) => void;
}

/** The rows of a `ListGroup`. */
export function ImportModeOptions({ plans, selectedMode, onSelect }: ImportModeOptionsProps) {
  return (['merge', 'replace'] as const).map((mode) => (
    <ListRow
      key={mode}
      role="radio"
      aria-checked={mode === selectedMode}
      icon={mode === selectedMode ? 'check-circle' : 'circle-outline'}
      iconColor={mode === selectedMode ? 'accentText' : 'textSecondary'}
      title={MODE_LABELS[mode]}
      isTitleProminent
      subtitle={describePlan(plans[mode])}
      subtitleColor={plans[mode].overLimitCollection ? 'warningText' : 'textSecondary'}
      onPress={() => onSelect(mode)}
    />
  ));
}
