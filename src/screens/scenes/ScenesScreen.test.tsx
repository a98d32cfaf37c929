import { screen, within } from '@testing-library/react-native';
import { createLargeConfiguration } from '../../../dev/data/createLargeConfiguration';
import { buildCommand, buildConfiguration, buildScene } from '../../../dev/testing/builders';
import {
  answerDialog,
  openTab,
  performAccessibilityAction,
  pressButton,
  renderApp,
  sendEvent,
  setSwitch,
} from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';
import * as listRowModule from '../../components/ListRow';

const command = buildCommand();
let services;
let store;

async function openScenes(configuration) {
  services = createTestServices(configuration);
  store = await renderApp(services);
  await openTab('Scenes');
}

function openScenesWith(...sceneOverrides) {
  const scenes = sceneOverrides.map((overrides) =>
    buildScene({ commandId: command.id, ...overrides }),
  );
  return openScenes(buildConfiguration({ commands: [command], scenes }));
}

function getRow(name) {
  return screen.getByRole('button', { name });
}

function getScenes() {
  return store.getState().configuration.scenes;
}

afterEach(() => jest.restoreAllMocks());

describe('with the commuter data', () => {
  beforeEach(() => openScenes(getCommuterConfiguration()));

  test('rows are in routing order', () => {
    const labels = screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);
    expect(labels.slice(0, 3)).toEqual([
      'Heading home enabled',
      'Morning commute enabled',
      'Workout enabled',
    ]);
  });

  test('a row shows its schedule, place and target', () => {
    expect(getRow('Workout')).toHaveTextContent(/Mon, Wed, Fri · 18:00–21:00.*Gym.*Spotify/);
  });

  test('the best match has the "Now" badge', () => {
    expect(within(getRow('Morning commute')).getByText('Now')).toBeOnTheScreen();
  });

  test('today’s timeline reads its blocks to VoiceOver', () => {
    expect(
      getRow(/^Today at Home: .*07:30–09:30 Morning commute, 09:30–18:00 Office day/),
    ).toBeOnTheScreen();
  });

  test('switching a scene off changes what Go opens', async () => {
    await setSwitch('Morning commute enabled', false);
    await openTab('Home');
    await pressButton('Go');
    expect(services.urlOpener.openedUrls).toEqual(['mailto:']);
  });

  test.each([
    [true, 6],
    [false, 7],
  ])('a deletion confirmed with %s leaves %d scenes', async (isConfirmed, expectedSceneCount) => {
    await performAccessibilityAction(getRow('Workout'), 'delete');
    await answerDialog(services, isConfirmed);
    expect(getScenes()).toHaveLength(expectedSceneCount);
  });

  test('Duplicate saves a copy beside the original', async () => {
    await performAccessibilityAction(getRow('Workout'), 'duplicate');
    await pressButton('Save');
    const workouts = getScenes().filter(({ radiusM }) => radiusM === 150);
    expect(workouts.map(({ name }) => name)).toEqual(['Workout', 'Workout copy']);
  });
});

test('with the location card off, a place-bound best match still gets "Now"', async () => {
  const configuration = getCommuterConfiguration();
  configuration.settings.showLocationCard = false;
  await openScenes(configuration);
  expect(within(getRow('Morning commute')).getByText('Now')).toBeOnTheScreen();
});

test('a toggle that changes a tie does not move its row', async () => {
  await openScenesWith({ name: 'A' }, { name: 'B' });
  await setSwitch('B enabled', false);
  expect(screen.getAllByRole('switch')[1]).toHaveAccessibleName('B enabled');
});

test('a template prefills the editor', async () => {
  await openScenes();
  await pressButton('Morning commute');
  expect(screen.getByLabelText('Start')).toHaveProp('minuteOfDay', 450);
});

test('a shadowed scene names the scene that shadows it', async () => {
  await openScenesWith(
    { name: 'Always', priority: 90 },
    { name: 'Lunch', startMinute: 720, endMinute: 780 },
  );
  expect(getRow('Lunch')).toHaveTextContent(/Never wins: “Always” always outranks it/);
});

describe('a scene that lost its place', () => {
  beforeEach(() =>
    openScenesWith({ name: 'School', enabled: false, danglingReferences: ['place'] }),
  );

  test('is marked', () => {
    expect(getRow('School')).toHaveTextContent(/Lost its place in an import/);
  });

  test('opens the editor from its toggle', async () => {
    await setSwitch('School enabled', true);
    expect(screen.getByText(/Saved without a place, it matches anywhere/)).toBeOnTheScreen();
  });

  test('gives its copy the same warning', async () => {
    await performAccessibilityAction(getRow('School'), 'duplicate');
    expect(screen.getByText(/Saved without a place, it matches anywhere/)).toBeOnTheScreen();
  });

  test('loses its marker after a save', async () => {
    await pressButton('School');
    await pressButton('Save');
    expect(getScenes()[0]).not.toHaveProperty('danglingReferences');
  });
});

describe('with 1,000 scenes', () => {
  test('the list is virtualized', async () => {
    await openScenes(createLargeConfiguration(1000));
    expect(screen.getAllByRole('switch').length).toBeLessThan(50);
  });

  test('one toggle re-renders no other row', async () => {
    await openScenesWith(
      ...Array.from({ length: 1000 }, (_, index) => ({
        name: `Scene ${index}`,
      })),
    );
    const rowRender = jest.spyOn(listRowModule, 'ListRow');
    await sendEvent(screen.getAllByRole('switch')[3], 'valueChange', false);
    expect(rowRender.mock.calls.map(([props]) => props.title)).toEqual(['Scene 3']);
  });
});
