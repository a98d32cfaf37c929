import distanceCases from './fixtures/distance.json';
import { getDistanceM } from './getDistanceM';

test.each(distanceCases)(
  'is within 0.6 % of the geodesic $expectedM m',
  ({ from, to, expectedM }) => {
    expect(Math.abs(getDistanceM(from, to) - expectedM)).toBeLessThanOrEqual(expectedM * 0.006);
  },
);
