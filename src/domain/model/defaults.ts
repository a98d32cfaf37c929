import type { Configuration, SceneDraft } from './types';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_RADIUS_M = 200;

export const EMPTY_CONFIGURATION: Configuration = {
  commands: [],
  places: [],
  scenes: [],
  settings: { defaultCommandId: null, showLocationCard: true, lastBackupAt: null, lastRoute: null },
};

export const NEW_SCENE_DRAFT: SceneDraft = {
  name: '',
  commandId: null,
  weekdays: [],
  startMinute: null,
  endMinute: null,
  placeId: null,
  radiusM: DEFAULT_RADIUS_M,
  priority: 50,
  enabled: true,
};
