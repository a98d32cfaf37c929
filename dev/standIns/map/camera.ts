import type { Coordinate, MapRegion } from '../../../src/domain/geo/coordinate';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_SPAN_M = 50;
const MAX_SPAN_M = 10_000_000;
const MAX_LAT = 85;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A region fitted to a view: `spanM` covers the view's shorter side. */
export interface Camera extends MapRegion, Size {}

/** Mercator projection. A unit is one metre at the equator, and y grows southwards. */
export function projectCoordinate({ lat, lon }: Coordinate): Point {
  return {
    x: EARTH_RADIUS_M * lon * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

function unprojectPoint({ x, y }: Point): Coordinate {
  const lat = Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE;
  const lon = x / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return {
    lat: Math.min(MAX_LAT, Math.max(-MAX_LAT, lat)),
    lon: lon - 360 * Math.round(lon / 360),
  };
}

export function getPixelsPerMetre({ width, height, spanM }: Camera): number {
  return Math.min(width, height) / spanM;
}

export function getPixelsPerUnit(camera: Camera): number {
  return getPixelsPerMetre(camera) * Math.cos(camera.center.lat * RADIANS_PER_DEGREE);
}

/** Returns pixels from the view's centre. */
export function getOffsetFromCenter(camera: Camera, coordinate: Coordinate): Point {
  const center = projectCoordinate(camera.center);
  const point = projectCoordinate(coordinate);
  const scale = getPixelsPerUnit(camera);
  return { x: (point.x - center.x) * scale, y: (point.y - center.y) * scale };
}

/** The inverse of `getOffsetFromCenter`. */
export function getCoordinateAtOffset(camera: Camera, offset: Point): Coordinate {
  const center = projectCoordinate(camera.center);
  const scale = getPixelsPerUnit(camera);
  return unprojectPoint({ x: center.x + offset.x / scale, y: center.y + offset.y / scale });
}

export function zoomRegion({ center, spanM }: MapRegion, spanFactor: number): MapRegion {
  return { center, spanM: Math.min(MAX_SPAN_M, Math.max(MIN_SPAN_M, spanM * spanFactor)) };
}
