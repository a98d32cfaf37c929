import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackParamList } from '../types/navigation';

export const Stack = createNativeStackNavigator<StackParamList>();

/** For a screen whose root is `Sheet` or `SheetFrame`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: 'transparent' },
};

/** For a screen whose root is `ModalScreen`. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal' };

export const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
};

/** From iOS 26 the back swipe covers the whole screen, where it would take a slider's or a map's drag. */
export const EDGE_SWIPE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
