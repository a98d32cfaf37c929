import type { LatLng, Region } from 'react-native-maps';
import type { Coordinate, MapRegion } from '../../domain/geo/coordinate';

const METERS_PER_DEGREE_LATITUDE = 111_195;

function getMetersPerDegreeLongitude(lat: number): number {
  return METERS_PER_DEGREE_LATITUDE * Math.cos((lat * Math.PI) / 180);
}

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

/** MapKit raises an exception for a span larger than the globe, so both deltas are clamped. */
export function convertToNativeRegion({ center, spanM }: MapRegion): Region {
  return {
    ...convertToLatLng(center),
    latitudeDelta: Math.min(spanM / METERS_PER_DEGREE_LATITUDE, 180),
    longitudeDelta: Math.min(spanM / getMetersPerDegreeLongitude(center.lat), 360),
  };
}

/** Returns the largest square inside `region`, which inverts MapKit's fit of a square to the view. */
export function convertFromNativeRegion(region: Region): MapRegion {
  const heightM = region.latitudeDelta * METERS_PER_DEGREE_LATITUDE;
  const widthM = region.longitudeDelta * getMetersPerDegreeLongitude(region.latitude);
  return { center: convertFromLatLng(region), spanM: Math.min(heightM, widthM) };
}
