import { buildScene } from '../../dev/testing/builders';
import { getCommuterConfiguration } from '../../dev/testing/getCommuterConfiguration';
import { captureScreen } from '../support/captureScreen';
import { clickButton, getButton, openTab } from '../support/controls';
import { longPress, swipeLeft } from '../support/gestures';

function createEdgeCaseConfiguration() {
  const configuration = getCommuterConfiguration();
  const commandId = configuration.commands[4].id;
  const weekdays = [1, 2, 3, 4, 5];
  configuration.scenes.push(
    buildScene({
      name: 'Stand-up',
      commandId,
      weekdays,
      startMinute: 600,
      endMinute: 615,
      priority: 90,
    }),
    buildScene({
      name: 'Sprint review',
      commandId,
      weekdays: [5],
      startMinute: 600,
      endMinute: 610,
      priority: 85,
    }),
    buildScene({ name: 'Breakfast', commandId, startMinute: 480, endMinute: 540, priority: 30 }),
    buildScene({
      name: 'School run',
      commandId: null,
      weekdays: [5],
      startMinute: 1320,
      endMinute: 360,
      priority: 95,
      enabled: false,
      danglingReferences: ['command', 'place'],
    }),
  );
  return configuration;
}

const EDGE_CASES = { configuration: createEdgeCaseConfiguration() };

function openScenes(page) {
  return openTab(page, 'Scenes');
}

async function clickButtons(page, ...buttonNames) {
  await openScenes(page);
  for (const name of buttonNames) {
    await getButton(page, name).first().click();
  }
}

function openPicker(page) {
  return clickButtons(page, /^Morning commute/, /^Home/);
}

async function searchPlace(page, text, expectedText) {
  await openPicker(page);
  await page.getByRole('searchbox').fill(text);
  await page.getByText(expectedText).first().waitFor();
}

async function dropPin(page) {
  await openPicker(page);
  await longPress(page.getByLabel('Map for picking a place'), { x: 170, y: 200 });
}

captureScreen('scenes', {}, openScenes);
captureScreen('scenes-empty', { dataset: 'empty' }, openScenes);
captureScreen('scenes-warnings', EDGE_CASES, openScenes);
captureScreen('scenes-long-names', { dataset: 'longNames', clockFormat: '12h' }, openScenes);
captureScreen('scenes-large', { dataset: 'large' }, openScenes);
captureScreen('scenes-swiped', { locationPermission: 'denied' }, async (page) => {
  await openScenes(page);
  await swipeLeft(getButton(page, /^Workout/), 150);
});

captureScreen('scene-editor', {}, (page) => clickButtons(page, /^Morning commute/, 'Test now'));
captureScreen('scene-editor-errors', {}, (page) => clickButtons(page, 'Add scene', 'Save'));
captureScreen('scene-editor-dangling', EDGE_CASES, (page) =>
  clickButtons(page, /^School run/, 'Test now'),
);
captureScreen('scene-editor-outranked', EDGE_CASES, async (page) => {
  await clickButtons(page, /^Breakfast/, 'Test now');
  await getButton(page, 'Delete scene').scrollIntoViewIfNeeded();
});
captureScreen('scene-editor-long-names', { dataset: 'longNames', clockFormat: '12h' }, (page) =>
  clickButtons(page, /Priority 80/, 'Test now'),
);

captureScreen('place-picker', {}, openPicker);
captureScreen('place-picker-pin', { accuracyM: 140 }, dropPin);
captureScreen(
  'place-picker-offline-pin',
  { networkState: 'offline', locationPermission: 'denied' },
  dropPin,
);
captureScreen('place-picker-results', {}, (page) =>
  searchPlace(page, 'London', '27 Mill Road, Islington'),
);
captureScreen('place-picker-searching', { geocoderDelayMs: 9000 }, (page) =>
  searchPlace(page, 'Gym', 'Searching…'),
);
captureScreen('place-picker-no-results', {}, (page) =>
  searchPlace(page, 'Atlantis', 'No places found'),
);
captureScreen('place-picker-offline', { networkState: 'offline' }, (page) =>
  searchPlace(page, 'Gym', 'long-press to pick'),
);

captureScreen('week', EDGE_CASES, (page) => clickButtons(page, /See week/));
captureScreen('week-large', { dataset: 'large', clockFormat: '12h' }, (page) =>
  clickButtons(page, /See week/),
);
captureScreen('week-day-list', EDGE_CASES, async (page) => {
  await clickButtons(page, /See week/, /^Thursday 10:00–10:15/);
  await page.getByTestId('selected-segment').evaluate((element) => element.scrollIntoView());
});

const GO_BAR_NAME = /^[^:]+ · (?!Updated)/;
const openExplanation = (page) => page.getByLabel(GO_BAR_NAME).click();

captureScreen('why', EDGE_CASES, openExplanation);
captureScreen('why-default', { locationPermission: 'denied' }, openExplanation);
captureScreen('why-pending', { locationPermission: 'undetermined' }, openExplanation);
captureScreen('why-large', { dataset: 'large' }, openExplanation);
captureScreen('last-result', {}, async (page) => {
  await clickButton(page, 'Go');
  await clickButton(page, /^Last result/);
});
captureScreen(
  'last-result-failed',
  { locationPermission: 'denied', missingApps: 'mailto' },
  async (page) => {
    await clickButton(page, 'Go');
    await clickButton(page, 'Close');
    await clickButton(page, /^Last result/);
  },
);
