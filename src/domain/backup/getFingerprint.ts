import type { Configuration } from '../model/types';
import { PORTABLE_SETTINGS } from './diffConfigurations';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The 32-bit FNV-1a hash of the UTF-16 units of `text`. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/** A hash of everything that a restore applies. It ignores the order of records and of keys. */
export function getFingerprint({ commands, places, scenes, settings }: Configuration): number {
  return [...commands, ...places, ...scenes].reduce(
    (sum, record) => sum + hashText(JSON.stringify(record, Object.keys(record).sort())),
    hashText(JSON.stringify(PORTABLE_SETTINGS.map((key) => settings[key]))),
  );
}
