import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { setAlpha } from '../utils/colors';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
}

export function IconDisc({ icon, tone = 'accent', size = 44, isBusy }: IconDiscProps) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2 },
        { backgroundColor: colors[fill], borderColor: setAlpha(colors[text], 0.2) },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        <Icon name={icon} size={size / 2} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
