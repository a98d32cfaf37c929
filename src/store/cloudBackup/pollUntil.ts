interface PollOptions {
  intervalMs: number;
  /** Counts the intervals only, so time that the app spends suspended does not expire it. */
  timeoutMs: number;
  signal: AbortSignal;
}

/** Resolves true once `checkCondition` does, or false after the timeout or an abort. */
export async function pollUntil(
  checkCondition: () => Promise<boolean>,
  { intervalMs, timeoutMs, signal }: PollOptions,
): Promise<boolean> {
  for (let elapsedMs = 0; !signal.aborted; elapsedMs += intervalMs) {
    if (await checkCondition()) {
      return true;
    }
    if (elapsedMs >= timeoutMs) {
      break;
    }
    await new Promise<void>((resolve) => setTimeout(resolve, intervalMs));
  }
  return false;
}
