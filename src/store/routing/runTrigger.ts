import { parseDeepLink, type DeepLink } from '../../domain/links/parseDeepLink';
import type { Command, LastRoute } from '../../domain/model/types';
import { selectCommandById } from '../configuration/selectors';
import { createForegroundGuard, type ForegroundGuard } from '../device/createForegroundGuard';
import { selectIsLoaded } from '../persistence/storageSlice';
import type { AppThunk } from '../types';
import { decideRoute } from './decideRoute';
import { openCheckedCommand, reportFailure } from './openCommand';
import { checkTarget } from './openTarget';
import { isLocationUnavailable, recordRoute } from './recordRoute';
import {
  linkSettled,
  runEnded,
  runStarted,
  selectIsLinkLoop,
  selectIsRunning,
  type TriggerSource,
} from './routingSlice';

/** A started open, or null when the run opens nothing. Wrapped so that awaiting a run skips it. */
type StartedOpen = { settlement: Promise<void> } | null;

function startOpen(
  command: Command,
  route: LastRoute | null,
  guard: ForegroundGuard,
): AppThunk<Promise<StartedOpen>> {
  return async (dispatch, _getState, { urlOpener }) => {
    if (!(await guard.waitUntilActive())) {
      return null;
    }
    const targetCheck = checkTarget(urlOpener, command.url);
    if (route) {
      dispatch(recordRoute(route, 'pending'));
    }
    const target = await targetCheck;
    if (!(await guard.waitUntilActive())) {
      return null;
    }
    return { settlement: dispatch(openCheckedCommand(command, target, route)) };
  };
}

function startRoute(triggerMs: number, guard: ForegroundGuard): AppThunk<Promise<StartedOpen>> {
  return async (dispatch, getState) => {
    const route = await dispatch(decideRoute(triggerMs));
    const command = selectCommandById(getState(), route.commandId);
    if (command) {
      return dispatch(startOpen(command, route, guard));
    }
    if (await guard.waitUntilActive()) {
      dispatch(recordRoute(route));
      dispatch(
        reportFailure({
          type: 'noRoute',
          isLocationUnavailable: isLocationUnavailable(getState(), route),
        }),
      );
    }
    return null;
  };
}

function startRequest(
  request: DeepLink,
  triggerMs: number,
  guard: ForegroundGuard,
): AppThunk<Promise<StartedOpen>> {
  return async (dispatch, getState) => {
    if (request.type === 'route') {
      return dispatch(startRoute(triggerMs, guard));
    }
    const command = request.type === 'open' && selectCommandById(getState(), request.commandId);
    if (command) {
      return dispatch(startOpen(command, null, guard));
    }
    dispatch(reportFailure({ type: request.type === 'open' ? 'unknownCommand' : 'invalidLink' }));
    return null;
  };
}

/** The one path of every trigger. Resolves when the run ends, which is when `openUrl` is called. */
function runTrigger(request: DeepLink, source: TriggerSource): AppThunk<Promise<void>> {
  return async (dispatch, getState, { appLifecycle, clock, latestRun }) => {
    if (!selectIsLoaded(getState()) || selectIsRunning(getState())) {
      return;
    }
    const nowMs = clock.getNowMs();
    const guard = createForegroundGuard(appLifecycle);
    latestRun.guard = guard;
    let startedOpen: StartedOpen = null;
    dispatch(runStarted({ source, nowMs }));
    try {
      if (source === 'link' && selectIsLinkLoop(getState())) {
        dispatch(reportFailure({ type: 'loop' }));
      } else {
        startedOpen = await Promise.race([
          dispatch(startRequest(request, nowMs, guard)),
          guard.cancellation,
        ]);
      }
    } finally {
      guard.cancel();
      dispatch(runEnded());
      if (source === 'link') {
        void Promise.resolve(startedOpen?.settlement).then(() => dispatch(linkSettled()));
      }
    }
  };
}

export function runGo(): AppThunk<Promise<void>> {
  return runTrigger({ type: 'route' }, 'go');
}

export function runLink(url: string): AppThunk<Promise<void>> {
  return runTrigger(parseDeepLink(url), 'link');
}
