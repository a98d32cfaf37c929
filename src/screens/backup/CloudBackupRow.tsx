import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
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
import { watchUpload } from '../../store/cloudBackup/uploadThunks';
import { selectSettings } from '../../store/configuration/selectors';
import { selectDeviceTime, selectIsAppActive } from '../../store/device/deviceSlice';
import { toastShown } from '../../store/toast/toastSlice';
import { CLOUD_FAILURES } from './cloudMessages';
import { RowFailure } from './RowFailure';

const SUCCESS_MESSAGES = { uploaded: 'Backed up to iCloud', pending: 'Saved, waiting to upload' };

/** Follows a pending upload while the row is on screen. */
function useUploadWatcher(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useAppSelector(selectIsAppActive);
  const isUploadPending = useAppSelector(selectIsUploadPending);
  const isBackingUp = useAppSelector(selectIsBackingUp);
  const shouldWatch = isFocused && isAppActive && isUploadPending && !isBackingUp;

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
  // A recovery resets `lastBackupAt`, but not the iCloud settings.
  const uploadedAt = latestBackup?.isUploaded ? latestBackup.createdAt : lastBackupAt;
  return uploadedAt
    ? `Last backup ${formatRelativeDateTime(uploadedAt, nowMs)}`
    : 'No backup from this iPhone yet';
}

export function CloudBackupRow() {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isBackingUp = useAppSelector(selectIsBackingUp);
  const failure = useAppSelector(selectCloudFailure);
  const statusText = useStatusText();
  useUploadWatcher();

  async function startBackup() {
    const result = await dispatch(backUpToCloud());
    if (result === 'failed') {
      haptics.play('error');
    } else if (result !== 'ignored') {
      haptics.play('success');
      dispatch(toastShown(SUCCESS_MESSAGES[result]));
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
