import { is } from 'valibot';
import type { Configuration } from '../../domain/model/types';
import { storedConfigurationSchema } from './storedSchemas';

export const STORAGE_VERSION = 1;

const VERSION_KEY = 'storageVersion';
const DOCUMENT_KEYS = ['commands', 'places', 'scenes', 'settings'] as const;

/** The keys that a launch reads. */
export const CONFIGURATION_KEYS: string[] = [VERSION_KEY, ...DOCUMENT_KEYS];

export type LoadFailure = 'readFailed' | 'corrupt' | 'newerVersion';

/** `configuration` is null when nothing was ever stored. */
export type LoadResult =
  { ok: true; configuration: Configuration | null } | { ok: false; failure: LoadFailure };

/** Returns the storage entries of each document that is not the same object in `stored`. */
export function serializeConfiguration(
  configuration: Configuration,
  stored: Configuration | null = null,
): Record<string, string> {
  const entries: Record<string, string> = stored ? {} : { [VERSION_KEY]: String(STORAGE_VERSION) };
  for (const key of DOCUMENT_KEYS) {
    if (configuration[key] !== stored?.[key]) {
      entries[key] = JSON.stringify(configuration[key]);
    }
  }
  return entries;
}

function parseDocuments(entries: Record<string, string | null>): unknown {
  try {
    return Object.fromEntries(DOCUMENT_KEYS.map((key) => [key, JSON.parse(entries[key] ?? '')]));
  } catch {
    return null;
  }
}

export function deserializeConfiguration(entries: Record<string, string | null>): LoadResult {
  if (CONFIGURATION_KEYS.every((key) => entries[key] === null)) {
    return { ok: true, configuration: null };
  }
  const version = Number(entries[VERSION_KEY]);
  if (version > STORAGE_VERSION) {
    return { ok: false, failure: 'newerVersion' };
  }
  const configuration = parseDocuments(entries);
  return version === STORAGE_VERSION && is(storedConfigurationSchema, configuration)
    ? { ok: true, configuration }
    : { ok: false, failure: 'corrupt' };
}
