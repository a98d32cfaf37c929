import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { advanceTimers, createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { openCommand } from './openCommand';
import { runGo } from './runTrigger';

const TUESDAY_AT_WORK = '2027-01-12T10:00:00Z';
const SPOTIFY_LINK = 'cuehop://open?command=c0000004-0000-4000-8000-000000000004';

let services;
let store;

beforeEach(() => {
  services = createTestServices(getCommuterConfiguration());
});

async function startAppAndRunGo(durationMs = 0) {
  store = await startTestApp(services);
  store.dispatch(runGo());
  await advanceTimers(durationMs);
}

async function sendLink(url, durationMs = 0) {
  services.linkSource.emit(url);
  await advanceTimers(durationMs);
}

function getLastRoute() {
  return store.getState().configuration.settings.lastRoute;
}

describe('time', () => {
  test.each([
    ['2027-01-12T08:42:00Z', 'citymapper://'],
    [TUESDAY_AT_WORK, 'slack://open'],
    ['2027-01-16T12:00:00Z', 'mailto:'],
  ])('Go at %s at Home opens %s', async (isoTime, expectedUrl) => {
    services.clock.setTime(isoTime);
    await startAppAndRunGo();
    expect(services.urlOpener.openedUrls).toEqual([expectedUrl]);
  });

  test.each([
    ['2027-03-28T00:59:00Z', 'audible://'],
    ['2027-03-28T01:00:00Z', 'mailto:'],
  ])('on the day that 01:00 becomes 02:00, Go at %s opens %s', async (isoTime, expectedUrl) => {
    services.clock.setTime(isoTime);
    const transitionMs = Date.parse('2027-03-28T01:00:00Z');
    services.clock.utcOffsetMinutes = (epochMs) => (epochMs < transitionMs ? 0 : 60);
    await startAppAndRunGo();
    expect(services.urlOpener.openedUrls).toEqual([expectedUrl]);
  });

  test('a zone change while running applies to the next trigger', async () => {
    store = await startTestApp(services);
    services.clock.utcOffsetMinutes = 120;
    await sendLink('cuehop://route');
    expect(services.urlOpener.openedUrls).toEqual(['slack://open']);
  });

  test('the time is read at the trigger, not when the fix arrives', async () => {
    services.clock.setTime('2027-01-12T09:29:59Z');
    services.locationProvider.fixDelayMs = 3000;
    await startAppAndRunGo(3000);
    expect(services.urlOpener.openedUrls).toEqual(['citymapper://']);
  });
});

describe('what a trigger awaits', () => {
  beforeEach(() => services.clock.setTime(TUESDAY_AT_WORK));

  test('it starts no watch when a fix cannot change the result', async () => {
    await startAppAndRunGo();
    expect(services.locationProvider.totalWatchCount).toBe(0);
  });

  test('it does not await the permission read when a fix cannot change the result', async () => {
    services.locationProvider.getAuthorization = () => new Promise(() => undefined);
    await startAppAndRunGo();
    expect(services.urlOpener.openedUrls).toEqual(['slack://open']);
  });

  test('it does not await the write of lastRoute', async () => {
    services.storage.writeBarrier.pause();
    await startAppAndRunGo();
    expect(services.urlOpener.openedUrls).toEqual(['slack://open']);
  });

  test('it starts the write of lastRoute before opening', async () => {
    let writeCountAtOpen;
    services.urlOpener.openUrl = async () => {
      writeCountAtOpen = services.storage.writeCalls.length;
    };
    await startAppAndRunGo();
    expect(writeCountAtOpen).toBe(1);
  });
});

describe('location', () => {
  test('the first Go asks for permission even when no fix is needed', async () => {
    services.clock.setTime(TUESDAY_AT_WORK);
    services.locationProvider.permission = 'undetermined';
    await startAppAndRunGo();
    expect(services.locationProvider.promptCount).toBe(1);
  });

  test('a timeout opens the default and notes the unavailable location', async () => {
    services.locationProvider.position = null;
    await startAppAndRunGo(5000);
    expect(getLastRoute()).toMatchObject({ reason: 'default', locationStatus: 'unavailable' });
  });

  test('denied permission is noted when no fix is needed', async () => {
    services.clock.setTime(TUESDAY_AT_WORK);
    services.locationProvider.permission = 'denied';
    await startAppAndRunGo();
    expect(getLastRoute().locationStatus).toBe('unavailable');
  });

  test('permission granted while in the background is not noted as unavailable', async () => {
    services.clock.setTime(TUESDAY_AT_WORK);
    services.locationProvider.permission = 'denied';
    store = await startTestApp(services);
    services.appLifecycle.setState('background');
    services.locationProvider.permission = 'granted';
    await sendLink('cuehop://route');
    services.appLifecycle.setState('active');
    await advanceTimers();
    expect(getLastRoute().locationStatus).toBe('notNeeded');
  });

  test('Precise Location off is noted', async () => {
    Object.assign(services.locationProvider, { isPrecise: false, accuracyM: 5000 });
    await startAppAndRunGo();
    expect(getLastRoute().locationStatus).toBe('imprecise');
  });

  test('routing never geocodes', async () => {
    await startAppAndRunGo();
    expect(services.geocoder.reverseCalls).toEqual([]);
  });
});

describe('opening', () => {
  test('a missing app opens nothing, not even the default', async () => {
    services.urlOpener.installedSchemes.delete('citymapper');
    await startAppAndRunGo();
    expect(services.urlOpener.openCalls).toEqual([]);
  });

  test('a missing app is recorded in lastRoute', async () => {
    services.urlOpener.installedSchemes.delete('citymapper');
    await startAppAndRunGo();
    expect(getLastRoute().openStatus).toBe('notInstalled');
  });

  test('a rejected canOpenUrl still attempts the open', async () => {
    services.urlOpener.canOpenUrl = () => Promise.reject(new Error('Undeclared scheme'));
    await startAppAndRunGo();
    expect(services.urlOpener.openedUrls).toEqual(['citymapper://']);
  });

  test('a late outcome does not replace the lastRoute of a later run', async () => {
    services.urlOpener.openBarrier.pause();
    await startAppAndRunGo();
    services.clock.setTime(TUESDAY_AT_WORK);
    services.urlOpener.installedSchemes.delete('slack');
    await sendLink('cuehop://route');
    services.urlOpener.openBarrier.resume();
    await advanceTimers();
    expect(getLastRoute().openStatus).toBe('notInstalled');
  });
});

describe('app state', () => {
  async function setAppStates(...appStates) {
    appStates.forEach((appState) => services.appLifecycle.setState(appState));
    await advanceTimers(1000);
  }

  test('a trigger during a run is ignored', async () => {
    services.locationProvider.fixDelayMs = 1000;
    await startAppAndRunGo();
    await sendLink(SPOTIFY_LINK, 1000);
    expect(services.urlOpener.openedUrls).toEqual(['citymapper://']);
  });

  test('a run is dropped when the app goes to the background', async () => {
    services.locationProvider.fixDelayMs = 1000;
    await startAppAndRunGo();
    await setAppStates('inactive', 'background', 'active');
    expect(services.urlOpener.openCalls).toEqual([]);
  });

  test('a dropped run does not block the next trigger', async () => {
    services.locationProvider.position = null;
    await startAppAndRunGo();
    await setAppStates('background', 'active');
    await sendLink(SPOTIFY_LINK);
    expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
  });

  test('an unanswered prompt does not keep a cold link on the launch screen', async () => {
    services.locationProvider.permission = 'undetermined';
    services.locationProvider.promptBarrier.pause();
    services.linkSource.initialUrl = 'cuehop://route';
    store = await startTestApp(services);
    await setAppStates('inactive', 'background', 'active');
    expect(store.getState().routing.isLaunchComplete).toBe(true);
  });

  test('a pinned tile drops a run that waits for a fix', async () => {
    services.locationProvider.fixDelayMs = 1000;
    await startAppAndRunGo();
    store.dispatch(openCommand(store.getState().configuration.commands[3]));
    await advanceTimers(1000);
    expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
  });

  test('a run survives an inactive period', async () => {
    services.locationProvider.fixDelayMs = 1000;
    await startAppAndRunGo();
    await setAppStates('inactive', 'active');
    expect(services.urlOpener.openedUrls).toEqual(['citymapper://']);
  });

  describe('a link that arrives before the app is active', () => {
    beforeEach(async () => {
      services.appLifecycle.setState('inactive');
      services.linkSource.initialUrl = SPOTIFY_LINK;
      await startTestApp(services);
    });

    test('opens nothing yet', () => {
      expect(services.urlOpener.openCalls).toEqual([]);
    });

    test('opens once the app is active', async () => {
      await setAppStates('background', 'active');
      expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
    });

    test('is dropped after 10 s', async () => {
      await advanceTimers(10_000);
      await setAppStates('active');
      expect(services.urlOpener.openCalls).toEqual([]);
    });
  });
});

describe('links', () => {
  test('a link that arrives while storage loads runs afterwards', async () => {
    services.storage.readBarrier.pause();
    await startTestApp(services);
    await sendLink(SPOTIFY_LINK);
    services.storage.readBarrier.resume();
    await advanceTimers();
    expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
  });

  test('a link reads storage again after a failed read', async () => {
    services.storage.shouldFailReads = true;
    await startTestApp(services);
    services.storage.shouldFailReads = false;
    await sendLink(SPOTIFY_LINK);
    expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
  });

  test('a link opens nothing when storage is unreadable', async () => {
    services.storage.shouldFailReads = true;
    services.linkSource.initialUrl = 'cuehop://route';
    await startTestApp(services);
    expect(services.urlOpener.openCalls).toEqual([]);
  });

  test.each([
    [1000, 5],
    [2100, 7],
  ])('7 links %d ms apart open %d times', async (intervalMs, expectedOpenCount) => {
    await startTestApp(services);
    for (let linkIndex = 0; linkIndex < 7; linkIndex += 1) {
      await sendLink(SPOTIFY_LINK, intervalMs);
    }
    expect(services.urlOpener.openedUrls).toHaveLength(expectedOpenCount);
  });
});
