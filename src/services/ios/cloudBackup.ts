import {
  DownloadStatus,
  exist,
  getICloudURL,
  PathUtils,
  readDir,
  readFile,
  startDownloadingUbiquitousItem,
  stat,
  unlink,
  writeFile,
  type ICloudStat,
} from 'react-native-cloud-store';
import { CloudBackupError, type CloudBackup, type CloudFileStatus } from '../cloudBackup';
import { getErrorCode } from './getErrorCode';
import { NativeCuehop } from './NativeCuehop';

const UNAVAILABLE_ERROR_CODES = ['ERR_ICLOUD_DOWN', 'ERR_ICLOUD_PATH'];

/** NSUbiquitousFileNotUploadedDueToQuotaError */
const UPLOAD_QUOTA_ERROR_CODE = 4354;
/** NSUbiquitousFileUbiquityServerNotAvailable */
const UPLOAD_OFFLINE_ERROR_CODE = 4355;

/** Runs `operation` on the backup directory, whose path changes with the iCloud account. */
async function runInDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(`${await getICloudURL()}/Documents`);
  } catch (error) {
    const isUnavailable = UNAVAILABLE_ERROR_CODES.includes(getErrorCode(error) ?? '');
    throw new CloudBackupError(isUnavailable ? 'unavailable' : 'failed', String(error));
  }
}

/** Before iOS 17, a file that is not downloaded exists only under this path. */
function getPlaceholderPath(directory: string, fileName: string): string {
  return `${directory}/.${fileName}.icloud`;
}

async function statIfExists(path: string): Promise<ICloudStat | null> {
  try {
    return await stat(path);
  } catch (error) {
    if (getErrorCode(error) === 'ERR_NOT_EXIST') return null;
    throw error;
  }
}

/** The library reports only the error's localized description, so the code is read natively. */
async function getUploadError(path: string): Promise<CloudFileStatus['uploadError']> {
  const code = await NativeCuehop.getUploadErrorCode(path);
  // Offline, the file is still waiting to upload: iCloud retries by itself.
  if (code === 0 || code === UPLOAD_OFFLINE_ERROR_CODE) return null;
  return code === UPLOAD_QUOTA_ERROR_CODE ? 'storageFull' : 'failed';
}

async function readFileStatus(directory: string, fileName: string): Promise<CloudFileStatus> {
  // The placeholder is read first because a download can replace it between the two calls.
  const placeholder = await statIfExists(getPlaceholderPath(directory, fileName));
  if (placeholder) {
    const hasDownloadFailed = Boolean(placeholder.downloadError);
    return { isDownloaded: false, hasDownloadFailed, isUploaded: true, uploadError: null };
  }

  const path = `${directory}/${fileName}`;
  const { downloadStatus, downloadError, isUploaded, uploadError } = await stat(path);
  return {
    // A file that was just written has no download status until iCloud registers it.
    isDownloaded: (downloadStatus ?? DownloadStatus.current) === DownloadStatus.current,
    hasDownloadFailed: Boolean(downloadError),
    isUploaded: isUploaded ?? false,
    uploadError: uploadError ? await getUploadError(path) : null,
  };
}

async function readFileNames(directory: string): Promise<string[]> {
  if (!(await exist(directory))) return [];
  const fileNames = (await readDir(directory))
    .map((path) => PathUtils.iCloudRemoveDotExt(path.slice(path.lastIndexOf('/') + 1)))
    .filter((fileName) => !fileName.startsWith('.'));
  return [...new Set(fileNames)];
}

export const cloudBackup: CloudBackup = {
  // `isICloudAvailable` checks only the account. The container can be missing as well.
  isAvailable: () =>
    getICloudURL().then(
      () => true,
      () => false,
    ),

  listFileNames: () => runInDirectory(readFileNames),

  getFileStatus: (fileName) => runInDirectory((directory) => readFileStatus(directory, fileName)),

  // Not the library's `download`, which evicts the local copy first.
  startDownload: (fileName) =>
    runInDirectory((directory) => startDownloadingUbiquitousItem(`${directory}/${fileName}`)),

  readFile: (fileName) => runInDirectory((directory) => readFile(`${directory}/${fileName}`)),

  createFile: (fileName, text) =>
    runInDirectory(async (directory) => {
      // `override: false` protects only a file that is downloaded.
      if (await exist(getPlaceholderPath(directory, fileName))) {
        throw new Error(`File "${fileName}" already exists in iCloud`);
      }
      await writeFile(`${directory}/${fileName}`, text, { override: false });
    }),

  deleteFile: (fileName) =>
    runInDirectory(async (directory) => {
      // `unlink` ignores a missing path.
      await unlink(getPlaceholderPath(directory, fileName));
      await unlink(`${directory}/${fileName}`);
    }),
};
