import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinate, MapRegion } from '../domain/geo/coordinate';

export interface MapMarker {
  coordinate: Coordinate;
  /** `position`: a blue dot in a blue circle. `place`: a green pin in a green circle. */
  kind: 'position' | 'place';
  circleRadiusM: number;
}

/** Every coordinate is in the map datum (GCJ-02 in mainland China). */
export interface MapViewProps {
  /** The camera moves to `region` whenever the object's identity changes. */
  region: MapRegion;
  marker: MapMarker | null;
  isInteractive: boolean;
  /** Draws the system's own position dot, which keeps GPS on. Requires granted permission. */
  showsDevicePosition?: boolean;
  onLongPress?: (coordinate: Coordinate) => void;
  /** Called after the camera stops moving. */
  onRegionChange?: (region: MapRegion) => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A compact control that shows the time and opens a wheel when tapped. */
export interface TimePickerProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
  accessibilityLabel: string;
}

/** A childless top-to-bottom gradient. */
export interface LinearGradientProps {
  colors: string[];
  /** One position from 0 to 1 per colour. Defaults to even spacing. */
  locations?: number[];
  style?: StyleProp<ViewStyle>;
}

/** The views that exist only as native code. The entry point supplies the implementations. */
export interface NativeViews {
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
  LinearGradient: ComponentType<LinearGradientProps>;
}
