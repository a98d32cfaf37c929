import type { StyleProp, ViewStyle } from 'react-native';
import { RADII } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role,
  isSelected,
  onPress,
  style,
}: ChipProps) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectChip() {
    haptics.play('selection');
    onPress();
  }

  return (
    <SpringPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      allowsRapidPresses
      hitSlop={3}
      pressedScale={0.9}
      onPress={selectChip}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <AppText
        variant="secondary"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'textOnAccent' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 38,
    paddingHorizontal: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accent },
}));
