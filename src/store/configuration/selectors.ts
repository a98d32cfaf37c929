import { createSelector } from '@reduxjs/toolkit';
import { findById } from '../../domain/model/indexById';
import { compareCommands } from '../../domain/model/ordering';
import { compareScenes } from '../../domain/routing/compareScenes';
import type { RoutingRules } from '../../domain/routing/resolveRoute';
import type { RootState } from '../types';

type OptionalId = string | null | undefined;

export const selectConfiguration = (state: RootState) => state.configuration;
export const selectCommands = (state: RootState) => state.configuration.commands;
export const selectPlaces = (state: RootState) => state.configuration.places;
export const selectScenes = (state: RootState) => state.configuration.scenes;
export const selectSettings = (state: RootState) => state.configuration.settings;
export const selectDefaultCommandId = (state: RootState) => selectSettings(state).defaultCommandId;
export const selectLastRoute = (state: RootState) => selectSettings(state).lastRoute;
export const selectShowLocationCard = (state: RootState) => selectSettings(state).showLocationCard;

export const selectCommandById = (state: RootState, id: OptionalId) =>
  findById(selectCommands(state), id);
export const selectPlaceById = (state: RootState, id: OptionalId) =>
  findById(selectPlaces(state), id);
export const selectSceneById = (state: RootState, id: OptionalId) =>
  findById(selectScenes(state), id);

export const selectOrderedCommands = createSelector([selectCommands], (commands) =>
  [...commands].sort(compareCommands),
);

export const selectPinnedCommands = createSelector([selectCommands], (commands) =>
  commands.filter((command) => command.pinned).sort(compareCommands),
);

export const selectSortedPlaces = createSelector([selectPlaces], (places) => {
  const collator = new Intl.Collator();
  return [...places].sort((first, second) => collator.compare(first.name, second.name));
});

export const selectHasPlaceScene = createSelector([selectScenes], (scenes) =>
  scenes.some((scene) => scene.enabled && scene.placeId !== null),
);

export const selectRankedScenes = createSelector([selectScenes], (scenes) =>
  [...scenes].sort(compareScenes),
);

/** Keeps its identity when only a command or another setting changes. */
export const selectRoutingRules = createSelector(
  [selectPlaces, selectScenes, selectDefaultCommandId],
  (places, scenes, defaultCommandId): RoutingRules => ({
    places,
    scenes,
    settings: { defaultCommandId },
  }),
);
