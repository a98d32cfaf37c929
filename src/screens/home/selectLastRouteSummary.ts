import { createSelector } from '@reduxjs/toolkit';
import { findById } from '../../domain/model/indexById';
import type { Command, LastRoute, LocationStatus, Scene } from '../../domain/model/types';
import { selectCommands, selectLastRoute, selectScenes } from '../../store/configuration/selectors';

export interface LastRouteSummary {
  lastRoute: LastRoute;
  scene: Scene | undefined;
  command: Command | undefined;
  headline: string;
  locationNote: string | undefined;
  hasFailed: boolean;
}

const LOCATION_NOTES: Partial<Record<LocationStatus, string>> = {
  unavailable: 'location unavailable',
  imprecise: 'Precise Location is off',
};

function formatHeadline(lastRoute: LastRoute, scene?: Scene, command?: Command): string {
  if (lastRoute.reason === 'none') {
    return 'No scene matched';
  }
  const source =
    lastRoute.reason === 'default' ? 'Your default' : (scene?.name ?? 'A deleted scene');
  const target = command?.title ?? 'a deleted command';
  switch (lastRoute.openStatus) {
    case 'opened':
      return `${source} opened ${target}`;
    case 'notInstalled':
    case 'failed':
      return `${source} couldn’t open ${target}`;
    default:
      return `${source} chose ${target}`;
  }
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
      headline: formatHeadline(lastRoute, scene, command),
      locationNote: locationStatus && LOCATION_NOTES[locationStatus],
      hasFailed: reason === 'none' || openStatus === 'notInstalled' || openStatus === 'failed',
    };
  },
);
