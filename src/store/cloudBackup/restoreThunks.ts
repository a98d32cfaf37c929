import { parseCloudListing, type CloudFile } from '../../domain/backup/cloudFiles';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { CloudBackup, CloudFileStatus } from '../../services/cloudBackup';
import type { PendingImport } from '../backup/importThunks';
import type { AppThunk } from '../types';
import { hasCloudErrorCode } from './hasCloudErrorCode';
import { pollUntil } from './pollUntil';

const POLL_TIMEOUT_MS = 30_000;
const LISTING_POLL_INTERVAL_MS = 1000;
const DOWNLOAD_POLL_INTERVAL_MS = 500;
const MAX_CONSECUTIVE_LISTING_FAILURES = 3;

export type ListingResult = 'complete' | 'unavailable' | 'listFailed';

export type DownloadFailure =
  'unavailable' | 'downloadFailed' | 'readFailed' | 'unreadable' | 'newerVersion';

export type DownloadResult =
  { ok: true; pendingImport: PendingImport } | { ok: false; failure: DownloadFailure };

/** A call can fail while iCloud replaces a placeholder, so a poll retries all but `unavailable`. */
function ignoreTransientError(error: unknown): null {
  if (hasCloudErrorCode(error, 'unavailable')) {
    throw error;
  }
  return null;
}

/**
 * Passes each listing to `onListing` until the timeout. It does not stop at the first file,
 * because iCloud lists this device's files at once and those of other devices late.
 */
export function watchCloudFiles(
  onListing: (files: CloudFile[]) => void,
  signal: AbortSignal,
): AppThunk<Promise<ListingResult>> {
  return async (_dispatch, _getState, { cloudBackup }) => {
    let failureCount = 0;

    /** Resolves whether the listing has failed too often to continue. */
    async function reportListing() {
      const fileNames = await cloudBackup.listFileNames().catch(ignoreTransientError);
      failureCount = fileNames ? 0 : failureCount + 1;
      if (fileNames && !signal.aborted) {
        onListing(parseCloudListing(fileNames));
      }
      return failureCount >= MAX_CONSECUTIVE_LISTING_FAILURES;
    }

    try {
      if (!(await cloudBackup.isAvailable())) {
        return 'unavailable';
      }
      const intervalMs = LISTING_POLL_INTERVAL_MS;
      await pollUntil(reportListing, { intervalMs, timeoutMs: POLL_TIMEOUT_MS, signal });
      return failureCount > 0 ? 'listFailed' : 'complete';
    } catch (error) {
      return hasCloudErrorCode(error, 'unavailable') ? 'unavailable' : 'listFailed';
    }
  };
}

/** Resolves whether the contents of `fileName` are on this device. */
async function downloadFile(
  cloudBackup: CloudBackup,
  fileName: string,
  signal: AbortSignal,
): Promise<boolean> {
  const getStatus = (): Promise<CloudFileStatus | null> =>
    cloudBackup.getFileStatus(fileName).catch(ignoreTransientError);

  let status = await getStatus();
  if (!status?.isDownloaded) {
    // iCloud can keep reporting the previous attempt's error during a new download.
    let isErrorStale = Boolean(status?.hasDownloadFailed);
    await cloudBackup.startDownload(fileName);
    await pollUntil(
      async () => {
        status = await getStatus();
        if (!status) {
          return false;
        }
        isErrorStale &&= status.hasDownloadFailed;
        return status.isDownloaded || (status.hasDownloadFailed && !isErrorStale);
      },
      { intervalMs: DOWNLOAD_POLL_INTERVAL_MS, timeoutMs: POLL_TIMEOUT_MS, signal },
    );
  }
  return status?.isDownloaded ?? false;
}

/** Downloads and validates a backup without changing any data. Ignore the result after an abort. */
export function downloadBackup(
  fileName: string,
  signal: AbortSignal,
): AppThunk<Promise<DownloadResult>> {
  return async (_dispatch, _getState, { cloudBackup }) => {
    let isDownloaded = false;
    try {
      isDownloaded = await downloadFile(cloudBackup, fileName, signal);
      if (!isDownloaded) {
        return { ok: false, failure: 'downloadFailed' };
      }
      const result = parseBackup(await cloudBackup.readFile(fileName));
      if (!result.ok) {
        const isNewerVersion = result.error.code === 'newerVersion';
        return { ok: false, failure: isNewerVersion ? 'newerVersion' : 'unreadable' };
      }
      const { backup, warnings } = result;
      return { ok: true, pendingImport: { source: 'icloud', backup, warnings } };
    } catch (error) {
      if (hasCloudErrorCode(error, 'unavailable')) {
        return { ok: false, failure: 'unavailable' };
      }
      return { ok: false, failure: isDownloaded ? 'readFailed' : 'downloadFailed' };
    }
  };
}
