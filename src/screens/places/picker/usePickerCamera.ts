import { useEffect, useRef, useState } from 'react';
import type { Coordinate, MapRegion } from '../../../domain/geo/coordinate';
import { frameCircle } from '../../../domain/geo/frameCircle';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectPlaces } from '../../../store/configuration/selectors';
import { selectLatestFix } from '../../../store/location/locationSlice';
import { requestFix } from '../../../store/location/locationThunks';

const WORLD_REGION: MapRegion = { center: { lat: 30, lon: 10 }, spanM: 8_000_000 };
const SPAN_TO_RADIUS_RATIO = 4;

/** Starts on the marker, else the device, else a saved place, else the world. */
export function usePickerCamera(markerCoordinate: Coordinate | null, radiusM: number) {
  const dispatch = useAppDispatch();
  const fallbackCenter = useAppSelector(
    (state) => selectLatestFix(state) ?? selectPlaces(state)[0],
  );
  const initialCenter = markerCoordinate ?? fallbackCenter;
  const [region, setRegion] = useState(() =>
    initialCenter ? frameCircle(initialCenter, radiusM, SPAN_TO_RADIUS_RATIO) : WORLD_REGION,
  );
  const visibleRegionRef = useRef(region);
  const hasMarkerRef = useRef(false);

  useEffect(() => {
    hasMarkerRef.current = markerCoordinate !== null;
  }, [markerCoordinate]);

  // Also feeds the accuracy hint. Only "Locate me" shows the permission prompt.
  useEffect(() => {
    void dispatch(requestFix({ mayPrompt: false, mayUseCache: true })).then((fix) => {
      if (fix && !hasMarkerRef.current) {
        setRegion(frameCircle(fix, radiusM, SPAN_TO_RADIUS_RATIO));
      }
    });
  }, [dispatch, radiusM]);

  return {
    region,
    visibleRegionRef,
    centerOn: (center: Coordinate) => setRegion(frameCircle(center, radiusM, SPAN_TO_RADIUS_RATIO)),
    trackRegion: (visibleRegion: MapRegion) => {
      visibleRegionRef.current = visibleRegion;
    },
  };
}
