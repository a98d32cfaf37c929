import type { AppLifecycle } from '../../services/appLifecycle';

/** Without it, a link that never reaches the foreground would open its target at the next launch. */
const ACTIVATION_TIMEOUT_MS = 10_000;

export interface ForegroundGuard {
  /** Resolves when the task is dropped. Race it against a wait that may never end. */
  dropped: Promise<null>;
  /** Resolves true once the app is active, false if the task is dropped. */
  waitUntilActive(): Promise<boolean>;
  /** Drops the task and releases the subscription. Call it when the task ends, too. */
  drop(): void;
}

/**
 * Tracks one task, which is dropped once the app has gone from active to the background.
 * A link can arrive before the app is active, and the permission prompt makes the app inactive.
 */
export function createForegroundGuard(appLifecycle: AppLifecycle): ForegroundGuard {
  let hasBeenActive = appLifecycle.getState() === 'active';
  let isDropped = false;
  let resolveWait: ((isActive: boolean) => void) | undefined;
  let resolveDropped: ((value: null) => void) | undefined;
  let activationTimer: ReturnType<typeof setTimeout> | undefined;

  function drop() {
    isDropped = true;
    clearTimeout(activationTimer);
    unsubscribe();
    resolveWait?.(false);
    resolveDropped?.(null);
  }

  const unsubscribe = appLifecycle.subscribe((appState) => {
    if (appState === 'active') {
      hasBeenActive = true;
      clearTimeout(activationTimer);
      resolveWait?.(true);
    } else if (appState === 'background' && hasBeenActive) {
      drop();
    }
  });

  return {
    dropped: new Promise((resolve) => {
      resolveDropped = resolve;
    }),
    waitUntilActive: () =>
      new Promise((resolve) => {
        if (isDropped || appLifecycle.getState() === 'active') {
          resolve(!isDropped);
          return;
        }
        resolveWait = resolve;
        activationTimer = setTimeout(drop, ACTIVATION_TIMEOUT_MS);
      }),
    drop,
  };
}
