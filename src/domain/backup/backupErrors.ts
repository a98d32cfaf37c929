import { truncateToCodePoints } from '../model/codePoints';
import { MAX_FILE_SIZE_BYTES, MAX_RECORD_COUNT, MAX_TITLE_LENGTH } from '../model/limits';
import type { CollectionName } from '../model/types';
import { RECORD_LABELS } from './backupFormat';

const FILE_ERROR_MESSAGES = {
  readFailed: 'This file couldn’t be opened. If it’s in a cloud drive, download it and try again.',
  empty: 'This file is empty. Choose another backup, or export it again.',
  notJson:
    'This file isn’t valid JSON. Choose a file that Cuehop exported. If you edited it, look for a comment, an extra comma or a missing quotation mark.',
  truncated: 'This file is incomplete: it stops part of the way through. Copy or export it again.',
  wrongEncoding:
    'This file isn’t UTF-8 text. If an editor saved it as UTF-16 or “Unicode”, save it again as UTF-8. Otherwise it’s incomplete or damaged: copy it again.',
  notBackup: 'This file isn’t a Cuehop backup. Choose a file that Cuehop exported.',
  newerVersion: 'This backup was made by a newer version of Cuehop. Update the app to open it.',
  tooLarge: `This file is too large. A Cuehop backup is at most ${MAX_FILE_SIZE_BYTES / 2 ** 20} MB.`,
};

type FileErrorCode = keyof typeof FILE_ERROR_MESSAGES;

export interface BackupError {
  code: FileErrorCode | 'tooManyRecords' | 'invalidField' | 'invalidRecord';
  /** Shown to the user. */
  message: string;
}

export function createFileError(code: FileErrorCode): BackupError {
  return { code, message: FILE_ERROR_MESSAGES[code] };
}

export function createRecordCountError(collection: CollectionName, count: number): BackupError {
  return {
    code: 'tooManyRecords',
    message: `This backup has ${count} ${collection}. Cuehop holds at most ${MAX_RECORD_COUNT}.`,
  };
}

/** Describes an invalid field outside the records, such as `scenes` or `settings.defaultCommandId`. */
export function createFieldError(fieldPath: string, issueMessage: string): BackupError {
  return {
    code: 'invalidField',
    message: `This backup has a problem in “${fieldPath}”. ${issueMessage}`,
  };
}

interface RecordIssue {
  collection: CollectionName;
  index: number;
  /** The record's unvalidated title or name. */
  name: unknown;
  field: string;
  issueMessage: string;
}

export function createRecordError(issue: RecordIssue): BackupError {
  const name = typeof issue.name === 'string' ? issue.name.trim() : '';
  const nameText = name && ` (“${truncateToCodePoints(name, MAX_TITLE_LENGTH)}”)`;
  const recordText = `${RECORD_LABELS[issue.collection]} ${issue.index + 1}${nameText}`;
  return {
    code: 'invalidRecord',
    message: `${recordText} has a problem in “${issue.field}”. ${issue.issueMessage}`,
  };
}
