import { RECORD_LABELS } from '../../domain/backup/backupFormat';
import { countChanges, type RecordSummary } from '../../domain/backup/diffConfigurations';
import type { ImportWarning } from '../../domain/backup/importWarning';
import type { ImportPlan } from '../../domain/backup/planImport';
import { MAX_RECORD_COUNT } from '../../domain/model/limits';
import type { ImportSource } from '../../store/backup/backupSlice';
import {
  capitalizeText,
  formatCount,
  formatList,
  formatNumber,
  quoteName,
} from '../../utils/formatText';

const RESULT_TITLES: Record<ImportSource, string> = {
  file: 'Backup imported',
  icloud: 'Restored from iCloud',
  undo: 'Previous setup restored',
};

function joinClauses(...clauses: (string | false)[]): string {
  return clauses.filter(Boolean).join(', ');
}

/** "Adds 3 items, updates 2, removes nothing". */
export function describePlan({ changes, overLimitCollection }: ImportPlan): string {
  if (overLimitCollection) {
    const limit = formatCount(MAX_RECORD_COUNT, RECORD_LABELS[overLimitCollection].toLowerCase());
    return `Not possible: Cuehop holds at most ${limit}`;
  }
  if (countChanges(changes) === 0) {
    return 'Changes nothing on this iPhone';
  }
  const { added, updated, removed, settings } = changes;
  // The first count carries the noun.
  const firstRecords = [added, updated, removed].find((records) => records.length > 0);
  const formatRecordCount = (records: RecordSummary[]) =>
    records === firstRecords ? formatCount(records.length, 'item') : formatNumber(records.length);
  return capitalizeText(
    joinClauses(
      added.length > 0 && `adds ${formatRecordCount(added)}`,
      updated.length > 0 && `updates ${formatRecordCount(updated)}`,
      `removes ${removed.length > 0 ? formatRecordCount(removed) : 'nothing'}`,
      settings.length > 0 && `changes ${formatCount(settings.length, 'setting')}`,
    ),
  );
}

export function describeWarning(warning: ImportWarning): string {
  switch (warning.type) {
    case 'danglingScene': {
      const name = quoteName(warning.name);
      const subject = `its ${formatList(warning.references)}`;
      const isSingular = warning.references.length === 1;
      return warning.wasEnabled
        ? `${name} will be switched off: ${subject} ${isSingular ? 'isn’t' : 'aren’t'} in this backup.`
        : `${name} stays off: ${subject} ${isSingular ? 'is' : 'are'} missing.`;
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
  const disabledCount = warnings.filter(
    (warning) => warning.type === 'danglingScene' && warning.wasEnabled,
  ).length;
  const { added, updated, removed } = changes;
  const details = joinClauses(
    added.length > 0 && `${formatNumber(added.length)} added`,
    updated.length > 0 && `${formatNumber(updated.length)} updated`,
    removed.length > 0 && `${formatNumber(removed.length)} removed`,
    disabledCount > 0 && `${formatCount(disabledCount, 'scene')} switched off`,
  );
  return details ? `${RESULT_TITLES[source]}: ${details}` : RESULT_TITLES[source];
}
