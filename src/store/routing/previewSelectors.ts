import { createSelector } from '@reduxjs/toolkit';
import { isFixUsable, isRecent } from '../../domain/routing/fixRules';
import { getLocalTime } from '../../domain/routing/getLocalTime';
import { isLocationRequired } from '../../domain/routing/isLocationRequired';
import { resolveRoute, type Route } from '../../domain/routing/resolveRoute';
import { selectRoutingRules } from '../configuration/selectors';
import { selectDeviceTime, selectIsAppActive } from '../device/deviceSlice';
import {
  selectIsPermissionRefused,
  selectLatestFix,
  selectTimedOutAtMs,
} from '../location/locationSlice';
import type { RootState } from '../types';
import { selectIsLinkPending } from './routingSlice';

export interface RoutePreview extends Route {
  /**
   * `pending`: the result depends on a fix that Go would wait for.
   * `unavailable`: it depends on a fix that cannot be had, so scenes with a place are skipped.
   */
  locationState: 'settled' | 'pending' | 'unavailable';
}

/** False while a link opens its target, when a screen should start no GPS, geocoding or map. */
export function selectIsAppInUse(state: RootState): boolean {
  return selectIsAppActive(state) && !selectIsLinkPending(state);
}

export const selectLocalTime = createSelector([selectDeviceTime], (time) =>
  getLocalTime(time.nowMs, time.utcOffsetMinutes),
);

/** The latest fix while routing would still accept it. */
export function selectUsableFix(state: RootState) {
  const fix = selectLatestFix(state);
  return fix && isFixUsable(fix, selectDeviceTime(state).nowMs) ? fix : null;
}

/** No usable fix exists, and the last attempt to get one was refused, or timed out as recently as a fix would count. */
export function selectIsLocationUnavailable(state: RootState) {
  const timedOutAtMs = selectTimedOutAtMs(state);
  const hasRecentTimeout =
    timedOutAtMs !== null && isRecent(timedOutAtMs, selectDeviceTime(state).nowMs);
  return selectUsableFix(state) === null && (selectIsPermissionRefused(state) || hasRecentTimeout);
}

/** What Go would open now. */
export const selectRoutePreview = createSelector(
  [selectRoutingRules, selectLocalTime, selectUsableFix, selectIsLocationUnavailable],
  (rules, localTime, fix, isLocationUnavailable): RoutePreview => {
    const route = resolveRoute(rules, localTime, fix);
    if (fix || !isLocationRequired(rules, localTime)) {
      return { ...route, locationState: 'settled' };
    }
    return { ...route, locationState: isLocationUnavailable ? 'unavailable' : 'pending' };
  },
);

export function selectIsPreviewPending(state: RootState): boolean {
  return selectRoutePreview(state).locationState === 'pending';
}
