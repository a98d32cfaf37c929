import type { AppLifecycle, AppState } from '../../src/services/appLifecycle';
import { Emitter } from './emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private state: AppState;
  private readonly emitter = new Emitter<AppState>();
  readonly subscribe = this.emitter.subscribe;

  constructor(state: AppState = 'active') {
    this.state = state;
  }

  getState(): AppState {
    return this.state;
  }

  /** Notifies the listeners only when `state` differs, as React Native's AppState does. */
  setState(state: AppState): void {
    if (state !== this.state) {
      this.state = state;
      this.emitter.emit(state);
    }
  }
}
