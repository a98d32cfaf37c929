import { createFileError } from '../../domain/backup/backupErrors';
import { parseBackup, type ParseBackupResult } from '../../domain/backup/parseBackup';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { MAX_FILE_SIZE_BYTES } from '../../domain/model/limits';
import { toWallClock } from '../../domain/routing/getLocalTime';
import type { Clock } from '../../services/clock';
import { FileEncodingError, type PickedFile } from '../../services/fileTransfer';
import { selectConfiguration } from '../configuration/selectors';
import { CONFIGURATION_KEYS } from '../persistence/documents';
import type { AppThunk } from '../types';
import { UNDO_SNAPSHOT_KEY } from './backupSlice';

export type ExportResult = 'shared' | 'cancelled' | 'readFailed' | 'shareFailed';

/** The date is the device's local date. */
function createFileName(prefix: string, clock: Clock): string {
  const nowMs = clock.getNowMs();
  const date = toWallClock(nowMs, clock.getUtcOffsetMinutes(nowMs)).format('YYYY-MM-DD');
  return `${prefix}-${date}.json`;
}

function shareFile(prefix: string, text: string): AppThunk<Promise<ExportResult>> {
  return (_dispatch, _getState, { clock, fileTransfer }) =>
    fileTransfer.shareTextFile(createFileName(prefix, clock), text).catch(() => 'shareFailed');
}

export function exportBackup(): AppThunk<Promise<ExportResult>> {
  return (dispatch, getState, { clock }) => {
    const text = serializeBackup(selectConfiguration(getState()), clock.getNowMs());
    return dispatch(shareFile('cuehop-backup', text));
  };
}

/** Shares the stored documents verbatim, as a JSON object of storage key to text. */
export function exportRawData(): AppThunk<Promise<ExportResult>> {
  return async (dispatch, _getState, { persistence }) => {
    const entries = await persistence
      .enqueue(({ storage }) => storage.getMany([...CONFIGURATION_KEYS, UNDO_SNAPSHOT_KEY]))
      .catch(() => null);
    return entries
      ? dispatch(shareFile('cuehop-raw-data', `${JSON.stringify(entries, null, 2)}\n`))
      : 'readFailed';
  };
}

async function readBackupFile(file: PickedFile): Promise<ParseBackupResult> {
  try {
    return file.sizeBytes > MAX_FILE_SIZE_BYTES
      ? { ok: false, error: createFileError('tooLarge') }
      : parseBackup(await file.readText());
  } finally {
    await file.release();
  }
}

/** Picks and validates a file without changing any data. Resolves null if the user cancels. */
export function pickBackupFile(): AppThunk<Promise<ParseBackupResult | null>> {
  return async (_dispatch, _getState, { fileTransfer }) => {
    try {
      const file = await fileTransfer.pickFile();
      return file && (await readBackupFile(file));
    } catch (error) {
      const code = error instanceof FileEncodingError ? 'wrongEncoding' : 'readFailed';
      return { ok: false, error: createFileError(code) };
    }
  };
}
