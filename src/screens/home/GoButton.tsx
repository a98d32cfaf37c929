import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { RADII, TILE_SIZE } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { selectIsLocating } from '../../store/location/locationSlice';
import { selectIsRunning } from '../../store/routing/routingSlice';
import { runGo } from '../../store/routing/runTrigger';

export function GoButton({ isProminent }: { isProminent: boolean }) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { colors } = useTheme();
  // Not `isRunning` alone: a run that needs no fix must reach `openUrl` without a render.
  const isAwaitingFix = useAppSelector(
    (state) => selectIsRunning(state) && selectIsLocating(state),
  );
  const textColor = isProminent ? 'textOnAccent' : 'textPrimary';

  function startRun() {
    void dispatch(runGo());
    haptics.play('impact');
  }

  return (
    <SpringPressable
      aria-label="Go"
      aria-busy={isAwaitingFix}
      accessibilityHint="Opens the app of the best-matching scene"
      pressedScale={0.92}
      onPress={startRun}
      style={[
        styles.button,
        { backgroundColor: isProminent ? colors.accent : colors.surfaceRaised },
      ]}
    >
      <AppText variant="sheetTitle" weight="semiBold" color={textColor} maxFontSizeMultiplier={1.3}>
        Go
      </AppText>
      {isAwaitingFix ? (
        <ActivityIndicator aria-hidden color={colors[textColor]} />
      ) : (
        <Icon name="arrow-top-right" size={20} color={textColor} />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 96,
    minHeight: TILE_SIZE,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    borderRadius: RADII.card,
  },
});
