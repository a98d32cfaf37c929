import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../dev/testing/arbitraries';
import { buildPlace, buildScene } from '../../../dev/testing/builders';
import { getDistanceM } from '../geo/getDistanceM';
import { createPlacePredicate } from './createPlacePredicate';

const offsetArbitrary = fc.integer({ min: -400, max: 400 }).map((step) => step / 10_000);

test('the bounding box excludes no place on the edge of its circle, anywhere on Earth', () => {
  const caseArbitrary = fc.record({
    lat: fc.constantFrom(0, 31.2, 51.5, -78, 89.9, -89.96),
    lon: fc.constantFrom(0, 121.5, 179.999, -179.999),
    latOffset: offsetArbitrary,
    lonOffset: offsetArbitrary,
  });
  fc.assert(
    fc.property(caseArbitrary, ({ lat, lon, latOffset, lonOffset }) => {
      const placeLon = lon + lonOffset / Math.cos((lat * Math.PI) / 180);
      const place = buildPlace({ lat: lat + latOffset, lon: ((placeLon + 540) % 360) - 180 });
      const position = { lat, lon, accuracyM: 200 };
      const radiusM = Math.max(Math.ceil(getDistanceM(position, place)) - 200, 50);
      fc.pre(radiusM <= 5000);
      const scene = buildScene({ placeId: place.id, radiusM });
      expect(createPlacePredicate([place], position)(scene)).toBe(true);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});
