import * as v from 'valibot';
import {
  LOCATION_STATUSES,
  OPEN_STATUSES,
  ROUTE_REASONS,
  type Configuration,
} from '../../domain/model/types';

const nullableString = v.nullable(v.string());
const nullableNumber = v.nullable(v.number());

const lastRouteSchema = v.object({
  sceneId: nullableString,
  commandId: nullableString,
  at: v.string(),
  reason: v.picklist(ROUTE_REASONS),
  locationStatus: v.optional(v.picklist(LOCATION_STATUSES)),
  openStatus: v.optional(v.picklist(OPEN_STATUSES)),
});

/**
 * Storage version 1. It checks types only: values passed the model's rules when they were saved,
 * and a rule that a later release tightens must not make stored data unreadable.
 */
export const storedConfigurationSchema: v.GenericSchema<Configuration> = v.object({
  commands: v.array(
    v.object({
      id: v.string(),
      title: v.string(),
      url: v.string(),
      icon: v.string(),
      color: v.string(),
      pinned: v.boolean(),
      homeOrder: v.number(),
      createdAt: v.string(),
      updatedAt: v.string(),
    }),
  ),
  places: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      address: nullableString,
      lat: v.number(),
      lon: v.number(),
      createdAt: v.string(),
      updatedAt: v.optional(v.string()),
    }),
  ),
  scenes: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      commandId: nullableString,
      weekdays: v.array(v.number()),
      startMinute: nullableNumber,
      endMinute: nullableNumber,
      placeId: nullableString,
      radiusM: v.number(),
      priority: v.number(),
      enabled: v.boolean(),
      danglingReferences: v.optional(v.array(v.picklist(['command', 'place']))),
      createdAt: v.string(),
      updatedAt: v.string(),
    }),
  ),
  settings: v.object({
    defaultCommandId: nullableString,
    showLocationCard: v.boolean(),
    lastBackupAt: nullableString,
    lastRoute: v.nullable(lastRouteSchema),
  }),
});
