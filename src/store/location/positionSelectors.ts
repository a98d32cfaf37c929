import { createSelector } from '@reduxjs/toolkit';
import { getDistanceM } from '../../domain/geo/getDistanceM';
import { getMapDatum } from '../../domain/geo/mapDatum';
import { findCurrentPlace } from '../../domain/routing/findCurrentPlace';
import { selectPlaces, selectScenes } from '../configuration/selectors';
import { selectUsableFix } from '../routing/previewSelectors';
import { selectAddressLookup } from './addressSlice';
import { selectLatestFix } from './locationSlice';

/** An address still describes a fix this close, which keeps GPS jitter from using up the rate limit. */
const ADDRESS_REUSE_DISTANCE_M = 30;

/** The lookup that describes the latest fix, or null when that fix has none yet. */
export const selectFixAddressLookup = createSelector(
  [selectLatestFix, selectAddressLookup],
  (fix, lookup) =>
    fix && lookup && getDistanceM(fix, lookup.coordinate) <= ADDRESS_REUSE_DISTANCE_M
      ? lookup
      : null,
);

/** The saved place that the device is at, while its fix is usable. */
export const selectCurrentPlace = createSelector(
  [selectPlaces, selectScenes, selectUsableFix],
  (places, scenes, fix) => (fix ? findCurrentPlace(places, scenes, fix) : undefined),
);

export const selectMapDatum = createSelector([selectLatestFix], getMapDatum);
