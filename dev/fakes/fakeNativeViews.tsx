import { View } from 'react-native';
import type {
  LinearGradientProps,
  MapViewProps,
  NativeViews,
  TimePickerProps,
} from '../../src/services/nativeViews';

// Each view carries its props, so a test reads them and calls them with `fireEvent`.

function FakeMapView(props: MapViewProps) {
  return <View testID="map" {...props} />;
}

function FakeTimePicker(props: TimePickerProps) {
  return <View testID="time-picker" accessible {...props} />;
}

function FakeLinearGradient(props: LinearGradientProps) {
  return <View testID="gradient" {...props} />;
}

export const fakeNativeViews: NativeViews = {
  MapView: FakeMapView,
  TimePicker: FakeTimePicker,
  LinearGradient: FakeLinearGradient,
};
