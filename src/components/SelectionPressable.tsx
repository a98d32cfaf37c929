import { useServices } from '../hooks/useServices';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface SelectionPressableProps extends Omit<SpringPressableProps, 'allowsRapidPresses'> {
  role: 'checkbox' | 'radio' | 'switch';
  isSelected: boolean;
  onPress: () => void;
}

/** A toggle or a choice. Every press counts and plays the selection haptic. */
export function SelectionPressable({
  isSelected,
  onPress,
  ...pressableProps
}: SelectionPressableProps) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.play('selection');
    onPress();
  }

  return (
    <SpringPressable
      {...pressableProps}
      aria-checked={isSelected}
      allowsRapidPresses
      onPress={handlePress}
    />
  );
}
