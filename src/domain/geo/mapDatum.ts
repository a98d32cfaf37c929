import { convertGcj02ToWgs84 } from './convertGcj02ToWgs84';
import { convertWgs84ToGcj02 } from './convertWgs84ToGcj02';
import type { Coordinate } from './coordinate';
import { isInMainlandChina } from './isInMainlandChina';

/** The one boundary between stored WGS-84 coordinates and those of Apple Maps. */
export interface MapDatum {
  convertToMap: (coordinate: Coordinate) => Coordinate;
  convertFromMap: (coordinate: Coordinate) => Coordinate;
}

function copyCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}

const WGS84_DATUM: MapDatum = { convertToMap: copyCoordinate, convertFromMap: copyCoordinate };

const GCJ02_DATUM: MapDatum = {
  convertToMap: convertWgs84ToGcj02,
  convertFromMap: convertGcj02ToWgs84,
};

/** Apple Maps draws the mainland in GCJ-02, unless the device is known to be outside it. */
export function getMapDatum(devicePosition: Coordinate | null): MapDatum {
  return devicePosition && !isInMainlandChina(devicePosition) ? WGS84_DATUM : GCJ02_DATUM;
}
