import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { StackHeader } from '../../../components/Headers';
import type { CommandTemplate } from '../../../constants/appCatalog';
import { truncateToCodePoints } from '../../../domain/model/codePoints';
import { MAX_TITLE_LENGTH } from '../../../domain/model/limits';

export interface BuilderFormProps {
  onBack: () => void;
  onBuild: (template: CommandTemplate) => void;
  /** Reports whether leaving would lose typed text. */
  onDirtyChange: (isDirty: boolean) => void;
}

export function formatCommandTitle(text: string): string {
  return truncateToCodePoints(text.trim(), MAX_TITLE_LENGTH);
}

interface BuilderLayoutProps {
  title: string;
  onBack: () => void;
  /** Shows "Next" in the header, above the keyboard. */
  onNext?: () => void;
  children: ReactNode;
}

export function BuilderLayout({ title, onBack, onNext, children }: BuilderLayoutProps) {
  return (
    <View style={styles.layout}>
      <StackHeader
        title={title}
        onBack={onBack}
        action={onNext && <Button label="Next" isCompact onPress={onNext} />}
      />
      {children}
    </View>
  );
}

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
  layout: { flex: 1, paddingTop: 12 },
  chips: { flexDirection: 'row', gap: 8, paddingTop: 4, paddingBottom: 14 },
  chip: { flex: 1 },
});
