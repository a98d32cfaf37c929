import type { AppLifecycle } from '../../services/appLifecycle';

/** Without it, a link that never reaches the foreground would open its target at the next launch. */
const ACTIVATION_TIMEOUT_MS = 10_000;

export interface ForegroundGuard {
  /** Resolves when the task is cancelled. Race it against a wait that may never end. */
  cancellation: Promise<null>;
  /** Resolves true once the app is active, false if the task is cancelled. */
  waitUntilActive(): Promise<boolean>;
  /** Cancels the task and releases the subscription. Call it when the task ends, too. */
  cancel(): void;
}

/**
 * Tracks one task, which is cancelled once the app has gone from active to the background.
 * A link can arrive before the app is active, and the permission prompt makes the app inactive.
 */
export function createForegroundGuard(appLifecycle: AppLifecycle): ForegroundGuard {
  let hasBeenActive = appLifecycle.getState() === 'active';
  let isCancelled = false;
  let resolveWait: ((isActive: boolean) => void) | undefined;
  let resolveCancellation: ((value: null) => void) | undefined;
  let activationTimer: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    isCancelled = true;
    clearTimeout(activationTimer);
    unsubscribe();
    resolveWait?.(false);
    resolveCancellation?.(null);
  }

  const unsubscribe = appLifecycle.subscribe((appState) => {
    if (appState === 'active') {
      hasBeenActive = true;
      clearTimeout(activationTimer);
      resolveWait?.(true);
    } else if (appState === 'background' && hasBeenActive) {
      cancel();
    }
  });

  return {
    cancellation: new Promise((resolve) => {
      resolveCancellation = resolve;
    }),
    waitUntilActive: () =>
      new Promise((resolve) => {
        if (isCancelled || appLifecycle.getState() === 'active') {
          resolve(!isCancelled);
          return;
        }
        resolveWait = resolve;
        activationTimer = setTimeout(cancel, ACTIVATION_TIMEOUT_MS);
      }),
    cancel,
  };
}
