import { RECORD_LABELS } from '../../domain/backup/backupFormat';
import { countChanges } from '../../domain/backup/diffConfigurations';
import type { ImportWarning } from '../../domain/backup/importWarning';
import type { ImportPlan } from '../../domain/backup/planImport';
import { MAX_RECORD_COUNT } from '../../domain/model/limits';
import type { ImportSource } from '../../store/backup/backupSlice';
import { capitalizeText, formatCount, formatList, quoteName } from '../../utils/formatText';

const RESULT_TITLES: Record<ImportSource, string> = {
  file: 'Backup imported',
  icloud: 'Restored from iCloud',
  undo: 'Previous setup restored',
};

function formatAmount(records: unknown[]): string {
  return records.length.toLocaleString('en-GB');
}

function joinClauses(...clauses: (string | false)[]): string {
  return clauses.filter(Boolean).join(', ');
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
  return capitalizeText(
    joinClauses(
      added.length > 0 && `adds ${formatAmount(added)}`,
      updated.length > 0 && `updates ${formatAmount(updated)}`,
      `removes ${removed.length > 0 ? formatAmount(removed) : 'nothing'}`,
      settings.length > 0 && `changes ${formatCount(settings.length, 'setting')}`,
    ),
  );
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

/** "Backup imported: 3 added, 2 updated, 1 scene switched off". */
export function describeResult(source: ImportSource, { changes, warnings }: ImportPlan): string {
  if (countChanges(changes) === 0) {
    return 'Nothing needed changing';
  }
  const disabledCount = warnings.filter(({ type }) => type === 'danglingScene').length;
  const { added, updated, removed } = changes;
  const details = joinClauses(
    added.length > 0 && `${formatAmount(added)} added`,
    updated.length > 0 && `${formatAmount(updated)} updated`,
    removed.length > 0 && `${formatAmount(removed)} removed`,
    disabledCount > 0 && `${formatCount(disabledCount, 'scene')} switched off`,
  );
  return details ? `${RESULT_TITLES[source]}: ${details}` : RESULT_TITLES[source];
}
