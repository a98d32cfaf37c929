import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../hooks/useTheme';
import { selectHasWriteFailed } from '../store/persistence/storageSlice';
import { saveConfiguration } from '../store/persistence/storageThunks';
import { Button } from './Button';
import { Notice } from './Notice';

const TITLE = 'Changes not saved';

function Banner() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { top } = useSafeAreaInsets();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const message = hasRetryFailed
    ? 'Still not saved. Free up some space on this iPhone, or export a file from Settings.'
    : 'They’ll be lost if Cuehop closes.';
  useAnnouncement(`${TITLE}. ${message}`);

  async function retrySave() {
    const isSaved = await dispatch(saveConfiguration());
    haptics.play(isSaved ? 'success' : 'error');
    setHasRetryFailed(!isSaved);
  }

  return (
    <View style={[styles.banner, { paddingTop: top }]}>
      <Notice
        tone="danger"
        maxFontScale={1.3}
        title={TITLE}
        message={message}
        action={
          <Button label="Retry" variant="inverse" isCompact onPress={() => void retrySave()} />
        }
      />
    </View>
  );
}

/** Shows a banner above `children` while changes are unsaved. The banner takes the top inset. */
export function WriteFailureBanner({ children }: { children: ReactNode }) {
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasWriteFailed ? { ...insets, top: 6 } : insets),
    [hasWriteFailed, insets],
  );
  return (
    <>
      {hasWriteFailed && <Banner />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.dangerSurface },
}));
