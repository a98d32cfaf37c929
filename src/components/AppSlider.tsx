import Slider from '@react-native-community/slider';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET_SIZE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AppSliderProps {
  label: string;
  /** A whole number from 0 to `maximumValue`. */
  value: number;
  maximumValue: number;
  /** What VoiceOver reads for `value`. */
  valueText: string;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function AppSlider({
  label,
  value,
  maximumValue,
  valueText,
  onChange,
  style,
}: AppSliderProps) {
  const { colors } = useTheme();

  function changeValue(requestedValue: number) {
    const newValue = Math.min(Math.max(Math.round(requestedValue), 0), maximumValue);
    if (newValue !== value) {
      onChange(newValue);
    }
  }

  function stepValue({ nativeEvent }: AccessibilityActionEvent) {
    changeValue(nativeEvent.actionName === 'increment' ? value + 1 : value - 1);
  }

  return (
    // The library's native view hides its UISlider from VoiceOver and is not adjustable itself.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepValue}
      style={style}
    >
      <Slider
        testID={`${label} slider`}
        value={value}
        minimumValue={0}
        maximumValue={maximumValue}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        onValueChange={changeValue}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
});
