import { parseBackup } from '../../src/domain/backup/parseBackup';
import commuterBackup from '../data/commuter-backup.json';

/** A new, mutable copy on each call. */
export function getCommuterConfiguration() {
  const { commands, places, scenes, settings } = parseBackup(JSON.stringify(commuterBackup)).backup;
  return { commands, places, scenes, settings };
}
