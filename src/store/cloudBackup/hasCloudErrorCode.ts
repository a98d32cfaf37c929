import { CloudBackupError, type CloudErrorCode } from '../../services/cloudBackup';

export function hasCloudErrorCode(error: unknown, code: CloudErrorCode): boolean {
  return error instanceof CloudBackupError && error.code === code;
}
