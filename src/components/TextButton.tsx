import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** An inline action. Its hit slop makes up the 44-point target. */
export function TextButton({ label, accessibilityLabel = label, onPress }: TextButtonProps) {
  return (
    <SpringPressable aria-label={accessibilityLabel} hitSlop={14} onPress={onPress}>
      <AppText variant="secondary" weight="semiBold" color="accentText">
        {label}
      </AppText>
    </SpringPressable>
  );
}
