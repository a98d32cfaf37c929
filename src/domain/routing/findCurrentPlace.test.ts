import { buildFix, buildPlace, buildScene } from '../../../dev/testing/builders';
import { findCurrentPlace } from './findCurrentPlace';

const place = buildPlace();
const FIX_333_M_AWAY = buildFix({ lat: place.lat + 0.003, accuracyM: 0 });

test('a place without scenes has a radius of 200 m', () => {
  expect(findCurrentPlace([place], [], FIX_333_M_AWAY)).toBeUndefined();
});

test('a place has the largest radius of its scenes', () => {
  const scenes = [400, 50].map((radiusM) => buildScene({ placeId: place.id, radiusM }));
  expect(findCurrentPlace([place], scenes, FIX_333_M_AWAY)).toBe(place);
});

test('the nearest of two places wins', () => {
  const fartherPlace = buildPlace({ lat: place.lat + 0.001 });
  expect(findCurrentPlace([fartherPlace, place], [], buildFix())).toBe(place);
});
