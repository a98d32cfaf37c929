import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectDeviceTime } from '../../../store/device/deviceSlice';

const LABELS_24_HOUR = ['00', '06', '12', '18', '24'];
const LABELS_12_HOUR = ['12a', '6a', '12p', '6p', '12a'];

/** The axis of a timeline. `style` sets its direction. */
export function HourLabels({ style }: { style: StyleProp<ViewStyle> }) {
  const uses24HourClock = useAppSelector((state) => selectDeviceTime(state).uses24HourClock);
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {(uses24HourClock ? LABELS_24_HOUR : LABELS_12_HOUR).map((label, index) => (
        <AppText key={index} variant="tileLabel" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
});
