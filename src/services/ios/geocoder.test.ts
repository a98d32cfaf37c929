import { cuehopModule } from '../../../dev/testing/ios/cuehopModuleMock';
import { createNativeError } from '../../../dev/testing/ios/nativeModules';
import { geocoder } from './geocoder';

function buildPlacemark(overrides = {}) {
  return {
    lat: 51.5,
    lon: -0.1,
    name: '14 Alder Square',
    streetNumber: '14',
    street: 'Alder Square',
    district: 'Islington',
    city: 'London',
    region: '',
    country: '',
    ...overrides,
  };
}

const NO_STREET = { streetNumber: '', street: '' };

describe('search', () => {
  test('returns the name, the address and the coordinate', async () => {
    cuehopModule.searchPlacemarks.mockResolvedValue([buildPlacemark({ name: 'Corner Café' })]);

    expect(await geocoder.search('café', null)).toEqual([
      { name: 'Corner Café', address: '14 Alder Square, Islington, London', lat: 51.5, lon: -0.1 },
    ]);
  });

  test('returns a null address for a place that has none', async () => {
    cuehopModule.searchPlacemarks.mockResolvedValue([
      buildPlacemark({ ...NO_STREET, name: 'North Sea', district: '', city: '' }),
    ]);

    expect(await geocoder.search('sea', null)).toMatchObject([{ address: null }]);
  });

  test('gives a town its region and country', async () => {
    const town = {
      name: 'Springfield',
      district: '',
      city: 'Springfield',
      region: 'IL',
      country: 'United States',
    };
    cuehopModule.searchPlacemarks.mockResolvedValue([buildPlacemark({ ...NO_STREET, ...town })]);

    expect(await geocoder.search('springfield', null)).toMatchObject([
      { address: 'Springfield, IL, United States' },
    ]);
  });

  test('returns at most 10 results', async () => {
    cuehopModule.searchPlacemarks.mockResolvedValue(Array(25).fill(buildPlacemark()));

    expect(await geocoder.search('square', null)).toHaveLength(10);
  });

  test.each([
    [{ center: { lat: 31.2, lon: 121.5 }, spanM: 800 }, [31.2, 121.5, 800]],
    [null, [0, 0, 0]],
  ])('passes the bias region %j as %j', async (biasRegion, expectedArguments) => {
    cuehopModule.searchPlacemarks.mockResolvedValue([]);

    await geocoder.search('地铁', biasRegion);

    expect(cuehopModule.searchPlacemarks).toHaveBeenLastCalledWith('地铁', ...expectedArguments);
  });

  test('rejects when the geocoder is unreachable', async () => {
    cuehopModule.searchPlacemarks.mockRejectedValue(createNativeError('ERR_GEOCODER'));

    await expect(geocoder.search('café', null)).rejects.toThrow('ERR_GEOCODER');
  });
});

describe('reverse', () => {
  test.each([
    ['14 Alder Square, Islington, London', {}],
    ['14 Alder Square, Islington, London', { name: 'N1 1AA' }],
    [
      'Torstraße 5, Mitte, Berlin',
      {
        name: 'Torstraße 5',
        streetNumber: '5',
        street: 'Torstraße',
        district: 'Mitte',
        city: 'Berlin',
      },
    ],
    [
      'Calle Mayor 5, Madrid',
      {
        name: 'Calle Mayor, 5',
        streetNumber: '5',
        street: 'Calle Mayor',
        district: '',
        city: 'Madrid',
      },
    ],
    ['Hyde Park, London', { ...NO_STREET, name: 'Hyde Park', district: '' }],
    ['Singapore', { ...NO_STREET, name: 'Singapore', district: '', city: 'Singapore' }],
  ])('formats "%s" from %j', async (expectedAddress, overrides) => {
    cuehopModule.reverseGeocode.mockResolvedValue([buildPlacemark(overrides)]);

    expect(await geocoder.reverse(51.5, -0.1)).toBe(expectedAddress);
  });

  test('resolves null when there is no result', async () => {
    cuehopModule.reverseGeocode.mockResolvedValue([]);

    expect(await geocoder.reverse(0, 0)).toBeNull();
  });

  test('rejects when the geocoder is unreachable', async () => {
    cuehopModule.reverseGeocode.mockRejectedValue(createNativeError('ERR_GEOCODER'));

    await expect(geocoder.reverse(51.5, -0.1)).rejects.toThrow('ERR_GEOCODER');
  });
});
