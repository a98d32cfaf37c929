import { createSelector } from '@reduxjs/toolkit';
import type { Scene } from '../../domain/model/types';
import { buildDayTimeline } from '../../domain/routing/buildDayTimeline';
import { filterScenesByPlace } from '../../domain/routing/filterScenesByPlace';
import { findShadowingScene } from '../../domain/routing/findShadowingScene';
import { selectPlaces, selectRankedScenes, selectRoutingRules } from '../configuration/selectors';
import type { RootState } from '../types';
import { selectLocalTime, selectUsableFix } from './previewSelectors';

/** Today, for someone who stays where they are. Without a fix it skips scenes with a place. */
export const selectTodayTimeline = createSelector(
  [selectRoutingRules, selectUsableFix, (state: RootState) => selectLocalTime(state).weekday],
  (rules, fix, weekday) => buildDayTimeline(filterScenesByPlace(rules, fix), weekday),
);

/** Computed per scene, so that a long list pays only for its mounted rows. */
export const selectShadowedBySceneId = createSelector(
  [selectRankedScenes, selectPlaces, (_state: RootState, scene: Scene) => scene],
  (rankedScenes, places, scene) => findShadowingScene(scene, rankedScenes, places)?.id,
);
