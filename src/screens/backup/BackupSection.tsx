import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionFooter, SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/Toggle';
import { RETAINED_BACKUP_COUNT } from '../../domain/backup/cloudFiles';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { exportBackup } from '../../store/backup/fileThunks';
import { backUpIfDue } from '../../store/cloudBackup/backupThunks';
import { selectIsAutomatic } from '../../store/cloudBackup/cloudBackupSlice';
import { setAutomaticBackup } from '../../store/cloudBackup/settingsThunks';
import { CloudBackupRow } from './CloudBackupRow';
import { UndoImportRow } from './UndoImportRow';
import { useFileExport } from './useFileExport';
import { useFileImport } from './useFileImport';

const FOOTER_TEXT = `Automatic backup runs when you open Cuehop, at most once a day and only after a change. iCloud keeps this iPhone’s newest ${RETAINED_BACKUP_COUNT} backups.`;

export function BackupSection() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { dialogs } = useServices();
  const isAutomatic = useAppSelector(selectIsAutomatic);
  const exportFile = useFileExport(exportBackup);
  const importFile = useFileImport();

  async function changeAutomaticBackup(value: boolean) {
    if (await dispatch(setAutomaticBackup(value))) {
      await dispatch(backUpIfDue());
    } else {
      await dialogs.alert({
        title: 'Couldn’t save this setting',
        message: 'Free up some space on this iPhone and try again.',
      });
    }
  }

  return (
    <>
      <SectionHeader title="Backup" />
      <ListGroup>
        <CloudBackupRow />
        <ToggleRow
          icon="cloud-sync-outline"
          title="Back up automatically"
          value={isAutomatic}
          onChange={(value) => void changeAutomaticBackup(value)}
        />
        <ListRow
          icon="cloud-download-outline"
          title="Restore from iCloud"
          hasChevron
          onPress={() => navigation.navigate('CloudRestore')}
        />
        <ListRow
          icon="export-variant"
          title="Export file"
          subtitle="Includes your saved places"
          hasChevron
          onPress={() => void exportFile()}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Import file"
          hasChevron
          onPress={() => void importFile()}
        />
        <UndoImportRow />
      </ListGroup>
      <SectionFooter text={FOOTER_TEXT} />
    </>
  );
}
