import type { Unsubscribe } from './unsubscribe';

export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppState;
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}
