import { fireEvent, screen } from '@testing-library/react-native';
import { buildCommand, buildConfiguration } from '../../../dev/testing/builders';
import {
  advanceTime,
  pressButton,
  reactivateApp,
  renderApp,
  runAndAdvance,
  sendEvent,
} from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';

function createCommuterServices(isoTime = '2027-01-12T08:42:00Z', settings = {}) {
  const configuration = getCommuterConfiguration();
  const services = createTestServices({
    ...configuration,
    settings: { ...configuration.settings, showLocationCard: false, ...settings },
  });
  services.clock.setTime(isoTime);
  return services;
}

describe('clock', () => {
  test('advances at the minute boundary', async () => {
    await renderApp(createCommuterServices('2027-01-12T08:42:50Z'));
    await advanceTime(10_000);
    expect(screen.getByText('08:43')).toBeOnTheScreen();
  });

  test('follows the 12-hour setting', async () => {
    const services = createCommuterServices('2027-01-12T20:42:00Z');
    services.clock.is24Hour = false;
    await renderApp(services);
    expect(screen.getByText('8:42 PM')).toBeOnTheScreen();
  });

  test('follows a time zone change made in the background', async () => {
    const services = createCommuterServices();
    await renderApp(services);
    await reactivateApp(services, () => services.clock.setTime('2027-01-13T06:10:00+08:00'));
    expect(screen.getByText('Wednesday 13 January')).toBeOnTheScreen();
  });
});

describe('pinned grid', () => {
  test('offers to pin when commands exist but none is pinned', async () => {
    const commands = [buildCommand({ pinned: false })];
    await renderApp(createTestServices(buildConfiguration({ commands })));
    expect(screen.getByRole('button', { name: 'Choose what to pin' })).toBeOnTheScreen();
  });

  test('mounts only the first rows of 1,000 pinned commands', async () => {
    const commands = Array.from({ length: 1000 }, () => buildCommand({ title: 'Tile' }));
    await renderApp(createTestServices(buildConfiguration({ commands })));
    expect(screen.getAllByText('Tile').length).toBeLessThan(100);
  });

  test('a double tap on a tile opens it once', async () => {
    const services = createCommuterServices();
    await renderApp(services);
    const tile = screen.getByRole('button', { name: 'Spotify' });
    await runAndAdvance(() => [fireEvent.press(tile), fireEvent.press(tile)]);
    expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
  });

  test('a tile records no last result', async () => {
    const store = await renderApp(createCommuterServices());
    await pressButton('Spotify');
    expect(store.getState().configuration.settings.lastRoute).toBeNull();
  });

  test('Unpin in the long-press sheet removes the tile', async () => {
    await renderApp(createCommuterServices());
    await sendEvent(screen.getByRole('button', { name: 'Spotify' }), 'longPress');
    await pressButton('Unpin');
    expect(screen.queryByText('Spotify')).toBeNull();
  });

  test('Copy link in the long-press sheet copies the deep link', async () => {
    const services = createCommuterServices();
    await renderApp(services);
    await sendEvent(screen.getByRole('button', { name: 'Spotify' }), 'longPress');
    await pressButton('Copy link');
    expect(services.clipboard.copiedTexts).toEqual([
      'cuehop://open?command=c0000004-0000-4000-8000-000000000004',
    ]);
  });
});

describe('Go bar', () => {
  test('names the target and its scene', async () => {
    await renderApp(createCommuterServices('2027-01-12T10:00:00Z'));
    expect(screen.getByRole('button', { name: 'Slack · Office day' })).toBeOnTheScreen();
  });

  test('says that the target depends on a position it does not have', async () => {
    await renderApp(createCommuterServices());
    expect(screen.getByText('Depends on place')).toBeOnTheScreen();
  });

  test('is busy while Go waits for a fix', async () => {
    const services = createCommuterServices();
    services.locationProvider.position = null;
    await renderApp(services);
    await pressButton('Go');
    expect(screen.getByRole('button', { name: 'Go' })).toBeBusy();
  });

  test('stops naming the fallback 2 minutes after a timeout', async () => {
    const services = createCommuterServices();
    services.locationProvider.position = null;
    await renderApp(services);
    await pressButton('Go');
    await advanceTime(5000);
    await reactivateApp(services, () => services.clock.advanceTime(180_000));
    expect(screen.getByText('Depends on place')).toBeOnTheScreen();
  });

  test('names the fallback when location permission is denied', async () => {
    const services = createCommuterServices();
    services.locationProvider.permission = 'denied';
    await renderApp(services);
    const name = 'Mail · Your default · location unavailable';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('last-result pill', () => {
  test('names the scene and the command that opened', async () => {
    await renderApp(createCommuterServices());
    await pressButton('Go');
    expect(
      screen.getByRole('button', { name: /Morning commute opened Citymapper/ }),
    ).toBeOnTheScreen();
  });

  test('does not say "opened" after a failed open', async () => {
    const services = createCommuterServices();
    services.urlOpener.shouldFailOpen = true;
    await renderApp(services);
    await pressButton('Go');
    await pressButton('Close');
    expect(
      screen.getByRole('button', { name: /Morning commute couldn’t open Citymapper/ }),
    ).toBeOnTheScreen();
  });

  test('describes a run whose scene and command were deleted', async () => {
    const at = '2027-01-11T08:00:00.000Z';
    const lastRoute = { sceneId: 'a', commandId: 'b', at, reason: 'scene', openStatus: 'opened' };
    await renderApp(createCommuterServices(undefined, { lastRoute }));
    const name = 'Last result: A deleted scene opened a deleted command · yesterday';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});
