import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { EMPTY_CONFIGURATION } from '../../domain/model/defaults';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { replaceUnreadableData } from '../../store/backup/recoveryThunks';
import type { LoadFailure } from '../../store/persistence/documents';
import { selectLoadFailure } from '../../store/persistence/storageSlice';
import { loadConfiguration } from '../../store/persistence/storageThunks';
import { RecoveryBackupActions } from '../backup/RecoveryBackupActions';

const DESCRIPTIONS: Record<LoadFailure, { title: string; message: string }> = {
  readFailed: {
    title: 'Couldn’t read your data',
    message: 'This iPhone’s storage didn’t answer. Nothing has been changed, so try again.',
  },
  corrupt: {
    title: 'Your data is damaged',
    message:
      'Cuehop can’t make sense of what’s stored. Nothing has been changed or deleted, and a backup can bring your setup back.',
  },
  newerVersion: {
    title: 'Update Cuehop to continue',
    message:
      'Your data was saved by a newer version of Cuehop. Nothing has been changed, and it will open again after the update.',
  },
};

export function RecoveryScreen() {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { dialogs, haptics } = useServices();
  const loadFailure = useAppSelector(selectLoadFailure);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnouncement(errorMessage);

  function showError(message: string) {
    haptics.play('error');
    setErrorMessage(message);
  }

  async function retryLoad() {
    if (!(await dispatch(loadConfiguration()))) {
      showError('Your data still can’t be opened.');
    }
  }

  async function resetData() {
    const isConfirmed = await dialogs.confirm({
      title: 'Start over?',
      message: 'This erases the commands, scenes and places on this iPhone. Backups are kept.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(replaceUnreadableData(EMPTY_CONFIGURATION)).catch(() =>
        showError('Nothing was erased. Free up some space on this iPhone and try again.'),
      );
    }
  }

  return (
    <Screen tintColor={colors.warning}>
      <StatusView
        illustration={<IconDisc icon="database-alert-outline" tone="warning" size={88} />}
        {...DESCRIPTIONS[loadFailure ?? 'readFailed']}
        actions={
          <>
            {errorMessage ? <Notice message={errorMessage} /> : null}
            <Button label="Try again" onPress={() => void retryLoad()} />
            <RecoveryBackupActions />
            <Button label="Start over" variant="danger" onPress={() => void resetData()} />
          </>
        }
      />
    </Screen>
  );
}
