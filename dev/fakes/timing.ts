/** A `delayMs` of 0 uses no timer, so a test need not advance fake timers. */
export function waitForDelay(delayMs: number): Promise<void> {
  return delayMs === 0 ? Promise.resolve() : new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Keeps calls of a fake pending between `pause` and `resume`. */
export class Barrier {
  private isPaused = false;
  private resolvers: (() => void)[] = [];

  get pendingCount(): number {
    return this.resolvers.length;
  }

  pause(): void {
    this.isPaused = true;
  }

  /** Releases the pending calls, oldest first, and lets later calls through. */
  resume(): void {
    this.isPaused = false;
    this.resolvers.splice(0).forEach((resolve) => resolve());
  }

  /** Releases the oldest pending call and stays paused. */
  releaseNext(): void {
    this.resolvers.shift()?.();
  }

  waitUntilReleased(): Promise<void> {
    return this.isPaused
      ? new Promise((resolve) => this.resolvers.push(resolve))
      : Promise.resolve();
  }
}
