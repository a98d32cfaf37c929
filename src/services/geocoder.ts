import type { Coordinate, MapRegion } from '../domain/geo/coordinate';

export const MAX_SEARCH_RESULT_COUNT = 10;

export interface GeocoderResult extends Coordinate {
  name: string;
  address: string | null;
}

/** Both methods reject when the geocoder is unreachable or refuses. No result is not a rejection. */
export interface Geocoder {
  /** `biasRegion` and the results are in the map datum (GCJ-02 in mainland China). */
  search(text: string, biasRegion: MapRegion | null): Promise<GeocoderResult[]>;
  /** Takes WGS-84. Returns comma-separated parts, the most specific first: "street, district, city". */
  reverse(lat: number, lon: number): Promise<string | null>;
}
