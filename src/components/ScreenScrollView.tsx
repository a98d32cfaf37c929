import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { SCREEN_MARGIN } from '../constants/theme';
import { useBottomInsets } from '../hooks/useBottomInsets';

/** Keeps the focused field above the keyboard, and lets a tap reach a button while it is open. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'interactive',
  keyboardShouldPersistTaps: 'handled',
} as const;

/** Mounts about one screenful of rows at first, and keeps two more on each side. */
export const LIST_WINDOW_PROPS = { initialNumToRender: 12, windowSize: 5 } as const;

/** The content padding of a list or scroll view that fills a screen. */
export function useContentStyle(hasDock: boolean): ViewStyle {
  const { dockClearance, contentPadding } = useBottomInsets();
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: hasDock ? dockClearance + 8 : contentPadding,
  };
}

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  hasDock?: boolean;
}

export function ScreenScrollView({
  hasDock = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps) {
  const contentStyle = useContentStyle(hasDock);
  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      {...scrollViewProps}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
