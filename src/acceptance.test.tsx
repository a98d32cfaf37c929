import { screen } from '@testing-library/react-native';
import { buildCommand, buildConfiguration, buildPlace, buildScene } from '../dev/testing/builders';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  runAndAdvance,
  sendEvent,
  setSwitch,
  typeText,
} from '../dev/testing/renderApp';
import { createTestServices } from '../dev/testing/startTestApp';

const TUESDAY_0900 = '2027-01-12T09:00:00Z';
const SATURDAY_0900 = '2027-01-16T09:00:00Z';

const commandA = buildCommand({ title: 'Mail', url: 'mailto:' });
const commandB = buildCommand({ title: 'Spotify', url: 'spotify://', homeOrder: 1 });
const place = buildPlace();
const sceneX = buildScene({
  name: 'X',
  commandId: commandA.id,
  weekdays: [1, 2, 3, 4, 5],
  startMinute: 480,
  endMinute: 600,
  priority: 10,
});

let services;
let store;

function prepareServices(overrides = {}, isoTime = TUESDAY_0900) {
  services = createTestServices(
    buildConfiguration({
      commands: [commandA, commandB],
      places: [place],
      scenes: [sceneX],
      ...overrides,
    }),
  );
  services.clock.setTime(isoTime);
}

async function launchApp() {
  store = await renderApp(services);
}

async function launchAppAndRunGo() {
  await launchApp();
  await pressButton('Go');
}

function getConfiguration() {
  return store.getState().configuration;
}

describe('1. a fresh install', () => {
  test.each(['Add your first command', 'Show where you are'])(
    'shows "%s"',
    async (expectedText) => {
      services = createTestServices();
      services.locationProvider.permission = 'undetermined';
      await launchApp();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

test('2. a pinned command opens its app', async () => {
  prepareServices();
  await launchApp();
  await pressButton('Mail');
  expect(services.urlOpener.openedUrls).toEqual(['mailto:']);
});

describe('3. Go while a scene matches', () => {
  beforeEach(() => {
    prepareServices();
    return launchAppAndRunGo();
  });

  test('opens its target', () => {
    expect(services.urlOpener.openedUrls).toEqual(['mailto:']);
  });

  test('records the scene in lastRoute', () => {
    expect(getConfiguration().settings.lastRoute.sceneId).toBe(sceneX.id);
  });
});

describe('4. Go while no scene matches', () => {
  beforeEach(() => {
    prepareServices({ settings: { defaultCommandId: commandB.id } }, SATURDAY_0900);
    return launchAppAndRunGo();
  });

  test('opens the default', () => {
    expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
  });

  test('records the reason "default"', () => {
    expect(getConfiguration().settings.lastRoute.reason).toBe('default');
  });
});

test('5. the higher priority of two matching scenes wins', async () => {
  prepareServices({ scenes: [sceneX, buildScene({ commandId: commandB.id, priority: 50 })] });
  await launchAppAndRunGo();
  expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
});

test('6. Test now matches 22:00–02:00 at 01:00', async () => {
  const scene = buildScene({
    name: 'Night',
    commandId: commandA.id,
    startMinute: 1320,
    endMinute: 120,
  });
  prepareServices({ scenes: [scene] }, '2027-01-12T01:00:00Z');
  await launchApp();
  await openTab('Scenes');
  await pressButton(/^Night/);
  await pressButton('Test now');
  expect(screen.getByText('Matches')).toBeOnTheScreen();
});

describe('7. Go with location permission denied', () => {
  beforeEach(() => {
    prepareServices({
      scenes: [sceneX, buildScene({ commandId: commandB.id, placeId: place.id })],
    });
    services.locationProvider.permission = 'denied';
    return launchAppAndRunGo();
  });

  test('skips the place-bound scene', () => {
    expect(services.urlOpener.openedUrls).toEqual(['mailto:']);
  });

  test('shows "location unavailable" in the result', () => {
    expect(screen.getByRole('button', { name: /^Last result/ })).toHaveTextContent(
      /location unavailable/,
    );
  });
});

describe('8. the place picker offline', () => {
  beforeEach(async () => {
    prepareServices({ places: [] });
    services.geocoder.isOffline = true;
    await launchApp();
    await openTab('Scenes');
    await pressButton('Add scene');
    await pressButton('Anywhere');
  });

  test('shows the offline message for a search', async () => {
    await typeText('Search, or long-press the map', 'station');
    await advanceTime(400);
    expect(screen.getByText('Offline: long-press to pick')).toBeOnTheScreen();
  });

  test('saves a long-pressed pin with coordinates and a blank address', async () => {
    await sendEvent(screen.getByLabelText('Map for picking a place'), 'longPress', {
      lat: 51.5,
      lon: -0.12,
    });
    await pressButton('Save');
    expect(getConfiguration().places).toMatchObject([
      { name: '51.50000, -0.12000', address: null, lat: 51.5, lon: -0.12 },
    ]);
  });
});

test.each([
  ['off', false, 0],
  ['on', true, 1],
])(
  '9. switching the location card %s changes Home',
  async (_name, showLocationCard, expectedCardCount) => {
    prepareServices({ settings: { showLocationCard: !showLocationCard } });
    await launchApp();
    await openTab('Settings');
    await setSwitch('Location card', showLocationCard);
    await openTab('Home');
    expect(screen.queryAllByTestId('location-card')).toHaveLength(expectedCardCount);
  },
);

describe('10. export, delete the app data, import with Replace', () => {
  const collections = {
    commands: [
      commandA,
      commandB,
      buildCommand({ title: 'Slack', url: 'slack://open', homeOrder: 2 }),
    ],
    places: [place, buildPlace({ name: 'Office', lat: 51.52 })],
    scenes: [sceneX, buildScene({ commandId: commandB.id, placeId: place.id })],
  };

  beforeEach(async () => {
    prepareServices(collections);
    await launchApp();
    await openTab('Settings');
    await pressButton('Export file');
    const [exportedFile] = services.fileTransfer.sharedFiles;
    screen.unmount();

    services = createTestServices();
    services.fileTransfer.nextFile = exportedFile;
    await launchApp();
    await pressButton('Restore from iCloud or a file');
    await pressButton('From a file');
    await pressButton('Replace');
  });

  test('restores every record', () => {
    expect(getConfiguration()).toMatchObject(collections);
  });

  test('routes as before', async () => {
    await pressButton('Go');
    expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
  });
});

describe('11. the route link opens the matching scene’s target', () => {
  beforeEach(() => prepareServices());

  test('on a cold launch', async () => {
    services.linkSource.initialUrl = 'cuehop://route';
    await launchApp();
    expect(services.urlOpener.openedUrls).toEqual(['mailto:']);
  });

  test('while the app runs', async () => {
    await launchApp();
    await runAndAdvance(() => services.linkSource.emit('cuehop://route'));
    expect(services.urlOpener.openedUrls).toEqual(['mailto:']);
  });
});

test('12. deleting a command that a scene uses is blocked with the scene’s name', async () => {
  prepareServices();
  await launchApp();
  await openTab('Commands');
  await pressButton('mailto:');
  await pressButton('Delete command');
  expect(services.dialogs.openDialog).toMatchObject({
    type: 'alert',
    message: expect.stringContaining('“X”'),
  });
});
