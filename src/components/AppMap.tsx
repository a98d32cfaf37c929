import { useMemo } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { useNativeViews } from '../hooks/useServices';
import type { MapViewProps } from '../services/nativeViews';
import { selectMapDatum } from '../store/location/positionSelectors';

/** A `MapView` whose props and callbacks are in WGS-84. */
export function AppMap({ region, marker, onLongPress, onRegionChange, ...mapProps }: MapViewProps) {
  const { MapView } = useNativeViews();
  const { convertToMap, convertFromMap } = useAppSelector(selectMapDatum);
  const { lat, lon } = useMemo(() => convertToMap(region.center), [convertToMap, region]);
  // A new object moves the camera, so a change of datum that shifts nothing must not create one.
  const mapRegion = useMemo(() => ({ ...region, center: { lat, lon } }), [lat, lon, region]);
  const mapMarker = useMemo(
    () => marker && { ...marker, coordinate: convertToMap(marker.coordinate) },
    [convertToMap, marker],
  );
  return (
    <MapView
      {...mapProps}
      region={mapRegion}
      marker={mapMarker}
      onLongPress={onLongPress && ((coordinate) => onLongPress(convertFromMap(coordinate)))}
      onRegionChange={
        onRegionChange &&
        (({ center, spanM }) => onRegionChange({ center: convertFromMap(center), spanM }))
      }
    />
  );
}
