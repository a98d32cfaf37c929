import type { LastRoute, LocationFix, LocationStatus } from '../../domain/model/types';
import { toTimestamp } from '../../domain/model/timestamps';
import { getLocalTime, type LocalTime } from '../../domain/routing/getLocalTime';
import { isLocationRequired } from '../../domain/routing/isLocationRequired';
import { resolveRoute } from '../../domain/routing/resolveRoute';
import { selectConfiguration, selectHasPlaceScene } from '../configuration/selectors';
import { selectIsPrecise } from '../location/locationSlice';
import { promptIfUndetermined, requestFix } from '../location/locationThunks';
import type { AppThunk } from '../types';

interface RouteLocation {
  fix: LocationFix | null;
  locationStatus: LocationStatus;
}

/** Waits for a fix only when one can change the best match. */
function locateForRoute(localTime: LocalTime): AppThunk<Promise<RouteLocation>> {
  return async (dispatch, getState) => {
    const configuration = selectConfiguration(getState());
    if (isLocationRequired(configuration, localTime)) {
      const fix = await dispatch(requestFix({ mayPrompt: true, mode: 'cached' }));
      if (fix === null) {
        return { fix, locationStatus: 'unavailable' };
      }
      return { fix, locationStatus: selectIsPrecise(getState()) ? 'available' : 'imprecise' };
    }

    if (selectHasPlaceScene(getState())) {
      // Uses the permission read at launch or activation, so that the trigger awaits no new read.
      await dispatch(promptIfUndetermined());
    }
    return { fix: null, locationStatus: 'notNeeded' };
  };
}

/** Chooses the target of a trigger that fired at `triggerMs`. */
export function decideRoute(triggerMs: number): AppThunk<Promise<LastRoute>> {
  return async (dispatch, getState, { clock }) => {
    const localTime = getLocalTime(triggerMs, clock.getUtcOffsetMinutes(triggerMs));
    const { fix, locationStatus } = await dispatch(locateForRoute(localTime));
    const route = resolveRoute(selectConfiguration(getState()), localTime, fix);
    return { ...route, at: toTimestamp(triggerMs), locationStatus };
  };
}
