import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../constants/theme';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { createThemedStyles } from '../hooks/useTheme';
import { useContentStyle } from './ScreenScrollView';

/** Leaves a strip of backdrop to tap above the tallest sheet. */
const MIN_BACKDROP_HEIGHT = 32;

function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
      accessibilityHint="Closes the sheet"
    />
  );
}

function SheetBackground() {
  const styles = useStyles();
  return <View style={styles.background} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/**
 * The root of a `transparentModal` screen: a bottom sheet as tall as its content.
 * `children` is one of bottom-sheet's scrollables.
 */
export function SheetFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { top } = useSafeAreaInsets();

  const isFocused = useIsFocused();
  const [isClosed, setIsClosed] = useState(false);
  const closeScreen = () => setIsClosed(true);
  // The write-failure banner reduces `top`, but a native modal covers the banner.
  const statusBarHeight = Math.max(top, initialWindowMetrics?.insets.top ?? 0);

  // Another screen can open during the closing animation. If not popped, this one intercepts all touches.
  useEffect(() => {
    if (isClosed && isFocused) {
      navigation.goBack();
    }
  }, [isClosed, isFocused, navigation]);

  return (
    // A flattened view would not receive VoiceOver's escape gesture.
    <View collapsable={false} onAccessibilityEscape={closeScreen} style={styles.container}>
      <BottomSheet
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={statusBarHeight + MIN_BACKDROP_HEIGHT}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={closeScreen}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

export function Sheet({ children }: { children: ReactNode }) {
  const contentStyle = useContentStyle(false);
  return (
    <SheetFrame>
      <BottomSheetScrollView contentContainerStyle={contentStyle}>{children}</BottomSheetScrollView>
    </SheetFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  background: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    right: -1,
    pointerEvents: 'none',
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
}));
