import * as v from 'valibot';
import { booleanSchema, idSchema, timestampSchema } from '../model/fieldSchemas';
import { LOCATION_STATUSES, OPEN_STATUSES, ROUTE_REASONS } from '../model/types';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';

const lastRouteSchema = v.object({
  sceneId: v.nullish(idSchema, null),
  commandId: v.nullish(idSchema, null),
  at: timestampSchema,
  reason: v.picklist(ROUTE_REASONS),
  locationStatus: v.optional(v.picklist(LOCATION_STATUSES)),
  openStatus: v.optional(v.picklist(OPEN_STATUSES)),
});

const settingsSchema = v.object(
  {
    defaultCommandId: v.nullish(idSchema, null),
    showLocationCard: v.nullish(booleanSchema, true),
    // An import applies neither of these, so a malformed value does not reject the file.
    lastBackupAt: v.fallback(v.nullish(timestampSchema, null), null),
    lastRoute: v.fallback(v.nullish(lastRouteSchema, null), null),
  },
  'Use a JSON object.',
);

const recordListSchema = v.custom<unknown[]>(Array.isArray, 'Use a list.');

/** The fields that every version of the format has. */
export const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

/** A version 1 file, with its records not yet validated. */
export const envelopeSchema = v.object(
  {
    format: v.literal(BACKUP_FORMAT),
    version: v.literal(BACKUP_VERSION, `Use the number ${BACKUP_VERSION}.`),
    exportedAt: timestampSchema,
    commands: recordListSchema,
    places: recordListSchema,
    scenes: recordListSchema,
    settings: v.nullish(settingsSchema, {}),
  },
  'This is required.',
);
