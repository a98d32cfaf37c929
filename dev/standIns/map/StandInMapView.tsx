import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import type { Coordinate } from '../../../src/domain/geo/coordinate';
import type { MapMarker, MapViewProps } from '../../../src/services/nativeViews';
import { useFakeServices } from '../fakeServicesContext';
import { getOffsetFromCenter, getPixelsPerMetre, type Camera, type Size } from './camera';
import { StreetBackdrop } from './StreetBackdrop';
import { useMapGestures } from './useMapGestures';

const CAMERA_IDLE_DELAY_MS = 150;
/** The tip is at the origin. */
const PIN_PATH = 'M0 0C-4-8-15-17-15-28a15 15 0 0 1 30 0C15-17 4-8 0 0Z';

function formatTranslation(camera: Camera, coordinate: Coordinate): string {
  const { x, y } = getOffsetFromCenter(camera, coordinate);
  return `translate(${x} ${y})`;
}

function Marker({ camera, marker }: { camera: Camera; marker: MapMarker }) {
  return (
    <g
      className={`map-marker-${marker.kind}`}
      data-testid="map-marker"
      transform={formatTranslation(camera, marker.coordinate)}
    >
      <circle className="map-circle" r={marker.circleRadiusM * getPixelsPerMetre(camera)} />
      {marker.kind === 'position' ? (
        <circle className="map-dot" r={7} />
      ) : (
        <>
          <path className="map-pin" d={PIN_PATH} />
          <circle className="map-pin-center" cy={-28} r={5} />
        </>
      )}
    </g>
  );
}

export function StandInMapView(props: MapViewProps) {
  const { region, marker, isInteractive, showsDevicePosition, onLongPress, onRegionChange } = props;
  const { position } = useFakeServices().locationProvider;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [visibleRegion, setVisibleRegion] = useState(region);
  const [requestedRegion, setRequestedRegion] = useState(region);
  if (region !== requestedRegion) {
    setRequestedRegion(region);
    setVisibleRegion(region);
  }

  const camera = { ...visibleRegion, ...size };
  const gestureHandlers = useMapGestures(camera, setVisibleRegion, onLongPress);

  const reportRegion = useEffectEvent(() => onRegionChange?.(visibleRegion));
  useEffect(() => {
    const timerId = setTimeout(reportRegion, CAMERA_IDLE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [visibleRegion]);

  return (
    <View
      testID="map"
      role="img"
      aria-label={props.accessibilityLabel}
      style={props.style}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <svg className="map" data-interactive={isInteractive} {...gestureHandlers}>
        {size.width > 0 && size.height > 0 && (
          <g transform={`translate(${size.width / 2} ${size.height / 2})`}>
            <StreetBackdrop camera={camera} />
            {showsDevicePosition === true && position !== null && (
              <circle className="map-dot" r={7} transform={formatTranslation(camera, position)} />
            )}
            {marker !== null && <Marker camera={camera} marker={marker} />}
          </g>
        )}
      </svg>
    </View>
  );
}
