import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Coordinate, MapRegion } from '../../../domain/geo/coordinate';
import { frameCircle } from '../../../domain/geo/frameCircle';
import { getDistanceM } from '../../../domain/geo/getDistanceM';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectPlaces } from '../../../store/configuration/selectors';
import { selectLatestFix } from '../../../store/location/locationSlice';
import { requestFix } from '../../../store/location/locationThunks';

const WORLD_REGION: MapRegion = { center: { lat: 30, lon: 10 }, spanM: 8_000_000 };
const SPAN_TO_RADIUS_RATIO = 4;

/** MapKit adjusts a region slightly to fit the view. A larger shift is the user's pan. */
const MAX_FIT_SHIFT_RATIO = 0.1;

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

  function centerOn(center: Coordinate) {
    setRegion(frameCircle(center, radiusM, SPAN_TO_RADIUS_RATIO));
  }

  function trackRegion(visibleRegion: MapRegion) {
    visibleRegionRef.current = visibleRegion;
  }

  const centerOnFirstFix = useEffectEvent((fix: Coordinate | null) => {
    const panDistanceM = getDistanceM(visibleRegionRef.current.center, region.center);
    if (fix && markerCoordinate === null && panDistanceM < region.spanM * MAX_FIT_SHIFT_RATIO) {
      centerOn(fix);
    }
  });

  // Also feeds the accuracy hint. Only "Locate me" shows the permission prompt.
  useEffect(() => {
    void dispatch(requestFix({ mayPrompt: false, mode: 'cached' })).then((fix) =>
      centerOnFirstFix(fix),
    );
  }, [dispatch]);

  return { region, visibleRegionRef, centerOn, trackRegion };
}
