import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  openTab,
  pressButton,
  reactivateApp,
  renderApp,
  runAndAdvance,
  setSwitch,
} from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { setAutomaticBackup } from '../../store/cloudBackup/settingsThunks';

const SWITCH_NAME = 'Back up automatically';

let services;
let cloud;

beforeEach(() => {
  services = createTestServices(getCommuterConfiguration());
  cloud = services.cloudBackup;
});

describe('by default', () => {
  test('makes no iCloud call', async () => {
    await renderApp(services);

    await advanceTime(10_000);

    expect(cloud.calls).toEqual([]);
  });

  test('the switch is off', async () => {
    await renderApp(services);

    await openTab('Settings');

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  });

  test('switching on makes the first backup', async () => {
    await renderApp(services);
    await openTab('Settings');

    await setSwitch(SWITCH_NAME, true);

    expect(cloud.container.files.size).toBe(1);
  });
});

describe('when switched on in an earlier launch', () => {
  beforeEach(async () => {
    const earlierServices = createTestServices(undefined, { storage: services.storage });
    await (await startTestApp(earlierServices)).dispatch(setAutomaticBackup(true));
  });

  test('backs up after the app is opened', async () => {
    await renderApp(services);

    await advanceTime(3000);

    expect(cloud.container.files.size).toBe(1);
  });

  test('makes no iCloud call before a launch link has opened its target', async () => {
    services.linkSource.initialUrl = 'cuehop://route';

    await renderApp(services);

    expect([services.urlOpener.openedUrls, cloud.calls]).toEqual([['citymapper://'], []]);
  });

  test('makes no iCloud call while Go waits for a fix', async () => {
    services.locationProvider.position = null;
    await renderApp(services);
    await pressButton('Go');

    await advanceTime(4000);

    expect(cloud.calls).toEqual([]);
  });

  test('backs up on entering the background after a link', async () => {
    services.linkSource.initialUrl = 'cuehop://route';
    await renderApp(services);

    await runAndAdvance(() => services.appLifecycle.setState('background'), 1);

    expect(cloud.container.files.size).toBe(1);
  });

  test('shows a failure in Settings', async () => {
    cloud.isSignedIn = false;
    await renderApp(services);
    await advanceTime(3000);

    await openTab('Settings');

    expect(screen.getByText('iCloud unavailable')).toBeOnTheScreen();
  });

  test('checks again when the app returns to the foreground', async () => {
    cloud.isSignedIn = false;
    await renderApp(services);
    await advanceTime(3000);

    await reactivateApp(services, () => (cloud.isSignedIn = true));
    await advanceTime(3000);

    expect(cloud.container.files.size).toBe(1);
  });
});
