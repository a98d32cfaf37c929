import { getDistanceM } from '../../domain/geo/getDistanceM';
import { convertFromNativeRegion, convertToNativeRegion } from './mapRegions';

test.each([0, 51.5, -70])('spans the same distance on both axes at latitude %d', (lat) => {
  const center = { lat, lon: 10 };

  const { latitudeDelta, longitudeDelta } = convertToNativeRegion({ center, spanM: 800 });

  expect(getDistanceM(center, { lat: lat + latitudeDelta, lon: 10 })).toBeCloseTo(800, 0);
  expect(getDistanceM(center, { lat, lon: 10 + longitudeDelta })).toBeCloseTo(800, 0);
});

test('never spans more than the globe', () => {
  expect(convertToNativeRegion({ center: { lat: 90, lon: 0 }, spanM: 5e7 })).toMatchObject({
    latitudeDelta: 180,
    longitudeDelta: 360,
  });
});

test.each(['latitudeDelta', 'longitudeDelta'])(
  'recovers the span after MapKit extends %s to fill the view',
  (delta) => {
    const region = convertToNativeRegion({ center: { lat: 51.5, lon: -0.1 }, spanM: 800 });

    const { spanM } = convertFromNativeRegion({ ...region, [delta]: region[delta] * 2 });

    expect(spanM).toBeCloseTo(800);
  },
);
