import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING, RADII } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** A compact button at the end. */
  action?: ReactNode;
  /** Limits Dynamic Type where the notice does not scroll. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone = 'warning',
  icon,
  title,
  message,
  action,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={title ? 24 : 20} color={text} />
      <View accessible style={styles.text}>
        {title ? (
          <AppText variant="rowTitle" maxFontSizeMultiplier={maxFontScale}>
            {title}
          </AppText>
        ) : null}
        <AppText
          variant={title ? 'caption' : 'secondary'}
          color={title ? 'textSecondary' : text}
          maxFontSizeMultiplier={maxFontScale}
        >
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
    borderRadius: RADII.button,
  },
  text: { flex: 1, gap: 1 },
});
