import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';

interface OptionChipsProps<Option extends string> {
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

export function OptionChips<Option extends string>({
  options,
  selectedOption,
  onSelect,
}: OptionChipsProps<Option>) {
  return (
    <View role="radiogroup" style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={option}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 8, paddingTop: 4, paddingBottom: 14 },
  chip: { flex: 1 },
});
