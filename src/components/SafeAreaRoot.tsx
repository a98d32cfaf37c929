import { useContext, type ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

/** Measures the safe area, unless the entry point already provides it. */
export function SafeAreaRoot({ children }: { children: ReactNode }) {
  const hasInsets = useContext(SafeAreaInsetsContext) !== null;
  return hasInsets ? (
    children
  ) : (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
  );
}
