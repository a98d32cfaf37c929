import { toTimestamp } from '../model/timestamps';
import type { Configuration } from '../model/types';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backupFormat';

/** Returns the text of an export file or an iCloud backup. */
export function serializeBackup(
  { commands, places, scenes, settings }: Configuration,
  exportedAtMs: number,
): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: toTimestamp(exportedAtMs),
    commands,
    places,
    scenes,
    settings,
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}
