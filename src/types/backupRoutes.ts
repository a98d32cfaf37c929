export type BackupRoutes = {
  /** Offers iCloud and a file as the source of a restore. */
  RestoreOptions: undefined;
};
