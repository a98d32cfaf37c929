import { screen } from '@testing-library/react-native';
import { OFFICE_PLACE } from '../../../dev/data/fixedPlaces';
import {
  advanceTime,
  openTab,
  pressButton,
  reactivateApp,
  renderApp,
  runAndAdvance,
} from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';
import { RefreshControl } from 'react-native';

let services;

beforeEach(() => {
  services = createTestServices(getCommuterConfiguration());
});

async function renderWithLocation(controls) {
  Object.assign(services.locationProvider, controls);
  await renderApp(services);
}

function moveDeviceTo(position) {
  return reactivateApp(services, () => {
    services.locationProvider.position = position;
  });
}

describe('ready', () => {
  test.each([
    'At Home',
    '±12 m',
    '14 Alder Square',
    'Islington, London',
    '51.54392, -0.10071 · Updated 08:42',
  ])('shows "%s"', async (expectedText) => {
    await renderApp(services);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows a non-interactive map', async () => {
    await renderApp(services);
    expect(screen.getByTestId('map')).toHaveProp('isInteractive', false);
  });

  test('turns GPS off after the fix', async () => {
    await renderApp(services);
    expect(services.locationProvider.activeWatchCount).toBe(0);
  });

  test('shares its fix, so that Go starts no watch', async () => {
    await renderApp(services);
    await pressButton('Go');
    expect(services.locationProvider.totalWatchCount).toBe(1);
  });
});

describe('states', () => {
  test.each([
    [{ position: null }, 'Finding where you are…'],
    [{ position: { lat: 10, lon: 10 } }, 'No address here'],
    [{ accuracyM: 101 }, 'Precision low, move outdoors'],
    [{ accuracyM: 5000, isPrecise: false }, 'Precise Location is off'],
    [{ accuracyM: 5000, isPrecise: false }, 'Near Islington, London'],
    [{ permission: 'denied' }, 'Location not allowed'],
    [{ permission: 'servicesOff' }, 'Location Services off'],
  ])('%j shows "%s"', async (controls, expectedText) => {
    await renderWithLocation(controls);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an accuracy of 100 m gets no advice', async () => {
    await renderWithLocation({ accuracyM: 100 });
    expect(screen.queryByText('Precision low, move outdoors')).toBeNull();
  });

  test('a pending address shows progress', async () => {
    services.geocoder.reverseDelayMs = 3000;
    await renderApp(services);
    expect(screen.getByText('Finding address…')).toBeOnTheScreen();
  });

  test('offline keeps the coordinates', async () => {
    services.geocoder.isOffline = true;
    await renderApp(services);
    expect(screen.getByTestId('location-card')).toHaveTextContent(/Offline.*51\.54392, -0\.10071/);
  });

  test('a geocoder that never answers counts as offline after 10 s', async () => {
    services.geocoder.reverseDelayMs = 60_000;
    await renderApp(services);
    await advanceTime(10_000);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('Retry loads the address once online, without a new fix', async () => {
    services.geocoder.isOffline = true;
    await renderApp(services);
    services.geocoder.isOffline = false;
    services.locationProvider.position = null;
    await pressButton('Retry address');
    expect(screen.getByText('14 Alder Square')).toBeOnTheScreen();
  });

  test('a fix older than 2 minutes is marked as out of date', async () => {
    await renderApp(services);
    for (let minute = 0; minute < 3; minute += 1) {
      await advanceTime(60_000);
    }
    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });

  test('a failed Refresh says so', async () => {
    await renderWithLocation({ accuracyM: 140 });
    services.locationProvider.position = null;
    await pressButton('Refresh location');
    await advanceTime(5000);
    expect(screen.getByText('Couldn’t update. Try outdoors')).toBeOnTheScreen();
  });

  test('Retry after a timeout shows the new fix', async () => {
    await renderWithLocation({ position: null });
    await advanceTime(5000);
    services.locationProvider.position = OFFICE_PLACE;
    await pressButton('Retry location');
    expect(screen.getByText('At Office')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is not requested without a tap', async () => {
    await renderWithLocation({ permission: 'undetermined' });
    expect(services.locationProvider.promptCount).toBe(0);
  });

  test('Continue requests it and shows the position', async () => {
    await renderWithLocation({ permission: 'undetermined' });
    await pressButton('Continue');
    expect(screen.getByText('At Home')).toBeOnTheScreen();
  });

  test.each([{ permission: 'denied' }, { permission: 'servicesOff' }, { isPrecise: false }])(
    '%j links to the system settings',
    async (controls) => {
      await renderWithLocation(controls);
      await pressButton('Open iPhone Settings');
      expect(services.locationProvider.settingsOpenCount).toBe(1);
    },
  );

  test('granted in the system settings updates the card on return', async () => {
    await renderWithLocation({ permission: 'denied' });
    await reactivateApp(services, () => {
      services.locationProvider.permission = 'granted';
    });
    expect(screen.getByText('At Home')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  test('happens when Home regains focus', async () => {
    await renderApp(services);
    await openTab('Settings');
    services.locationProvider.position = OFFICE_PLACE;
    await openTab('Home');
    expect(screen.getByText('At Office')).toBeOnTheScreen();
  });

  test('happens on pull-to-refresh', async () => {
    await renderApp(services);
    services.locationProvider.position = OFFICE_PLACE;
    await runAndAdvance(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(screen.getByText('At Office')).toBeOnTheScreen();
  });

  test('never puts a late address on a newer fix', async () => {
    services.geocoder.reverseDelayMs = 5000;
    await renderApp(services);
    services.geocoder.reverseDelayMs = 0;
    await moveDeviceTo(OFFICE_PLACE);
    await advanceTime(5000);
    expect(screen.getByText('1 Foundry Avenue')).toBeOnTheScreen();
  });

  test('geocodes once for twenty returns to Home without moving', async () => {
    await renderApp(services);
    for (let returnIndex = 0; returnIndex < 20; returnIndex += 1) {
      await openTab('Settings');
      await openTab('Home');
    }
    expect(services.geocoder.reverseCalls).toHaveLength(1);
  });
});

test('a link launch mounts no map while its target opens', async () => {
  services.linkSource.initialUrl = 'cuehop://route';
  services.urlOpener.openBarrier.pause();
  await renderApp(services);
  expect(screen.queryByTestId('map')).toBeNull();
});

describe('with the card off', () => {
  beforeEach(async () => {
    const configuration = getCommuterConfiguration();
    configuration.settings.showLocationCard = false;
    services = createTestServices(configuration);
    await renderApp(services);
  });

  test('Home requests no fix', () => {
    expect(services.locationProvider.totalWatchCount).toBe(0);
  });

  test('Home geocodes nothing, even after Go took a fix', async () => {
    await pressButton('Go');
    expect(services.geocoder.reverseCalls).toEqual([]);
  });
});
