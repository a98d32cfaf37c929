import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { LIGHT_THEME } from '../../constants/theme';
import type { MapMarker, MapViewProps } from '../nativeViews';
import { AppleMapView } from './deferred/maps';
import {
  convertFromLatLng,
  convertFromNativeRegion,
  convertToLatLng,
  convertToNativeRegion,
} from './mapRegions';

const CAMERA_ANIMATION_MS = 350;
const MIN_CIRCLE_RADIUS_M = 1;
const POSITION_DOT_SIZE = 20;

// Both themes have the same values for these two colours.
const MARKER_COLORS = { position: LIGHT_THEME.colors.position, place: LIGHT_THEME.colors.accent };

export function MapView({
  region,
  marker,
  isInteractive,
  showsDevicePosition = false,
  onLongPress,
  onRegionChange,
  accessibilityLabel,
  style,
}: MapViewProps) {
  const mapRef = useRef<AppleMapView>(null);
  const [initialRegion] = useState(region);
  const [isReady, setIsReady] = useState(false);
  const appliedRegionRef = useRef(initialRegion);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady || region === appliedRegionRef.current) return;
    appliedRegionRef.current = region;
    const durationMs = isInteractive && !isMotionReduced ? CAMERA_ANIMATION_MS : 0;
    mapRef.current?.animateToRegion(convertToNativeRegion(region), durationMs);
  }, [region, isReady, isInteractive, isMotionReduced]);

  return (
    <View
      style={style}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      accessible={accessibilityLabel !== undefined}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
    >
      <AppleMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToNativeRegion(initialRegion)}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        showsPointsOfInterests={isInteractive}
        showsUserLocation={showsDevicePosition}
        onMapReady={() => setIsReady(true)}
        onLongPress={(event) => onLongPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
        onRegionChangeComplete={(nativeRegion) =>
          onRegionChange?.(convertFromNativeRegion(nativeRegion))
        }
      >
        {marker && <MarkerWithCircle {...marker} />}
      </AppleMapView>
    </View>
  );
}

/** A moved marker updates in place: adding and removing children in quick succession can crash the map. */
function MarkerWithCircle({ coordinate, kind, circleRadiusM }: MapMarker) {
  const center = convertToLatLng(coordinate);
  const color = MARKER_COLORS[kind];
  return (
    <>
      <Circle
        center={center}
        radius={Math.max(circleRadiusM, MIN_CIRCLE_RADIUS_M)}
        fillColor={`${color}2e`}
        strokeColor={`${color}99`}
        strokeWidth={1.5}
      />
      {/* MapKit chooses between its own pin and a custom view once per marker. */}
      <Marker key={kind} coordinate={center} pinColor={color}>
        {kind === 'position' && <View style={styles.positionDot} />}
      </Marker>
    </>
  );
}

const styles = StyleSheet.create({
  positionDot: {
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    borderRadius: POSITION_DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: '#ffffff',
    backgroundColor: MARKER_COLORS.position,
  },
});
