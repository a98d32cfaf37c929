import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Larger and raised, to stand out over a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, isFloating, style }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[isFloating && tone === 'neutral' ? 'surface' : fill] },
        isFloating && [styles.floating, { boxShadow: `0 1px 8px ${colors.shadow}` }],
        style,
      ]}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText
        variant={isFloating ? 'caption' : 'tileLabel'}
        weight="semiBold"
        color={text}
        numberOfLines={isFloating ? 2 : 1}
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
  floating: { gap: 5, paddingHorizontal: 12, paddingVertical: 8, borderRadius: 17 },
  label: { flexShrink: 1 },
});
