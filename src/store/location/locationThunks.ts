import type { LocationFix } from '../../domain/model/types';
import {
  findMostAccurateFix,
  isFixCurrent,
  isFixHighAccuracy,
  isFixSufficient,
  isFixUsable,
} from '../../domain/routing/fixRules';
import type { LocationAuthorization } from '../../services/locationProvider';
import { createForegroundGuard } from '../device/createForegroundGuard';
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
  return async (dispatch, getState, { appLifecycle, locationProvider }) => {
    if (selectPermission(getState()) !== 'undetermined') {
      return;
    }
    // Locking the iPhone can dismiss the prompt without an answer, and the request never settles.
    const guard = createForegroundGuard(appLifecycle);
    if (await guard.waitUntilActive()) {
      const answer = dispatch(storeAuthorization(locationProvider.requestAuthorization()));
      await Promise.race([answer, guard.cancellation]);
    }
    guard.cancel();
  };
}

interface FixOptions {
  /** Whether to show the permission prompt when the user has not been asked yet. */
  mayPrompt: boolean;
  /**
   * `cached`: routing's rule, under which the latest fix counts while it is usable.
   * `uncached`: the same rule without the latest fix.
   * `highAccuracy`: the user asked, so it waits for a fix that is current and accurate to 100 m.
   */
  mode: 'cached' | 'uncached' | 'highAccuracy';
}

function waitForFix(
  mode: FixOptions['mode'],
  cachedFix: LocationFix | null,
): AppThunk<Promise<LocationFix | null>> {
  return async (_dispatch, getState, { clock, fixSource }) => {
    const isPrecise = selectIsPrecise(getState());
    const newFixes = await fixSource.collectFixes((fix) =>
      mode === 'highAccuracy'
        ? isFixHighAccuracy(fix, isPrecise, clock.getNowMs())
        : isFixSufficient(fix, isPrecise),
    );
    const nowMs = clock.getNowMs();
    const fixes = cachedFix && isFixUsable(cachedFix, nowMs) ? [cachedFix, ...newFixes] : newFixes;
    const preferredFixes =
      mode === 'highAccuracy' ? fixes.filter((fix) => isFixCurrent(fix, nowMs)) : [];
    return findMostAccurateFix(preferredFixes) ?? findMostAccurateFix(fixes);
  };
}

/** Resolves null without permission or when no fix arrives. The deadline starts after the prompt. */
export function requestFix({ mayPrompt, mode }: FixOptions): AppThunk<Promise<LocationFix | null>> {
  return async (dispatch, getState, { clock }) => {
    function getCachedFix() {
      const fix = selectLatestFix(getState());
      return mode === 'cached' && fix && isFixUsable(fix, clock.getNowMs()) ? fix : null;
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
    const fix = await dispatch(waitForFix(mode, getCachedFix()));
    dispatch(fixRequestSettled({ fix, nowMs: clock.getNowMs() }));
    return fix;
  };
}
