import type { LastRoute, OpenStatus } from '../../domain/model/types';
import { settingsChanged } from '../configuration/configurationSlice';
import { selectHasPlaceScene } from '../configuration/selectors';
import { selectIsPermissionRefused } from '../location/locationSlice';
import type { AppThunk, RootState } from '../types';

/**
 * A run that needs no fix does not await the permission read, which may finish during the open.
 * So a refusal is noted from the state at each write, not at the decision.
 */
export function isLocationUnavailable(state: RootState, { locationStatus }: LastRoute): boolean {
  return locationStatus === 'notNeeded'
    ? selectHasPlaceScene(state) && selectIsPermissionRefused(state)
    : locationStatus === 'unavailable';
}

/** Stores `route` as the last result, which starts its write. */
export function recordRoute(route: LastRoute, openStatus?: OpenStatus): AppThunk {
  return (dispatch, getState) => {
    const locationStatus = isLocationUnavailable(getState(), route)
      ? 'unavailable'
      : route.locationStatus;
    dispatch(settingsChanged({ lastRoute: { ...route, locationStatus, openStatus } }));
  };
}
