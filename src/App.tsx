import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';
import { DARK_THEME, LIGHT_THEME } from './constants/theme';
import { useAppSelector } from './hooks/useAppStore';
import { DependencyContext } from './hooks/useServices';
import { ThemeContext } from './hooks/useTheme';
import { AppShell } from './navigation/AppShell';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import type { NativeViews } from './services/nativeViews';
import type { Services } from './services/services';
import type { AppStore } from './store/createStore';
import { selectIsLaunchComplete } from './store/routing/routingSlice';

interface AppProps {
  /** The result of `startApp(services)`. */
  store: AppStore;
  services: Services;
  nativeViews: NativeViews;
}

/** `AppShell` and every library that it imports load only after a launch link has opened its target. */
function RootView() {
  const isLaunchComplete = useAppSelector(selectIsLaunchComplete);
  return isLaunchComplete ? <AppShell /> : <LaunchScreen />;
}

export function App({ store, services, nativeViews }: AppProps) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const dependencies = useMemo(() => ({ services, nativeViews }), [services, nativeViews]);
  return (
    <Provider store={store}>
      <DependencyContext value={dependencies}>
        <ThemeContext value={theme}>
          <RootView />
        </ThemeContext>
      </DependencyContext>
    </Provider>
  );
}
