import type { LocationFix } from '../../domain/model/types';
import { isFixSufficient, isFixUsable } from '../../domain/routing/fixRules';
import type { LocationAuthorization } from '../../services/locationProvider';
import type { AppThunk } from '../types';
import {
  authorizationRead,
  fixRequested,
  fixRequestSettled,
  selectIsPrecise,
  selectLatestFix,
  selectPermission,
} from './locationSlice';

/** A rejection leaves the stored authorization unchanged. */
function storeAuthorization(read: Promise<LocationAuthorization>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const authorization = await read.catch(() => null);
    if (authorization) {
      dispatch(authorizationRead(authorization));
    }
  };
}

export function refreshAuthorization(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { locationProvider }) =>
    dispatch(storeAuthorization(locationProvider.getAuthorization()));
}

export function promptIfUndetermined(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { locationProvider }) => {
    if (selectPermission(getState()) === 'undetermined') {
      await dispatch(storeAuthorization(locationProvider.requestAuthorization()));
    }
  };
}

interface FixOptions {
  /** Whether to show the permission prompt when the user has not been asked yet. */
  mayPrompt: boolean;
  /** Whether the latest fix may stand in for a new one while it is usable. */
  mayUseCache: boolean;
}

/** Resolves null without permission or when no fix arrives. The deadline starts after the prompt. */
export function requestFix({
  mayPrompt,
  mayUseCache,
}: FixOptions): AppThunk<Promise<LocationFix | null>> {
  return async (dispatch, getState, { clock, fixSource }) => {
    function getCachedFix() {
      const fix = selectLatestFix(getState());
      return mayUseCache && fix && isFixUsable(fix, clock.getNowMs()) ? fix : null;
    }

    const cachedFix = getCachedFix();
    if (cachedFix && isFixSufficient(cachedFix, selectIsPrecise(getState()))) {
      return cachedFix;
    }

    await dispatch(refreshAuthorization());
    if (mayPrompt) {
      await dispatch(promptIfUndetermined());
    }
    if (selectPermission(getState()) !== 'granted') {
      return null;
    }

    dispatch(fixRequested());
    const fix = await fixSource.waitForFix(selectIsPrecise(getState()), getCachedFix());
    dispatch(fixRequestSettled(fix));
    return fix;
  };
}
