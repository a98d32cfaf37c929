import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { backUpToCloud } from '../../store/cloudBackup/backupThunks';
import {
  selectCloudFailure,
  selectIsBackingUp,
  selectIsUploadPending,
  selectLatestBackup,
  selectUploadFailure,
} from '../../store/cloudBackup/cloudBackupSlice';
import { refreshCloudStatus } from '../../store/cloudBackup/statusThunks';
import { watchUpload } from '../../store/cloudBackup/uploadThunks';
import { selectSettings } from '../../store/configuration/selectors';
import { selectDeviceTime, selectIsAppActive } from '../../store/device/deviceSlice';
import { toastShown } from '../../store/toast/toastSlice';
import { CLOUD_FAILURES } from './cloudMessages';
import { RowFailure } from './RowFailure';

const EMPTY_DATA_DIALOG = {
  title: 'Nothing to back up yet',
  message: 'Add a command first, or restore a backup.',
};

/** Refreshes the status whenever the row comes on screen, and follows a pending upload. */
function useStatusWatcher(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useAppSelector(selectIsAppActive);
  const isUploadPending = useAppSelector(selectIsUploadPending);
  const isBackingUp = useAppSelector(selectIsBackingUp);
  const isVisible = isFocused && isAppActive;
  const shouldWatch = isVisible && isUploadPending && !isBackingUp;

  useEffect(() => {
    if (isVisible) {
      void dispatch(refreshCloudStatus());
    }
  }, [dispatch, isVisible]);

  useEffect(() => {
    if (!shouldWatch) {
      return undefined;
    }
    const controller = new AbortController();
    void dispatch(watchUpload(controller.signal));
    return () => controller.abort();
  }, [dispatch, shouldWatch]);
}

function useStatusText(): string {
  const { formatRelativeDateTime } = useTimeFormatter();
  const { nowMs } = useAppSelector(selectDeviceTime);
  const lastBackupAt = useAppSelector((state) => selectSettings(state).lastBackupAt);
  const latestBackup = useAppSelector(selectLatestBackup);
  const uploadFailure = useAppSelector(selectUploadFailure);

  if (latestBackup && !latestBackup.isUploaded && !uploadFailure) {
    return `Saved ${formatRelativeDateTime(latestBackup.createdAt, nowMs)} · waiting to upload`;
  }
  return lastBackupAt
    ? `Last backup ${formatRelativeDateTime(lastBackupAt, nowMs)}`
    : 'No backup from this iPhone yet';
}

export function CloudBackupRow() {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { dialogs, haptics } = useServices();
  const isBackingUp = useAppSelector(selectIsBackingUp);
  const failure = useAppSelector(selectCloudFailure);
  const isUploadPending = useAppSelector(selectIsUploadPending);
  const statusText = useStatusText();
  useAnnouncement(isUploadPending && !isBackingUp && !failure ? statusText : null);
  useStatusWatcher();

  async function startBackup() {
    const result = await dispatch(backUpToCloud());
    if (result === 'failed') {
      haptics.play('error');
    } else if (result === 'empty') {
      await dialogs.alert(EMPTY_DATA_DIALOG);
    } else if (result === 'uploaded') {
      haptics.play('success');
      dispatch(toastShown('Backed up to iCloud'));
    }
  }

  return (
    <ListRow
      aria-busy={isBackingUp}
      icon={failure ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      iconColor={failure ? 'warningText' : 'textSecondary'}
      title="Back up to iCloud now"
      titleColor="accentText"
      isTitleProminent
      subtitle={isBackingUp ? 'Backing up…' : statusText}
      trailing={isBackingUp && <ActivityIndicator aria-hidden color={colors.accentText} />}
      onPress={() => void startBackup()}
    >
      {failure && <RowFailure {...CLOUD_FAILURES[failure]} />}
    </ListRow>
  );
}
