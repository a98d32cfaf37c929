import { RECORD_LABELS } from '../../domain/backup/backupFormat';
import { countChanges, type ConfigurationChanges } from '../../domain/backup/diffConfigurations';
import type { ImportWarning } from '../../domain/backup/importWarning';
import type { ImportPlan } from '../../domain/backup/planImport';
import { MAX_RECORD_COUNT } from '../../domain/model/limits';
import type { ImportSource } from '../../store/backup/backupSlice';
import { formatCount, formatList, joinDetails, quoteName } from '../../utils/formatText';

const RESULT_TITLES: Record<ImportSource, string> = {
  file: 'Backup imported',
  icloud: 'Restored from iCloud',
  undo: 'Previous setup restored',
};

function formatAmount(records: unknown[]): string {
  return records.length === 0 ? 'nothing' : records.length.toLocaleString('en-GB');
}

/** "Adds 3, updates 2, removes nothing". */
export function describePlan({ changes, overLimitCollection }: ImportPlan): string {
  if (overLimitCollection) {
    const limit = formatCount(MAX_RECORD_COUNT, RECORD_LABELS[overLimitCollection].toLowerCase());
    return `Not possible: Cuehop holds at most ${limit}`;
  }
  if (countChanges(changes) === 0) {
    return 'Changes nothing on this iPhone';
  }
  const { added, updated, removed, settings } = changes;
  const recordText = `Adds ${formatAmount(added)}, updates ${formatAmount(updated)}, removes ${formatAmount(removed)}`;
  return settings.length === 0
    ? recordText
    : `${recordText}, changes ${formatCount(settings.length, 'setting')}`;
}

export function describeWarning(warning: ImportWarning): string {
  switch (warning.type) {
    case 'danglingScene': {
      const verb = warning.references.length === 1 ? 'isn’t' : 'aren’t';
      return `${quoteName(warning.name)} will be switched off: its ${formatList(warning.references)} ${verb} in this backup.`;
    }
    case 'duplicateId':
      return `${RECORD_LABELS[warning.collection]} ${quoteName(warning.name)} is in this backup more than once. The newest copy is used.`;
    case 'danglingDefault':
      return 'There will be no default command: it isn’t in this backup.';
  }
}

function describeAppliedChanges(changes: ConfigurationChanges): string {
  return (['added', 'updated', 'removed'] as const)
    .filter((type) => changes[type].length > 0)
    .map((type) => `${formatAmount(changes[type])} ${type}`)
    .join(', ');
}

/** "Backup imported · 3 added, 2 updated · 1 scene switched off". */
export function describeResult(source: ImportSource, { changes, warnings }: ImportPlan): string {
  if (countChanges(changes) === 0) {
    return 'Nothing needed changing';
  }
  const disabledCount = warnings.filter(({ type }) => type === 'danglingScene').length;
  return joinDetails(
    RESULT_TITLES[source],
    describeAppliedChanges(changes),
    disabledCount > 0 && `${formatCount(disabledCount, 'scene')} switched off`,
  );
}
