import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SheetHeader } from '../../components/Headers';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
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
import { describePlan } from './describeImport';
import { ImportModeOptions, MODE_LABELS } from './ImportModeOptions';
import { ImportWarnings } from './ImportWarnings';
import { RecordCounts } from './RecordCounts';
import { useConfirmImport } from './useConfirmImport';

const HEADINGS: Record<ImportSource, { title: string; dateLabel: string }> = {
  file: { title: 'Import this backup?', dateLabel: 'Exported' },
  icloud: { title: 'Restore this backup?', dateLabel: 'Backed up' },
  undo: { title: 'Go back to this setup?', dateLabel: 'As it was on' },
};

/** The one confirmation for a file, an iCloud backup and the undo snapshot. */
export function ImportReviewSheet({ route }: ScreenProps<'ImportReview'>) {
  const { source, backup } = route.params;
  const navigation = useStackNavigation();
  const { formatDateTime } = useTimeFormatter();
  const { isApplying, confirmImport } = useConfirmImport(route.params);
  const isLoaded = useAppSelector(selectIsLoaded);
  // Fixed at the first render, so that the sheet keeps its text while it closes after the import.
  const [localConfiguration] = useState(useAppSelector(selectConfiguration));
  const plans = useMemo(
    () => ({
      merge: planImport(localConfiguration, backup, 'merge'),
      replace: planImport(localConfiguration, backup, 'replace'),
    }),
    [localConfiguration, backup],
  );

  const canMerge = isLoaded && source !== 'undo';
  // A restore goes back to the backup, which a merge cannot do: newer local records would win.
  const isMergeDefault =
    isLoaded &&
    source === 'file' &&
    countRecords(localConfiguration) > 0 &&
    plans.merge.overLimitCollection === null;
  const [mode, setMode] = useState<ImportMode>(isMergeDefault ? 'merge' : 'replace');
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
            hasChevron
            isDisabled={countChanges(changes) + warnings.length === 0}
            onPress={() => navigation.navigate('ImportChanges', { changes, warnings })}
          />
        </ListGroup>
        <ImportWarnings warnings={warnings} />
        <Button
          label={canMerge ? MODE_LABELS[mode] : 'Restore this setup'}
          variant={!isLoaded || changes.removed.length > 0 ? 'danger' : 'primary'}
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
