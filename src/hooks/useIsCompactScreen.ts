import { useSafeAreaFrame } from 'react-native-safe-area-context';

const COMPACT_SCREEN_HEIGHT = 700;

/** True on iPhones with a Home button, where decoration is omitted. */
export function useIsCompactScreen(): boolean {
  return useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
}
