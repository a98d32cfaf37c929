import { screen } from '@testing-library/react-native';
import { OFFICE_PLACE } from '../../../dev/data/fixedPlaces';
import { pressButton, reactivateApp, renderApp } from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/startTestApp';

const BEIJING = { lat: 39.9075, lon: 116.39723 };

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openMap() {
  await renderApp(services);
  await pressButton(/Updated/);
}

function getMapProps() {
  return screen.getByLabelText('Map of your position').props;
}

test('draws the position with its accuracy circle', async () => {
  await openMap();
  expect(getMapProps().marker).toEqual({
    coordinate: { lat: 51.54392, lon: -0.10071 },
    kind: 'position',
    circleRadiusM: 12,
  });
});

test('Recentre moves the camera to a new fix', async () => {
  await openMap();
  services.locationProvider.position = OFFICE_PLACE;
  await pressButton('Recentre');
  expect(getMapProps().region.center).toEqual({ lat: OFFICE_PLACE.lat, lon: OFFICE_PLACE.lon });
});

test('"Open in Maps" hands over the coordinate', async () => {
  await openMap();
  await pressButton('Open in Maps');
  expect(services.urlOpener.openedUrls).toEqual(['http://maps.apple.com/?ll=51.543920,-0.100710']);
});

test('a failed "Open in Maps" shows an alert', async () => {
  services.urlOpener.shouldFailOpen = true;
  await openMap();
  await pressButton('Open in Maps');
  expect(services.dialogs.openDialog.title).toBe('Couldn’t open Maps');
});

test('revoked permission replaces the map with a message', async () => {
  await openMap();
  await reactivateApp(services, () => {
    services.locationProvider.permission = 'denied';
  });
  expect(screen.getByText('Location settings changed')).toBeOnTheScreen();
});

describe('in mainland China', () => {
  beforeEach(async () => {
    services.locationProvider.position = BEIJING;
    await openMap();
  });

  test('draws the position in GCJ-02', () => {
    expect(getMapProps().marker.coordinate).toEqual({
      lat: expect.closeTo(39.908903, 5),
      lon: expect.closeTo(116.403473, 5),
    });
  });

  test('"Open in Maps" hands over GCJ-02', async () => {
    await pressButton('Open in Maps');
    expect(services.urlOpener.openedUrls).toEqual([
      'http://maps.apple.com/?ll=39.908903,116.403473',
    ]);
  });

  test('copies WGS-84', async () => {
    await pressButton(/Copy coordinates/);
    expect(services.clipboard.copiedTexts).toEqual(['39.90750, 116.39723']);
  });

  test('reverse geocodes WGS-84', () => {
    expect(services.geocoder.reverseCalls).toEqual([BEIJING]);
  });
});
