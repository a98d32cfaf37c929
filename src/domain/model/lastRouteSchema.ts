import * as v from 'valibot';
import { LOCATION_STATUSES, OPEN_STATUSES, ROUTE_REASONS } from './types';

/** Checks types only: the ids may name deleted records. */
export const lastRouteSchema = v.object({
  sceneId: v.nullable(v.string()),
  commandId: v.nullable(v.string()),
  at: v.string(),
  reason: v.picklist(ROUTE_REASONS),
  locationStatus: v.optional(v.picklist(LOCATION_STATUSES)),
  openStatus: v.optional(v.picklist(OPEN_STATUSES)),
});
