import type { LocationFix } from '../../domain/model/types';
import { FIX_TIMEOUT_MS, isFixSufficient, isFixUsable } from '../../domain/routing/fixRules';
import type { Clock } from '../../services/clock';
import type { LocationProvider, PositionError } from '../../services/locationProvider';
import type { Unsubscribe } from '../../services/unsubscribe';

export interface FixSource {
  /**
   * Resolves the first sufficient fix; at the deadline, the most accurate usable one or null.
   * `cachedFix` competes at the deadline.
   */
  waitForFix(isPrecise: boolean, cachedFix: LocationFix | null): Promise<LocationFix | null>;
}

interface FixRequest {
  isPrecise: boolean;
  settle: (fix: LocationFix | null) => void;
}

function findMostAccurateFix(fixes: LocationFix[]): LocationFix | null {
  return fixes.reduce<LocationFix | null>(
    (best, fix) => (best === null || fix.accuracyM <= best.accuracyM ? fix : best),
    null,
  );
}

/** Concurrent requests have their own deadlines and share one watch, which ends with the last. */
export function createFixSource(locationProvider: LocationProvider, clock: Clock): FixSource {
  const requests = new Set<FixRequest>();
  let receivedFixes: LocationFix[] = [];
  let stopWatch: Unsubscribe | null = null;

  function handleFix(fix: LocationFix) {
    if (!isFixUsable(fix, clock.getNowMs())) {
      return;
    }
    receivedFixes.push(fix);
    for (const request of requests) {
      if (isFixSufficient(fix, request.isPrecise)) {
        request.settle(fix);
      }
    }
  }

  function handleError(error: PositionError) {
    if (error === 'denied') {
      requests.forEach((request) => request.settle(null));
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
    waitForFix: (isPrecise, cachedFix) =>
      new Promise((resolve) => {
        const request: FixRequest = {
          isPrecise,
          settle(fix) {
            clearTimeout(deadlineTimer);
            removeRequest(request);
            resolve(fix);
          },
        };
        const deadlineTimer = setTimeout(() => {
          const candidates = cachedFix ? [cachedFix, ...receivedFixes] : receivedFixes;
          const nowMs = clock.getNowMs();
          request.settle(findMostAccurateFix(candidates.filter((fix) => isFixUsable(fix, nowMs))));
        }, FIX_TIMEOUT_MS);
        requests.add(request);
        stopWatch ??= locationProvider.watchPosition(handleFix, handleError);
      }),
  };
}
