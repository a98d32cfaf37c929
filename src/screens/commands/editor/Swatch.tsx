import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SpringPressable } from '../../../components/SpringPressable';
import { TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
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
  const { haptics } = useServices();
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      allowsRapidPresses
      pressedScale={0.85}
      onPress={() => {
        haptics.play('selection');
        onSelect();
      }}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
    </SpringPressable>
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
