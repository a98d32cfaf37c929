import { screen } from '@testing-library/react-native';
import { OFFICE_PLACE } from '../../../../dev/data/fixedPlaces';
import {
  buildCommand,
  buildConfiguration,
  buildPlace,
  buildScene,
} from '../../../../dev/testing/builders';
import {
  advanceTime,
  answerDialog,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressRole,
  renderApp,
  sendEvent,
  setSwitch,
  typeText,
} from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/startTestApp';
import { RADIUS_STEPS_M } from './radiusSteps';

const command = buildCommand();
const place = buildPlace();
let services;
let store;

async function openEditor(overrides = {}, otherScenes = []) {
  const scenes = [
    buildScene({ name: 'Edited', commandId: command.id, ...overrides }),
    ...otherScenes,
  ];
  const settings = { showLocationCard: false };
  services = createTestServices(
    buildConfiguration({ commands: [command], places: [place], scenes, settings }),
  );
  store = await renderApp(services);
  await openTab('Scenes');
  await pressButton('Edited');
}

async function saveScene() {
  await pressButton('Save');
  return store.getState().configuration.scenes[0];
}

describe('a new scene', () => {
  beforeEach(async () => {
    store = await renderApp(createTestServices(buildConfiguration({ commands: [command] })));
    await openTab('Scenes');
    await pressButton('New scene');
  });

  test('is saved with the default rules', async () => {
    await typeText('Name', 'Inbox');
    await pressButton(/^Opens/);
    await pressRole('radio', 'Mail');
    expect(await saveScene()).toMatchObject({
      name: 'Inbox',
      commandId: command.id,
      weekdays: [],
      startMinute: null,
      placeId: null,
      radiusM: 200,
      priority: 50,
      enabled: true,
    });
  });

  test.each(['Enter a name.', 'Choose what this scene opens.'])(
    'left empty shows "%s"',
    async (expectedMessage) => {
      await pressButton('Save');
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  test('keeps its draft while a command is created for it', async () => {
    await typeText('Name', 'Music');
    await pressButton(/^Opens/);
    await pressButton('New command');
    await pressButton('Spotify');
    await pressButton('Save');
    const newCommand = store.getState().configuration.commands[1];
    expect(await saveScene()).toMatchObject({ name: 'Music', commandId: newCommand.id });
  });
});

describe('weekdays', () => {
  test('deselecting the weekend leaves Monday to Friday', async () => {
    await openEditor();
    await pressRole('checkbox', 'Saturday');
    await pressRole('checkbox', 'Sunday');
    expect((await saveScene()).weekdays).toEqual([1, 2, 3, 4, 5]);
  });

  test('the last selected day stays selected', async () => {
    await openEditor({ weekdays: [3] });
    await pressRole('checkbox', 'Wednesday');
    expect((await saveScene()).weekdays).toEqual([3]);
  });
});

describe('time window', () => {
  test('equal bounds show an error', async () => {
    await openEditor({ startMinute: 60, endMinute: 120 });
    await sendEvent(screen.getByLabelText('End'), 'change', 60);
    await pressButton('Save');
    expect(screen.getByText('Choose an end that differs from the start.')).toBeOnTheScreen();
  });

  test('switching "Any time" on and off restores the window', async () => {
    await openEditor({ startMinute: 60, endMinute: 120 });
    await setSwitch('Any time', true);
    await setSwitch('Any time', false);
    expect(await saveScene()).toMatchObject({ startMinute: 60, endMinute: 120 });
  });

  test('an overnight window on chosen days spells out its hours', async () => {
    await openEditor({ weekdays: [5], startMinute: 1320, endMinute: 360 });
    expect(screen.getByText(/Covers 00:00–06:00 and 22:00–midnight on Fri/)).toBeOnTheScreen();
  });

  test('an end of 00:00 is not described as overnight', async () => {
    await openEditor({ weekdays: [5], startMinute: 1320, endMinute: 0 });
    expect(screen.queryByText(/Covers/)).toBeNull();
  });
});

describe('place', () => {
  test.each([
    [0, 50],
    [1, 60],
    [RADIUS_STEPS_M.length - 1, 5000],
  ])('slider step %d is a radius of %d m', async (stepIndex, expectedRadiusM) => {
    await openEditor({ placeId: place.id });
    await sendEvent(screen.getByTestId('Radius slider'), 'valueChange', stepIndex);
    expect((await saveScene()).radiusM).toBe(expectedRadiusM);
  });

  test('a radius between two steps survives another edit', async () => {
    await openEditor({ placeId: place.id, radiusM: 333 });
    await typeText('Name', 'Renamed');
    expect((await saveScene()).radiusM).toBe(333);
  });

  test('the picker draws the scene’s radius', async () => {
    await openEditor({ placeId: place.id, radiusM: 750 });
    await pressButton('Home');
    expect(screen.getByLabelText('Map for picking a place').props.marker.circleRadiusM).toBe(750);
  });

  test('Remove makes the scene match anywhere', async () => {
    await openEditor({ placeId: place.id });
    await pressButton('Remove place');
    expect((await saveScene()).placeId).toBeNull();
  });

  test('a place deleted while the draft uses it blocks the save', async () => {
    await openEditor();
    await pressButton('Anywhere');
    await pressRole('radio', 'Home');
    await pressButton('Home');
    await pressButton('Edit Home');
    await pressButton('Delete place');
    await answerDialog(services, true);
    await pressButton('Back');
    await pressButton('Save');
    expect(screen.getByText(/That place was deleted/)).toBeOnTheScreen();
  });
});

describe('Test now, on Tuesday at 08:42', () => {
  test.each([
    [{ placeId: place.id }, /0.m from Home/],
    [{ weekdays: [1] }, /Not on Tuesdays/],
    [{ startMinute: 600, endMinute: 660 }, /Starts at 10:00/],
    [{ startMinute: 60, endMinute: 120 }, /Ended at 02:00/],
    [{ enabled: false }, /Switched off/],
  ])('%j reports %s', async (overrides, expectedText) => {
    await openEditor(overrides);
    await pressButton('Test now');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reports the distance when too far', async () => {
    await openEditor({ placeId: place.id });
    services.locationProvider.position = OFFICE_PLACE;
    await advanceTime(180_000);
    await pressButton('Test now');
    expect(screen.getByText(/2,935.m from Home, needs 200.m/)).toBeOnTheScreen();
  });

  test('evaluates the unsaved draft', async () => {
    await openEditor();
    await pressRole('checkbox', 'Tuesday');
    await pressButton('Test now');
    expect(screen.getByText('Doesn’t match')).toBeOnTheScreen();
  });

  test('names the scene that outranks it', async () => {
    await openEditor({ priority: 10 }, [buildScene({ name: 'Rival', commandId: command.id })]);
    await pressButton('Test now');
    expect(screen.getByText('But “Rival” has a higher priority')).toBeOnTheScreen();
  });

  test('notes that a scene with a place could not be checked', async () => {
    await openEditor({}, [buildScene({ commandId: command.id, placeId: place.id, priority: 90 })]);
    services.locationProvider.permission = 'denied';
    await advanceTime(180_000);
    await pressButton('Test now');
    expect(screen.getByText(/Tuesday .* location unavailable/)).toBeOnTheScreen();
  });

  test('reports equal bounds in place of a result', async () => {
    await openEditor({ startMinute: 60, endMinute: 120 });
    await sendEvent(screen.getByLabelText('End'), 'change', 60);
    await pressButton('Test now');
    expect(screen.getByText('Choose an end that differs from the start.')).toBeOnTheScreen();
  });

  test('an edit clears the result', async () => {
    await openEditor();
    await pressButton('Test now');
    await pressRole('checkbox', 'Tuesday');
    expect(screen.queryByText('Matches')).toBeNull();
  });

  test('records no last result', async () => {
    await openEditor();
    await pressButton('Test now');
    expect(store.getState().configuration.settings.lastRoute).toBeNull();
  });
});

test('"Delete scene" removes it after confirmation', async () => {
  await openEditor();
  await pressButton('Delete scene');
  await answerDialog(services, true);
  expect(store.getState().configuration.scenes).toEqual([]);
});

test('VoiceOver adjusts the priority', async () => {
  await openEditor();
  await performAccessibilityAction(
    screen.getByRole('adjustable', { name: 'Priority' }),
    'increment',
  );
  expect((await saveScene()).priority).toBe(51);
});

test('leaving a copy that holds unsaved edits asks first', async () => {
  await openEditor();
  await typeText('Name', 'Changed');
  await pressButton('Duplicate');
  await pressButton('Cancel');
  expect(services.dialogs.openDialog.title).toBe('Discard your changes?');
});

test('Duplicate carries unsaved edits to the copy', async () => {
  await openEditor();
  await typeText('Name', 'Changed');
  await pressButton('Duplicate');
  await pressButton('Save');
  expect(store.getState().configuration.scenes.map(({ name }) => name)).toEqual([
    'Edited',
    'Changed copy',
  ]);
});
