import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { RADII, ROW_MIN_HEIGHT, SCREEN_MARGIN } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { createThemedStyles } from '../hooks/useTheme';
import { selectHasWriteFailed } from '../store/persistence/storageSlice';
import { selectToast, toastExpired } from '../store/toast/toastSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 3000;

/** Keeps the write-failure banner readable. */
const BANNER_CLEARANCE = 72;

/** Shows the store's confirmation message above every screen, native modals included. */
export function ToastHost() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const hasBanner = useAppSelector(selectHasWriteFailed);
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(toastExpired()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (toast === null) {
    return null;
  }
  return (
    <View style={styles.layer}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <View style={[styles.layer, { paddingTop: top + (hasBanner ? BANNER_CLEARANCE : 2) }]}>
          <View role="status" style={styles.toast}>
            <Icon name="check-circle" size={18} color="background" />
            {/* It is announced. As an element it would take VoiceOver's focus, then vanish. */}
            <AppText
              accessible={false}
              variant="secondary"
              weight="medium"
              color="background"
              style={styles.message}
            >
              {toast.message}
            </AppText>
          </View>
        </View>
      </FullWindowOverlay>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    minHeight: ROW_MIN_HEIGHT,
    marginHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: RADII.card,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
