import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { ListRow, ROW_TILE_SIZE } from '../../components/ListRow';
import type { CloudFile } from '../../domain/backup/cloudFiles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectInstallationId, selectLatestBackup } from '../../store/cloudBackup/cloudBackupSlice';
import type { DownloadFailure } from '../../store/cloudBackup/restoreThunks';
import { selectDeviceTime } from '../../store/device/deviceSlice';
import { capitalizeText, joinDetails } from '../../utils/formatText';
import { CLOUD_FAILURES } from './cloudMessages';
import { RowFailure } from './RowFailure';

const DOWNLOADING_TEXT = 'Downloading…';

const ORIGINS = {
  own: { icon: 'cellphone', tone: 'accent', label: 'This iPhone' },
  other: { icon: 'cloud-outline', tone: 'neutral', label: 'Another iPhone or an earlier install' },
} as const;

interface CloudFileRowProps {
  file: CloudFile;
  isNewest: boolean;
  isDownloading: boolean;
  failure: DownloadFailure | undefined;
  onPress: () => void;
  onCancel: () => void;
}

export function CloudFileRow(props: CloudFileRowProps) {
  const { file, isNewest, isDownloading, failure, onPress, onCancel } = props;
  const { formatRelativeDateTime } = useTimeFormatter();
  const { nowMs } = useAppSelector(selectDeviceTime);
  const installationId = useAppSelector(selectInstallationId);
  const origin = ORIGINS[file.installationId === installationId ? 'own' : 'other'];
  const latestBackup = useAppSelector(selectLatestBackup);
  const isUploadPending = latestBackup?.fileName === file.fileName && !latestBackup.isUploaded;
  const isUsable = failure !== 'unreadable' && failure !== 'newerVersion';
  const title = capitalizeText(formatRelativeDateTime(file.createdAt, nowMs));
  useAnnouncement(isDownloading ? DOWNLOADING_TEXT : null);

  if (isDownloading) {
    return (
      <ListRow
        tile={<IconDisc icon={origin.icon} size={ROW_TILE_SIZE} isBusy />}
        title={title}
        isTitleProminent
        subtitle={DOWNLOADING_TEXT}
        accessory={
          <Button
            label="Cancel"
            accessibilityLabel="Cancel download"
            variant="secondary"
            isCompact
            onPress={onCancel}
          />
        }
      />
    );
  }
  return (
    <ListRow
      tile={
        <IconDisc
          icon={failure ? 'cloud-alert-outline' : origin.icon}
          tone={failure ? 'warning' : origin.tone}
          size={ROW_TILE_SIZE}
        />
      }
      title={title}
      isTitleProminent
      badge={isNewest && isUsable && <Badge label="Newest" tone="accent" />}
      subtitle={joinDetails(origin.label, isUploadPending && 'not uploaded yet')}
      hasChevron={isUsable}
      onPress={onPress}
    >
      {failure && <RowFailure {...CLOUD_FAILURES[failure]} />}
    </ListRow>
  );
}
