import type { Coordinate } from '../geo/coordinate';

// Ids are lower-case UUIDs. Timestamps are ISO 8601 in UTC, as `Date.toISOString` writes them.

export interface Command {
  id: string;
  title: string;
  /** The trimmed text that the user entered. `parseCommandUrl` gives the URL to open. */
  url: string;
  /** An emoji, or '' for colour only. */
  icon: string;
  /** `#rrggbb` in lower case. */
  color: string;
  pinned: boolean;
  homeOrder: number;
  createdAt: string;
  updatedAt: string;
}

export interface Place extends Coordinate {
  id: string;
  name: string;
  address: string | null;
  createdAt: string;
  /** Absent until the first edit; `createdAt` stands in. */
  updatedAt?: string;
}

export type DanglingReference = 'command' | 'place';

export interface Scene {
  id: string;
  name: string;
  commandId: string | null;
  /** Ascending, 1 = Monday to 7 = Sunday. Empty means every day. */
  weekdays: number[];
  /** Both bounds are null (any time) or both are set. `endMinute` is exclusive. */
  startMinute: number | null;
  endMinute: number | null;
  placeId: string | null;
  radiusM: number;
  priority: number;
  enabled: boolean;
  /** References that an import could not resolve. A save in the editor clears the field. */
  danglingReferences?: DanglingReference[];
  createdAt: string;
  updatedAt: string;
}

export const ROUTE_REASONS = ['scene', 'default', 'none'] as const;
export type RouteReason = (typeof ROUTE_REASONS)[number];

/** `imprecise`: the fix was taken with Precise Location off. */
export const LOCATION_STATUSES = ['notNeeded', 'available', 'imprecise', 'unavailable'] as const;
export type LocationStatus = (typeof LOCATION_STATUSES)[number];

/** `pending`: `openURL` was called and has not settled. */
export const OPEN_STATUSES = ['pending', 'opened', 'notInstalled', 'failed'] as const;
export type OpenStatus = (typeof OPEN_STATUSES)[number];

/** `sceneId` and `commandId` may name records that were deleted since. */
export interface LastRoute {
  sceneId: string | null;
  commandId: string | null;
  at: string;
  reason: RouteReason;
  locationStatus?: LocationStatus;
  openStatus?: OpenStatus;
}

export interface Settings {
  defaultCommandId: string | null;
  showLocationCard: boolean;
  lastBackupAt: string | null;
  lastRoute: LastRoute | null;
}

export interface Configuration {
  commands: Command[];
  places: Place[];
  scenes: Scene[];
  settings: Settings;
}

export type CollectionName = Exclude<keyof Configuration, 'settings'>;

export interface LocationFix extends Coordinate {
  /** Horizontal accuracy. Core Location reports a negative value for an invalid fix. */
  accuracyM: number;
  /** Epoch milliseconds. */
  timestamp: number;
}

type GeneratedField = 'id' | 'createdAt' | 'updatedAt';

/** The fields that each editor sets. */
export type CommandDraft = Omit<Command, GeneratedField | 'homeOrder'>;
export type PlaceDraft = Omit<Place, GeneratedField>;
export type SceneDraft = Omit<Scene, GeneratedField | 'danglingReferences'>;
