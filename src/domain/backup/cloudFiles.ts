import { toTimestamp } from '../model/timestamps';

/** The number of iCloud backups that each installation keeps. */
export const RETAINED_BACKUP_COUNT = 10;

/** A backup in iCloud, described by its file name alone, so that listing needs no download. */
export interface CloudFile {
  fileName: string;
  createdAt: string;
  installationId: string;
}

const FILE_NAME_PATTERN =
  /^cuehop-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3})Z-([\da-f-]{36})\.json$/;

/** For example `cuehop-2027-01-12T08-42-00-000Z-<installationId>.json`. */
export function createCloudFileName(createdAtMs: number, installationId: string): string {
  return `cuehop-${toTimestamp(createdAtMs).replace(/[:.]/g, '-')}-${installationId}.json`;
}

/** Returns null for a name that `createCloudFileName` cannot produce. */
export function parseCloudFileName(fileName: string): CloudFile | null {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    return null;
  }
  const createdAt = fileName.replace(FILE_NAME_PATTERN, '$1:$2:$3.$4Z');
  const installationId = fileName.replace(FILE_NAME_PATTERN, '$5');
  return Number.isNaN(Date.parse(createdAt)) ? null : { fileName, createdAt, installationId };
}

/** Returns the backups among `fileNames`, newest first. */
export function parseCloudListing(fileNames: string[]): CloudFile[] {
  // The time is the first variable part of a name, so names sort chronologically.
  return Array.from(new Set(fileNames))
    .sort()
    .reverse()
    .flatMap((fileName) => parseCloudFileName(fileName) ?? []);
}

/**
 * Returns the files that `uploadedFile` supersedes: those of the same installation beyond the
 * retained count. `uploadedFile` is always retained, even if the clock went back before it was made.
 */
export function findExpiredFiles(fileNames: string[], uploadedFile: CloudFile): CloudFile[] {
  return parseCloudListing(fileNames)
    .filter(
      ({ fileName, installationId }) =>
        installationId === uploadedFile.installationId && fileName !== uploadedFile.fileName,
    )
    .slice(RETAINED_BACKUP_COUNT - 1);
}
