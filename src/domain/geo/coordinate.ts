/** Degrees. WGS-84 unless a name or comment says "map datum". */
export interface Coordinate {
  lat: number;
  lon: number;
}

/** A square map area around `center` whose side is `spanM` metres. */
export interface MapRegion {
  center: Coordinate;
  spanM: number;
}
