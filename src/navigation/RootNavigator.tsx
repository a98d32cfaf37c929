import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { useTheme } from '../hooks/useTheme';
import { selectIsLoaded } from '../store/persistence/storageSlice';
import { selectRouteFailure } from '../store/routing/routingSlice';
import type { StackParamList } from '../types/navigation';
import { AppStack } from './AppStack';
import { TabNavigator } from './TabNavigator';

function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [isDark, colors],
  );
}

export function RootNavigator() {
  const navigation = useNavigationContainerRef<StackParamList>();
  const theme = useNavigationTheme();
  const isLoaded = useAppSelector(selectIsLoaded);
  const failure = useAppSelector(selectRouteFailure);
  const [isReady, setIsReady] = useState(false);

  // The result opens on the focused stack, so an open form stays mounted beneath it.
  useEffect(() => {
    if (!isReady) {
      return;
    }
    if (failure) {
      navigation.navigate('RouteResult', { failure });
    } else if (navigation.getCurrentRoute()?.name === 'RouteResult') {
      navigation.goBack();
    }
  }, [failure, isReady, navigation]);

  return (
    <NavigationContainer
      // A new container discards the recovery stack's state once the data is readable.
      key={String(isLoaded)}
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {isLoaded ? <TabNavigator /> : <AppStack initialRouteName="Recovery" />}
    </NavigationContainer>
  );
}
