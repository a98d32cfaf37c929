import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { frameCircle } from '../domain/geo/frameCircle';
import type { MapMarker } from '../services/nativeViews';
import { AppMap } from './AppMap';

/** A non-interactive map that fills its parent and frames the marker's circle. */
export function MapThumbnail({ coordinate, kind, circleRadiusM }: MapMarker) {
  const region = useMemo(() => frameCircle(coordinate, circleRadiusM), [coordinate, circleRadiusM]);
  const marker = useMemo(
    () => ({ coordinate, kind, circleRadiusM }),
    [coordinate, kind, circleRadiusM],
  );
  return (
    <AppMap region={region} marker={marker} isInteractive={false} style={StyleSheet.absoluteFill} />
  );
}
