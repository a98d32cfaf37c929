import { StyleSheet, View } from 'react-native';
import { RowSeparator } from '../../../components/ListGroup';
import { SelectionPressable } from '../../../components/SelectionPressable';
import { COMMAND_COLORS, ROW_MIN_HEIGHT } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { capitalizeText } from '../../../utils/formatText';

interface ColorPickerProps {
  color: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ color, onChange }: ColorPickerProps) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      <RowSeparator />
      {Object.entries(COMMAND_COLORS).map(([name, value]) => (
        <SelectionPressable
          key={name}
          role="radio"
          aria-label={capitalizeText(name)}
          isSelected={value === color}
          pressedScale={0.85}
          onPress={() => onChange(value)}
          style={styles.cell}
        >
          <View style={[styles.ring, value === color && { borderColor: colors.textPrimary }]}>
            <View style={[styles.dot, { backgroundColor: value }]} />
          </View>
        </SelectionPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 6, paddingVertical: 3 },
  cell: { flex: 1, minHeight: ROW_MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: 18, borderWidth: 2, borderColor: 'transparent' },
  dot: { width: 28, height: 28, borderRadius: 14 },
});
