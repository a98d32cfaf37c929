import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SelectionPressable } from '../../../components/SelectionPressable';
import { TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';

interface SwatchProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

/** One choice in a seven-column grid. A ring marks the selected one. */
export function Swatch({ label, isSelected, onSelect, children }: SwatchProps) {
  const styles = useStyles();
  return (
    <SelectionPressable
      role="radio"
      aria-label={label}
      isSelected={isSelected}
      pressedScale={0.85}
      onPress={onSelect}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
    </SelectionPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { width: '14.28%', alignItems: 'center', paddingVertical: 1 },
  ring: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
}));
