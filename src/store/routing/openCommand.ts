import type { Command, LastRoute, OpenStatus } from '../../domain/model/types';
import { selectLastRoute } from '../configuration/selectors';
import type { AppThunk } from '../types';
import { checkTarget, openTarget, type OpenOutcome, type Target } from './openTarget';
import { isLocationUnavailable, recordRoute } from './recordRoute';
import { failureChanged, type RouteFailure } from './routingSlice';

const OPEN_STATUS_BY_OUTCOME: Record<OpenOutcome, OpenStatus> = {
  opened: 'opened',
  notInstalled: 'notInstalled',
  maybeNotInstalled: 'failed',
  openFailed: 'failed',
};

export function reportFailure(failure: RouteFailure): AppThunk {
  return (dispatch, _getState, { haptics }) => {
    haptics.play('error');
    dispatch(failureChanged(failure));
  };
}

/** Opens `target` and reports the outcome. `route` is null unless routing chose the command. */
export function openCheckedCommand(
  command: Command,
  target: Target,
  route: LastRoute | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { urlOpener }) => {
    const outcome = await openTarget(urlOpener, target);

    // A later run or an import may have replaced lastRoute while iOS was asking the user.
    if (route && selectLastRoute(getState())?.at === route.at) {
      dispatch(recordRoute(route, OPEN_STATUS_BY_OUTCOME[outcome]));
    }
    if (outcome === 'opened') {
      dispatch(failureChanged(null));
      return;
    }
    dispatch(
      reportFailure({
        type: outcome,
        commandId: command.id,
        sceneId: route?.sceneId ?? null,
        reason: route?.reason ?? null,
        isLocationUnavailable: route !== null && isLocationUnavailable(getState(), route),
      }),
    );
  };
}

/** Opens a command without routing, as a pinned tile does. It drops a run that is still waiting. */
export function openCommand(command: Command): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { urlOpener, latestRun }) => {
    latestRun.guard?.cancel();
    const target = await checkTarget(urlOpener, command.url);
    await dispatch(openCheckedCommand(command, target, null));
  };
}
