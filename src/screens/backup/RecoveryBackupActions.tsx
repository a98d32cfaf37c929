import { Button } from '../../components/Button';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { exportRawData } from '../../store/backup/fileThunks';
import { useFileExport } from './useFileExport';

export function RecoveryBackupActions() {
  const navigation = useStackNavigation();
  const exportFile = useFileExport(exportRawData);
  return (
    <>
      <Button
        label="Restore from iCloud or a file"
        variant="secondary"
        onPress={() => navigation.navigate('RestoreOptions')}
      />
      <Button label="Export the raw data" variant="secondary" onPress={() => void exportFile()} />
    </>
  );
}
