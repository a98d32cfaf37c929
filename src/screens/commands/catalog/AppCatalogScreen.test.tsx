import { screen } from '@testing-library/react-native';
import { safeParse } from 'valibot';
import { buildConfiguration, buildPlace } from '../../../../dev/testing/builders';
import {
  advanceTime,
  pressButton,
  pressRole,
  renderApp,
  typeText,
} from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/startTestApp';
import { APP_CATALOG } from '../../../constants/appCatalog';
import { commandDraftSchema } from '../../../domain/model/recordSchemas';
import { searchCatalog } from './searchCatalog';

test('every catalog entry is a valid command', () => {
  const invalidApps = APP_CATALOG.flatMap(({ apps }) => apps).filter(
    (app) => !safeParse(commandDraftSchema, { ...app, pinned: true }).success,
  );
  expect(invalidApps).toEqual([]);
});

test('only apps that canOpenURL confirmed count as installed', () => {
  const { installedApps } = searchCatalog('', { spotify: true, waze: false });
  expect(installedApps.map(({ title }) => title)).toEqual(['Spotify']);
});

describe('screen', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices(buildConfiguration({ places: [buildPlace()] }));
    await renderApp(services);
    await pressButton('Add your first command');
  });

  async function saveAndOpen(title) {
    await pressButton('Save');
    await pressButton(title);
  }

  test('three taps and no typing make a pinned command', async () => {
    await pressButton('Spotify');
    await saveAndOpen('Spotify');
    expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
  });

  test('a Chinese name finds its app', async () => {
    await typeText('Search apps and actions', '钉钉打卡');
    expect(screen.getByText('DingTalk clock-in')).toBeOnTheScreen();
  });

  test.each([
    ['Waze', 1],
    ['Todoist', 0],
  ])('the missing app %s has %d "Not installed" badges', async (query, expectedBadgeCount) => {
    await typeText('Search apps and actions', query);
    expect(screen.queryAllByText('Not installed')).toHaveLength(expectedBadgeCount);
  });

  test('a search without results offers the builders', async () => {
    await typeText('Search apps and actions', 'zzz');
    expect(screen.getByRole('button', { name: 'Run a shortcut' })).toBeOnTheScreen();
  });

  test('a shortcut opens with its name intact', async () => {
    await pressButton('Run a shortcut');
    await typeText('Shortcut name', 'Work & 打卡 #1');
    await pressButton('Next');
    await saveAndOpen('Work & 打卡 #1');
    const openedUrl = new URL(services.urlOpener.openedUrls[0]);
    expect(openedUrl.searchParams.get('name')).toBe('Work & 打卡 #1');
  });

  test('a number becomes a message link', async () => {
    await pressButton('Call or message a number');
    await pressRole('radio', 'Message');
    await typeText('Number', '020 7946 0958');
    await pressButton('Next');
    expect(screen.getByLabelText('Link')).toHaveDisplayValue('sms:02079460958');
  });

  test.each([
    ['Call or message a number', 'Enter a phone number, in digits.'],
    ['Run a shortcut', 'Enter the shortcut’s name.'],
  ])('"%s" rejects empty input', async (builderTitle, expectedMessage) => {
    await pressButton(builderTitle);
    await pressButton('Next');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('leaving a builder with typed text asks first', async () => {
    await pressButton('Run a shortcut');
    await typeText('Shortcut name', 'Focus');
    await pressButton('Back');
    expect(services.dialogs.openDialog.title).toBe('Discard your changes?');
  });

  test('leaving the editor of a built command asks first', async () => {
    await pressButton('Run a shortcut');
    await typeText('Shortcut name', 'Focus');
    await pressButton('Next');
    await pressButton('Cancel');
    expect(services.dialogs.history.map(({ title }) => title)).toEqual(['Discard your changes?']);
  });

  test('a place added from the directions builder is offered there', async () => {
    await pressButton('Directions to a place');
    await pressButton('Add a place');
    await typeText('Search, or long-press the map', 'gym');
    await advanceTime(400);
    await pressButton('Gym');
    await pressButton('Save');
    await pressButton('Gym');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('To Gym');
  });

  test('a saved place becomes a directions link', async () => {
    await pressButton('Directions to a place');
    await pressRole('radio', 'Driving');
    await pressButton('Home');
    await saveAndOpen('To Home');
    expect(services.urlOpener.openedUrls).toEqual(['maps://?daddr=51.543920,-0.100710&dirflg=d']);
  });
});
