import Slider from '@react-native-community/slider';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface AppSliderProps {
  label: string;
  /** A whole number from 0 to `maximumValue`. */
  value: number;
  maximumValue: number;
  /** What VoiceOver reads in place of a percentage: one increment per value, then the units. */
  accessibilityIncrements?: string[];
  accessibilityUnits?: string;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function AppSlider({ label, value, onChange, style, ...sliderProps }: AppSliderProps) {
  const { colors } = useTheme();
  return (
    <Slider
      {...sliderProps}
      accessibilityLabel={label}
      value={value}
      minimumValue={0}

      step={1}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      onValueChange={(newValue) => newValue !== value && onChange(Math.round(newValue))}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
});
