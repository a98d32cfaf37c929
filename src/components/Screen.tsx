import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { useNativeViews } from '../hooks/useServices';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { getBackdropColor, setAlpha } from '../utils/colors';

const TINT_HEIGHT = 340;
const FADE_HEIGHT = 28;

/** Fades scrolling content out over the bottom `height` points, where floating bars sit. */
export function BottomFade({ height }: { height: number }) {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const { LinearGradient } = useNativeViews();
  const totalHeight = height + FADE_HEIGHT / 2;
  return (
    <View style={[styles.fade, { height: totalHeight }]}>
      <LinearGradient
        colors={[setAlpha(background, 0), background, background]}
        locations={[0, FADE_HEIGHT / totalHeight, 1]}
        style={styles.fill}
      />
    </View>
  );
}

interface ScreenProps {
  /** Washes the top of the screen in this colour. */
  tintColor?: string;
  hasDock?: boolean;
  children: ReactNode;
}

/** The root of a tab or of a pushed screen. */
export function Screen({ tintColor, hasDock, children }: ScreenProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { LinearGradient } = useNativeViews();
  const { top } = useSafeAreaInsets();
  const { dockClearance } = useBottomInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {tintColor ? (
        <LinearGradient
          colors={[getBackdropColor(tintColor, isDark), colors.background]}
          style={styles.tint}
        />
      ) : null}
      {children}
      {hasDock && <BottomFade height={dockClearance - FADE_HEIGHT / 2} />}
    </View>
  );
}

/** The root of a `modal` screen. iOS presents it below the status bar, so it has no top inset. */
export function ModalScreen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View testID="modal-screen" style={styles.screen}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: TINT_HEIGHT },
  fade: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
  fill: { flex: 1 },
}));
