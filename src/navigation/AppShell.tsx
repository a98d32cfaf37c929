import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaRoot } from '../components/SafeAreaRoot';
import { ToastHost } from '../components/ToastHost';
import { WriteFailureBanner } from '../components/WriteFailureBanner';
import { useAppDispatch } from '../hooks/useAppStore';
import { useMinuteTicker } from '../hooks/useMinuteTicker';
import { useAutomaticBackup } from '../screens/backup/useAutomaticBackup';
import { RenderErrorView } from '../screens/recovery/RenderErrorView';
import { failureChanged } from '../store/routing/routingSlice';
import { RootNavigator } from './RootNavigator';

/** A component of its own, so that the hooks' state changes do not re-render the navigator. */
function BackgroundTasks() {
  useMinuteTicker();
  useAutomaticBackup();
  return null;
}

export function AppShell() {
  const dispatch = useAppDispatch();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaRoot>
        <WriteFailureBanner>
          <ErrorBoundary
            FallbackComponent={RenderErrorView}
            onReset={() => dispatch(failureChanged(null))}
          >
            <RootNavigator />
            <BackgroundTasks />
          </ErrorBoundary>
        </WriteFailureBanner>
        <ToastHost />
      </SafeAreaRoot>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
