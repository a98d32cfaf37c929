import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { selectIsLocating } from '../../store/location/locationSlice';

/** Continues the native launch screen. It imports no navigation, animation or icon library. */
export function LaunchScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLocating = useAppSelector(selectIsLocating);
  return (
    <View style={styles.screen}>
      {isLocating && (
        <>
          <ActivityIndicator color={colors.accentText} />
          <AppText color="textSecondary">Finding where you are…</AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    backgroundColor: colors.background,
  },
}));
