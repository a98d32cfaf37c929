import { AppState as SystemAppState } from 'react-native';
import type { AppLifecycle, AppState } from '../appLifecycle';

function convertState(state: string): AppState {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getState: () => convertState(SystemAppState.currentState),
  subscribe(listener) {
    const subscription = SystemAppState.addEventListener('change', (state) =>
      listener(convertState(state)),
    );
    return () => subscription.remove();
  },
};
