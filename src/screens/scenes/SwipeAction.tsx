import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { TONES, type Tone } from '../../components/tones';
import { useSinglePress } from '../../hooks/useSinglePress';
import { useTheme } from '../../hooks/useTheme';

interface SwipeActionProps {
  icon: IconName;
  label: string;
  tone: Tone;
  onPress: () => void;
}

export function SwipeAction({ icon, label, tone, onPress }: SwipeActionProps) {
  const { colors } = useTheme();
  const handlePress = useSinglePress(onPress);
  const { fill, text } = TONES[tone];
  return (
    <Pressable
      onPress={handlePress}
      style={({ pressed }) => [
        styles.action,
        { backgroundColor: colors[fill] },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} color={text} />
      <AppText variant="tileLabel" weight="semiBold" color={text} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: { width: 78, alignItems: 'center', justifyContent: 'center', gap: 3 },
  pressed: { opacity: 0.6 },
});
