import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING, RADII } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

export function NumberedSteps({ steps, style }: { steps: string[]; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.steps, style]}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="tileLabel" weight="bold" color="accentText">
              {index + 1}
            </AppText>
          </View>
          <AppText variant="secondary" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { padding: CARD_PADDING, gap: 12 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1, paddingTop: 2 },
}));
