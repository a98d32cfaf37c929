import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText
        variant="tileLabel"
        weight="semiBold"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
});
