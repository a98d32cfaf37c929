import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { SheetHeader } from '../../components/Headers';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { countRecords } from '../../domain/backup/backupFormat';
import { countChanges } from '../../domain/backup/diffConfigurations';
import { planImport, type ImportMode } from '../../domain/backup/planImport';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { ImportSource } from '../../store/backup/backupSlice';
import { selectConfiguration } from '../../store/configuration/selectors';
import { selectIsLoaded } from '../../store/persistence/storageSlice';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/formatText';
import { describePlan, describeWarning } from './describeImport';
import { ImportModeOptions, MODE_LABELS } from './ImportModeOptions';
import { RecordCounts } from './RecordCounts';
import { useConfirmImport } from './useConfirmImport';

const HEADINGS: Record<ImportSource, { title: string; dateLabel: string }> = {
  file: { title: 'Import this backup?', dateLabel: 'Exported' },
  icloud: { title: 'Restore this backup?', dateLabel: 'Backed up' },
  undo: { title: 'Go back to this setup?', dateLabel: 'As it was on' },
};

/** Keeps the confirm button on a small screen. `ImportChangesScreen` lists every warning. */
const MAX_VISIBLE_WARNING_COUNT = 2;

/** The one confirmation for a file, an iCloud backup and the undo snapshot. */
export function ImportReviewSheet({ route }: ScreenProps<'ImportReview'>) {
  const { source, backup } = route.params;
  const navigation = useStackNavigation();
  const { formatDateTime } = useTimeFormatter();
  const { isApplying, confirmImport } = useConfirmImport(route.params);
  const isLoaded = useAppSelector(selectIsLoaded);
  // Fixed at the first render, so that the sheet keeps its text while it closes after the import.
  const [local] = useState(useAppSelector(selectConfiguration));
  const plans = useMemo(
    () => ({
      merge: planImport(local, backup, 'merge'),
      replace: planImport(local, backup, 'replace'),
    }),
    [local, backup],
  );

  const canMerge = isLoaded && source !== 'undo';
  const [mode, setMode] = useState<ImportMode>(
    canMerge && countRecords(local) > 0 ? 'merge' : 'replace',
  );
  const plan = plans[mode];
  const { changes } = plan;
  const warnings = [...plan.warnings, ...route.params.warnings];
  const { title, dateLabel } = HEADINGS[source];

  return (
    <Sheet>
      <SheetHeader title={title} subtitle={`${dateLabel} ${formatDateTime(backup.exportedAt)}`} />
      <View style={styles.content}>
        <RecordCounts configuration={backup} />
        <ListGroup>
          {canMerge && <ImportModeOptions plans={plans} selectedMode={mode} onSelect={setMode} />}
          <ListRow
            icon="format-list-bulleted"
            title="See what changes"
            subtitle={source === 'undo' ? describePlan(plan) : undefined}
            trailing={
              warnings.length > MAX_VISIBLE_WARNING_COUNT && (
                <Badge label={formatCount(warnings.length, 'warning')} tone="warning" />
              )
            }
            hasChevron
            isDisabled={countChanges(changes) + warnings.length === 0}
            onPress={() => navigation.navigate('ImportChanges', { changes, warnings })}
          />
        </ListGroup>
        {warnings.slice(0, MAX_VISIBLE_WARNING_COUNT).map((warning, index) => (
          <Notice key={index} message={describeWarning(warning)} />
        ))}
        <Button
          label={canMerge ? MODE_LABELS[mode] : 'Restore this setup'}
          variant={canMerge && changes.removed.length > 0 ? 'danger' : 'primary'}
          isBusy={isApplying}
          isDisabled={plan.overLimitCollection !== null}
          onPress={() => void confirmImport(mode)}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {isLoaded
            ? 'You can undo this in Settings.'
            : 'This replaces the data that can’t be opened.'}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
