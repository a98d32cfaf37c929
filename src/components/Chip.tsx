import type { StyleProp, ViewStyle } from 'react-native';
import { RADII } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { SelectionPressable } from './SelectionPressable';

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

  return (
    <SelectionPressable
      role={role}
      aria-label={accessibilityLabel}
      isSelected={isSelected}
      hitSlop={3}
      pressedScale={0.9}
      onPress={onPress}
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
    </SelectionPressable>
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
