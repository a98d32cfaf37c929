import { screen } from '@testing-library/react-native';
import { GYM_PLACE, OFFICE_PLACE } from '../../../../dev/data/fixedPlaces';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  runAndAdvance,
  sendEvent,
  typeText,
} from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/startTestApp';
import { convertWgs84ToGcj02 } from '../../../domain/geo/convertWgs84ToGcj02';
import { getDistanceM } from '../../../domain/geo/getDistanceM';

const SEARCH_LABEL = 'Search, or long-press the map';

let services;
let store;

beforeEach(() => {
  services = createTestServices();
});

async function openPicker() {
  store = await renderApp(services);
  await openTab('Scenes');
  await pressButton('New scene');
  await typeText('Name', 'Draft');
  await pressButton('Anywhere');
}

function getMap() {
  return screen.getByLabelText('Map for picking a place');
}

function longPressMap({ lat, lon }) {
  return sendEvent(getMap(), 'longPress', { lat, lon });
}

async function searchPlaces(text) {
  await typeText(SEARCH_LABEL, text);
  await advanceTime(400);
}

async function savePlace() {
  await pressButton('Save');
  return store.getState().configuration.places[0];
}

describe('long-press', () => {
  beforeEach(openPicker);

  test('names the pin by its address', async () => {
    await longPressMap(OFFICE_PLACE);
    expect(await savePlace()).toMatchObject({ ...OFFICE_PLACE, name: '1 Foundry Avenue' });
  });

  test('a place saved before its address arrives gets it afterwards', async () => {
    services.geocoder.reverseDelayMs = 3000;
    await longPressMap(OFFICE_PLACE);
    await pressButton('Save');
    await advanceTime(3000);
    expect(store.getState().configuration.places[0].address).toBe(OFFICE_PLACE.address);
  });

  test('a late address does not replace a typed name', async () => {
    services.geocoder.reverseDelayMs = 3000;
    await longPressMap(OFFICE_PLACE);
    await typeText('Place name', 'Work');
    await advanceTime(3000);
    expect(await savePlace()).toMatchObject({ name: 'Work', address: OFFICE_PLACE.address });
  });

  test('a late address does not apply to a newer pin', async () => {
    services.geocoder.reverseDelayMs = 3000;
    await longPressMap(OFFICE_PLACE);
    services.geocoder.reverseDelayMs = 0;
    await longPressMap(GYM_PLACE);
    await advanceTime(3000);
    expect((await savePlace()).address).toBe(GYM_PLACE.address);
  });

  test('saving returns to the scene’s draft', async () => {
    await longPressMap(OFFICE_PLACE);
    await pressButton('Save');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft');
  });

  test('saving gives the scene the place', async () => {
    await longPressMap(OFFICE_PLACE);
    await pressButton('Save');
    expect(screen.getByRole('button', { name: '1 Foundry Avenue' })).toHaveTextContent(
      /Within 200 m/,
    );
  });

  test('an empty name shows an error', async () => {
    await longPressMap(OFFICE_PLACE);
    await typeText('Place name', ' ');
    await pressButton('Save');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(openPicker);

  test('a suggestion becomes the pin', async () => {
    await searchPlaces('foundry');
    await pressButton('Office');
    expect(await savePlace()).toMatchObject(OFFICE_PLACE);
  });

  test('shows progress', async () => {
    services.geocoder.searchDelayMs = 3000;
    await searchPlaces('foundry');
    expect(screen.getByText('Searching…')).toBeOnTheScreen();
  });

  test('no result is not reported as offline', async () => {
    await searchPlaces('atlantis');
    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  test('quick typing sends one request', async () => {
    for (const text of ['g', 'gy', 'gym']) {
      await runAndAdvance(() => screen.getByLabelText(SEARCH_LABEL).props.onChangeText(text), 200);
    }
    await advanceTime(400);
    expect(services.geocoder.searchCalls.map(({ text }) => text)).toEqual(['gym']);
  });

  test('an out-of-order reply never shows', async () => {
    services.geocoder.searchDelayMs = 3000;
    await searchPlaces('foundry');
    services.geocoder.searchDelayMs = 0;
    await searchPlaces('mill');
    await advanceTime(3000);
    expect(screen.getAllByText(/^(Office|Gym)$/).map(({ props }) => props.children)).toEqual([
      'Gym',
    ]);
  });
});

describe('device position', () => {
  test.each([
    [100, '±100 m'],
    [140, '±140 m · precision low, move outdoors'],
  ])('an accuracy of %d m shows "%s"', async (accuracyM, expectedHint) => {
    services.locationProvider.accuracyM = accuracyM;
    await openPicker();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  test('"Locate me" asks for permission', async () => {
    services.locationProvider.permission = 'undetermined';
    await openPicker();
    await pressButton('Locate me');
    expect(services.locationProvider.promptCount).toBe(1);
  });

  test('"Locate me" centres on the device', async () => {
    await openPicker();
    services.locationProvider.position = GYM_PLACE;
    await pressButton('Locate me');
    expect(getMap().props.region.center).toEqual({ lat: GYM_PLACE.lat, lon: GYM_PLACE.lon });
  });

  test('a late "Locate me" fix does not move a pin dropped meanwhile', async () => {
    await openPicker();
    services.locationProvider.fixDelayMs = 3000;
    await pressButton('Locate me');
    await longPressMap(OFFICE_PLACE);
    await advanceTime(3000);
    expect((await savePlace()).lat).toBe(OFFICE_PLACE.lat);
  });

  test('a "Locate me" fix that arrives after Back is not geocoded', async () => {
    await openPicker();
    Object.assign(services.locationProvider, { fixDelayMs: 3000, position: GYM_PLACE });
    await pressButton('Locate me');
    await pressButton('Back');
    await advanceTime(3000);
    expect(services.geocoder.reverseCalls).not.toContainEqual({
      lat: GYM_PLACE.lat,
      lon: GYM_PLACE.lon,
    });
  });

  test('a first fix does not move the camera away from a pin', async () => {
    services.locationProvider.fixDelayMs = 4000;
    await openPicker();
    await longPressMap(OFFICE_PLACE);
    const { region } = getMap().props;
    await advanceTime(4000);
    expect(getMap().props.region).toBe(region);
  });

  test('a search from the world view has no bias', async () => {
    services.locationProvider.permission = 'denied';
    await openPicker();
    await searchPlaces('gym');
    expect(services.geocoder.searchCalls).toEqual([{ text: 'gym', biasRegion: null }]);
  });

  test('"Locate me" offers the system settings when permission is denied', async () => {
    services.locationProvider.permission = 'denied';
    await openPicker();
    await pressButton('Locate me');
    expect(services.dialogs.openDialog.confirmLabel).toBe('Open Settings');
  });

  test('a place can be picked with permission denied', async () => {
    services.locationProvider.permission = 'denied';
    await openPicker();
    await longPressMap(GYM_PLACE);
    expect((await savePlace()).lat).toBe(GYM_PLACE.lat);
  });
});

describe('in Shanghai', () => {
  const TRUE_POSITION = { lat: 31.2304, lon: 121.4737 };
  const MAP_POSITION = convertWgs84ToGcj02(TRUE_POSITION);

  async function pickSearchResult() {
    await searchPlaces('人民');
    await pressButton('人民广场');
  }

  beforeEach(async () => {
    services.locationProvider.position = { lat: 31.22222, lon: 121.45806 };
    services.geocoder.places = [{ ...MAP_POSITION, name: '人民广场', address: null }];
    await openPicker();
  });

  describe.each([
    ['a search result', pickSearchResult],
    ['a long-press', () => longPressMap(MAP_POSITION)],
  ])('%s', (_name, pickPosition) => {
    beforeEach(() => pickPosition());

    test('is stored within 1 m of its WGS-84 position', async () => {
      expect(getDistanceM(await savePlace(), TRUE_POSITION)).toBeLessThan(1);
    });

    test('is drawn where it was picked', () => {
      expect(getDistanceM(getMap().props.marker.coordinate, MAP_POSITION)).toBeLessThan(0.1);
    });

    test('does not drift when saved again', async () => {
      const { name, lat, lon } = await savePlace();
      await pressButton(name);
      await pressButton(`Edit ${name}`);
      await typeText('Place name', 'Square');
      expect(await savePlace()).toMatchObject({ name: 'Square', lat, lon });
    });
  });
});
