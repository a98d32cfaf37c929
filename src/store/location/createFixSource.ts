import type { LocationFix } from '../../domain/model/types';
import { FIX_TIMEOUT_MS, isFixUsable } from '../../domain/routing/fixRules';
import type { Clock } from '../../services/clock';
import type { LocationProvider, PositionError } from '../../services/locationProvider';
import type { Unsubscribe } from '../../services/unsubscribe';

type FixPredicate = (fix: LocationFix) => boolean;

export interface FixSource {
  /** Resolves the first usable fix that `isSufficient` accepts, or at the deadline every usable one. */
  collectFixes(isSufficient: FixPredicate): Promise<LocationFix[]>;
}

interface FixRequest {
  isSufficient: FixPredicate;
  settle: (fixes: LocationFix[]) => void;
}

/** Concurrent requests have their own deadlines and share one watch, which ends with the last. */
export function createFixSource(locationProvider: LocationProvider, clock: Clock): FixSource {
  const requests = new Set<FixRequest>();
  let receivedFixes: LocationFix[] = [];
  let stopWatch: Unsubscribe | null = null;

  function getUsableFixes(): LocationFix[] {
    return receivedFixes.filter((fix) => isFixUsable(fix, clock.getNowMs()));
  }

  function settleSufficientRequests() {
    const usableFixes = getUsableFixes();
    for (const request of requests) {
      const fix = usableFixes.find(request.isSufficient);
      if (fix) {
        request.settle([fix]);
      }
    }
  }

  function handleFix(fix: LocationFix) {
    receivedFixes.push(fix);
    settleSufficientRequests();
  }

  function handleError(error: PositionError) {
    if (error === 'denied') {
      requests.forEach((request) => request.settle([]));
    }
  }

  function removeRequest(request: FixRequest) {
    requests.delete(request);
    if (requests.size === 0) {
      stopWatch?.();
      stopWatch = null;
      receivedFixes = [];
    }
  }

  return {
    collectFixes: (isSufficient) =>
      new Promise((resolve) => {
        const request: FixRequest = {
          isSufficient,
          settle(fixes) {
            clearTimeout(deadlineTimer);
            removeRequest(request);
            resolve(fixes);
          },
        };
        const deadlineTimer = setTimeout(() => request.settle(getUsableFixes()), FIX_TIMEOUT_MS);
        requests.add(request);
        stopWatch ??= locationProvider.watchPosition(handleFix, handleError);
        // A running watch may already have a fix that only a stricter request declined.
        settleSufficientRequests();
      }),
  };
}
