import type { Coordinate, MapRegion } from '../../src/domain/geo/coordinate';
import { getDistanceM } from '../../src/domain/geo/getDistanceM';
import {
  MAX_SEARCH_RESULT_COUNT,
  type Geocoder,
  type GeocoderResult,
} from '../../src/services/geocoder';
import { FIXED_PLACES } from '../data/fixedPlaces';
import { waitForDelay } from './timing';

const MAX_REVERSE_DISTANCE_M = 500;

/** Each call reads its delay when it starts, so replies can arrive out of order. */
export class FakeGeocoder implements Geocoder {
  places: GeocoderResult[] = FIXED_PLACES;
  /** Makes every call reject. */
  isOffline = false;
  searchDelayMs = 0;
  reverseDelayMs = 0;
  readonly searchCalls: { text: string; biasRegion: MapRegion | null }[] = [];
  readonly reverseCalls: Coordinate[] = [];

  /** Matches a substring of the name or the address in any letter case. */
  async search(text: string, biasRegion: MapRegion | null): Promise<GeocoderResult[]> {
    this.searchCalls.push({ text, biasRegion });
    await this.waitForReply(this.searchDelayMs);
    const query = text.trim().toLowerCase();
    return this.places
      .filter(({ name, address }) => `${name} ${address ?? ''}`.toLowerCase().includes(query))
      .slice(0, MAX_SEARCH_RESULT_COUNT);
  }

  async reverse(lat: number, lon: number): Promise<string | null> {
    this.reverseCalls.push({ lat, lon });
    await this.waitForReply(this.reverseDelayMs);
    const [nearest] = this.places
      .map((place) => ({ address: place.address, distanceM: getDistanceM({ lat, lon }, place) }))
      .filter(({ distanceM }) => distanceM <= MAX_REVERSE_DISTANCE_M)
      .sort((left, right) => left.distanceM - right.distanceM);
    return nearest?.address ?? null;
  }

  private async waitForReply(delayMs: number): Promise<void> {
    await waitForDelay(delayMs);
    if (this.isOffline) {
      throw new Error('Geocoder request failed: isOffline is true');
    }
  }
}
