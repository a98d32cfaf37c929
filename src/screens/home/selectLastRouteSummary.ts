import { createSelector } from '@reduxjs/toolkit';
import { IMPRECISE_LOCATION_NOTE, LOCATION_UNAVAILABLE_NOTE } from '../../constants/messages';
import { findById } from '../../domain/model/indexById';
import type {
  Command,
  LastRoute,
  LocationStatus,
  OpenStatus,
  Scene,
} from '../../domain/model/types';
import { selectCommands, selectLastRoute, selectScenes } from '../../store/configuration/selectors';

export interface LastRouteSummary {
  lastRoute: LastRoute;
  scene: Scene | undefined;
  command: Command | undefined;
  /** Read together: "Morning commute" "opened Citymapper". */
  sourceText: string;
  outcomeText: string;
  locationNote: string | undefined;
  hasFailed: boolean;
}

const LOCATION_NOTES: Partial<Record<LocationStatus, string>> = {
  unavailable: LOCATION_UNAVAILABLE_NOTE,
  imprecise: IMPRECISE_LOCATION_NOTE,
};

const OUTCOME_VERBS: Record<OpenStatus, string> = {
  pending: 'chose',
  opened: 'opened',
  notInstalled: 'couldn’t open',
  failed: 'couldn’t open',
};

function getHeadline(lastRoute: LastRoute, scene?: Scene, command?: Command) {
  if (lastRoute.reason === 'none') {
    return { sourceText: 'No scene', outcomeText: 'matched' };
  }
  const sourceText =
    lastRoute.reason === 'default' ? 'Your default' : (scene?.name ?? 'A deleted scene');
  const target = command?.title ?? 'a deleted command';
  return {
    sourceText,
    outcomeText: `${OUTCOME_VERBS[lastRoute.openStatus ?? 'pending']} ${target}`,
  };
}

export const selectLastRouteSummary = createSelector(
  [selectLastRoute, selectScenes, selectCommands],
  (lastRoute, scenes, commands): LastRouteSummary | null => {
    if (lastRoute === null) {
      return null;
    }
    const { reason, openStatus, locationStatus } = lastRoute;
    const scene = findById(scenes, lastRoute.sceneId);
    const command = findById(commands, lastRoute.commandId);
    return {
      lastRoute,
      scene,
      command,
      ...getHeadline(lastRoute, scene, command),
      locationNote: locationStatus && LOCATION_NOTES[locationStatus],
      hasFailed: reason === 'none' || openStatus === 'notInstalled' || openStatus === 'failed',
    };
  },
);
