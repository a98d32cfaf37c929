import type { AppLifecycle } from '../../services/appLifecycle';

/** Without it, a link that never reaches the foreground would open its target at the next launch. */
const ACTIVATION_TIMEOUT_MS = 10_000;

export interface ForegroundGuard {
  /** Resolves true once the app is active, false if the run must be dropped. */
  waitUntilActive(): Promise<boolean>;
  dispose(): void;
}

/**
 * Tracks one run. It is dropped once the app has gone from active to the background.
 * A link can arrive before the app is active, and the permission prompt makes the app inactive.
 */
export function createForegroundGuard(appLifecycle: AppLifecycle): ForegroundGuard {
  let hasBeenActive = appLifecycle.getState() === 'active';
  let isDropped = false;
  let resolveWait: ((isActive: boolean) => void) | undefined;
  let activationTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = appLifecycle.subscribe((appState) => {
    if (appState === 'active') {
      hasBeenActive = true;
      resolveWait?.(true);
    } else if (appState === 'background' && hasBeenActive) {
      isDropped = true;
      resolveWait?.(false);
    }
  });

  return {
    waitUntilActive: () =>
      new Promise((resolve) => {
        if (isDropped || appLifecycle.getState() === 'active') {
          resolve(!isDropped);
          return;
        }
        resolveWait = resolve;
        clearTimeout(activationTimer);
        activationTimer = setTimeout(() => resolve(false), ACTIVATION_TIMEOUT_MS);
      }),
    dispose() {
      clearTimeout(activationTimer);
      unsubscribe();
    },
  };
}
