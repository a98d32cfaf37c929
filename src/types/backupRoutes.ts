import type { ConfigurationChanges } from '../domain/backup/diffConfigurations';
import type { ImportWarning } from '../domain/backup/importWarning';
import type { PendingImport } from '../store/backup/importThunks';

export type BackupRoutes = {
  /** Offers iCloud and a file as the source of a restore. */
  RestoreOptions: undefined;
  CloudRestore: undefined;
  ImportReview: PendingImport;
  ImportChanges: { changes: ConfigurationChanges; warnings: ImportWarning[] };
};
