import { getDistanceM } from '../../../src/domain/geo/getDistanceM';
import { HOME_PLACE } from '../../data/fixedPlaces';
import { getCoordinateAtOffset, getOffsetFromCenter } from './camera';

const camera = { center: HOME_PLACE, spanM: 1000, width: 400, height: 800 };

test.each([
  { x: 200, y: 0 },
  { x: 0, y: -200 },
])('half of the shorter side, %j, is half of spanM', (offset) => {
  expect(getDistanceM(HOME_PLACE, getCoordinateAtOffset(camera, offset))).toBeCloseTo(500, 0);
});

test('a pressed point is drawn where it was pressed', () => {
  const coordinate = getCoordinateAtOffset(camera, { x: -120, y: 310 });

  expect(getOffsetFromCenter(camera, coordinate)).toEqual({
    x: expect.closeTo(-120),
    y: expect.closeTo(310),
  });
});
