import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOCK_HEIGHT, SCREEN_MARGIN } from '../constants/theme';

const DOCK_GAP = 10;

interface BottomInsets {
  /** Where a floating bar, such as the dock, rests. */
  floatingBarOffset: number;
  /** The distance from the screen's bottom edge to just above the dock. */
  dockClearance: number;
  /** Bottom padding for scrolling content on a screen without the dock. */
  contentPadding: number;
}

export function useBottomInsets(): BottomInsets {
  const { bottom } = useSafeAreaInsets();
  const floatingBarOffset = Math.max(bottom - DOCK_GAP, DOCK_GAP);
  return {
    floatingBarOffset,
    dockClearance: floatingBarOffset + DOCK_HEIGHT + DOCK_GAP,
    contentPadding: Math.max(bottom + 6, SCREEN_MARGIN),
  };
}
