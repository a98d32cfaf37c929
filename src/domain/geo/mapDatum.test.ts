import { convertGcj02ToWgs84 } from './convertGcj02ToWgs84';
import { convertWgs84ToGcj02 } from './convertWgs84ToGcj02';
import datumPairs from './fixtures/gcj02.json';
import mainlandPoints from './fixtures/mainland-points.json';
import { getDistanceM } from './getDistanceM';
import { isInMainlandChina } from './isInMainlandChina';
import { getMapDatum } from './mapDatum';

const SHANGHAI = { lat: 31.22222, lon: 121.45806 };
const HONG_KONG = { lat: 22.27832, lon: 114.17469 };

test.each(mainlandPoints)('$name is in mainland China: $expectedInside', (point) => {
  expect(isInMainlandChina(point)).toBe(point.expectedInside);
});

describe.each(datumPairs)('$name', ({ wgs84, gcj02 }) => {
  test('converts to GCJ-02 within 0.1 m', () => {
    expect(getDistanceM(convertWgs84ToGcj02(wgs84), gcj02)).toBeLessThan(0.1);
  });

  test('converts to WGS-84 within 0.1 m', () => {
    expect(getDistanceM(convertGcj02ToWgs84(gcj02), wgs84)).toBeLessThan(0.1);
  });
});

describe.each(['convertToMap', 'convertFromMap'])('%s', (methodName) => {
  test.each([
    ['in the mainland', SHANGHAI],
    ['at an unknown position', null],
  ])('shifts a mainland coordinate for a device %s', (_name, devicePosition) => {
    const converted = getMapDatum(devicePosition)[methodName](SHANGHAI);
    expect(getDistanceM(converted, SHANGHAI)).toBeGreaterThan(400);
  });

  test('keeps a mainland coordinate for a device outside the mainland', () => {
    expect(getMapDatum(HONG_KONG)[methodName](SHANGHAI)).toEqual(SHANGHAI);
  });

  test.each([HONG_KONG, { lat: 90, lon: 0 }])(
    'keeps the non-mainland coordinate %j',
    (coordinate) => {
      expect(getMapDatum(SHANGHAI)[methodName](coordinate)).toEqual(coordinate);
    },
  );
});
