import { advanceTimers, createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { requestFix } from './locationThunks';

let services;
let locationProvider;
let store;

beforeEach(async () => {
  services = createTestServices();
  locationProvider = services.locationProvider;
  locationProvider.position = null;
  store = await startTestApp(services);
});

/** Starts a request and returns an object whose `fix` is set once the request settles. */
async function startRequest(options = {}) {
  const request = {};
  store.dispatch(requestFix({ mayPrompt: true, mode: 'cached', ...options })).then((fix) => {
    request.fix = fix;
  });
  await advanceTimers();
  return request;
}

async function emitFixes(...fixes) {
  fixes.forEach((fix) => locationProvider.emitFix(fix));
  await advanceTimers();
}

async function cacheFix(fix) {
  await startRequest();
  await emitFixes(fix);
  await advanceTimers(fix.accuracyM > 200 ? 5000 : 0);
}

test('takes the first fix with an accuracy of at most 200 m', async () => {
  const request = await startRequest();
  await emitFixes({ accuracyM: 201 }, { accuracyM: 200 }, { accuracyM: 5 });
  expect(request.fix.accuracyM).toBe(200);
});

test('takes the most accurate fix at the deadline', async () => {
  const request = await startRequest();
  await emitFixes({ accuracyM: 900 }, { accuracyM: 400 }, { accuracyM: 600 });
  await advanceTimers(5000);
  expect(request.fix.accuracyM).toBe(400);
});

test.each([
  [4999, undefined],
  [5000, null],
])('without a fix, the result after %d ms is %s', async (durationMs, expectedFix) => {
  const request = await startRequest();
  await advanceTimers(durationMs);
  expect(request.fix).toBe(expectedFix);
});

test('skips a 30-minute-old fix for the fresh one that follows', async () => {
  const request = await startRequest();
  await emitFixes({ lat: 1, timestamp: services.clock.getNowMs() - 30 * 60_000 }, { lat: 2 });
  expect(request.fix.lat).toBe(2);
});

test('skips a fix with a negative accuracy', async () => {
  const request = await startRequest();
  await emitFixes({ accuracyM: -1 }, { accuracyM: 30 });
  expect(request.fix.accuracyM).toBe(30);
});

test('keeps waiting after a transient error', async () => {
  const request = await startRequest();
  locationProvider.emitError('unavailable');
  await emitFixes({ accuracyM: 30 });
  expect(request.fix.accuracyM).toBe(30);
});

test('takes the first fix when Precise Location is off', async () => {
  locationProvider.isPrecise = false;
  const request = await startRequest();
  await emitFixes({ accuracyM: 8000 });
  expect(request.fix.accuracyM).toBe(8000);
});

test('starts the deadline after the permission prompt', async () => {
  locationProvider.permission = 'undetermined';
  locationProvider.promptBarrier.pause();
  const request = await startRequest();
  await advanceTimers(20_000);
  locationProvider.promptBarrier.resume();
  await advanceTimers(4000);
  await emitFixes({ accuracyM: 30 });
  expect(request.fix.accuracyM).toBe(30);
});

test.each([
  [120_000, 1],
  [120_001, 2],
])('a request %d ms after a fix makes the watch count %d', async (ageMs, expectedWatchCount) => {
  await cacheFix({ accuracyM: 12 });
  await advanceTimers(ageMs);
  await startRequest();
  expect(locationProvider.totalWatchCount).toBe(expectedWatchCount);
});

test('an inaccurate cached fix is used only at the deadline', async () => {
  await cacheFix({ accuracyM: 500 });
  const request = await startRequest();
  const fixBeforeDeadline = request.fix;
  await advanceTimers(5000);
  expect([fixBeforeDeadline, request.fix.accuracyM]).toEqual([undefined, 500]);
});

test('revoking permission discards the cached fix', async () => {
  await cacheFix({ accuracyM: 12 });
  services.appLifecycle.setState('background');
  locationProvider.permission = 'denied';
  services.appLifecycle.setState('active');
  await advanceTimers();
  expect((await startRequest()).fix).toBeNull();
});

test('concurrent requests share one watch', async () => {
  await startRequest();
  await startRequest();
  expect(locationProvider.totalWatchCount).toBe(1);
});

test('a request that joins a watch has its own deadline', async () => {
  await startRequest();
  await advanceTimers(4000);
  const request = await startRequest();
  await advanceTimers(4000);
  await emitFixes({ accuracyM: 30 });
  expect(request.fix.accuracyM).toBe(30);
});

test('the watch stops with the last request', async () => {
  await cacheFix({ accuracyM: 12 });
  expect(locationProvider.activeWatchCount).toBe(0);
});

test('an unanswered prompt ends the request when the app goes to the background', async () => {
  locationProvider.permission = 'undetermined';
  locationProvider.promptBarrier.pause();
  const request = await startRequest();
  services.appLifecycle.setState('background');
  await advanceTimers();
  expect(request.fix).toBeNull();
});

describe('in the mode "highAccuracy"', () => {
  test.each([
    ['replayed', { ageMs: 110_000, accuracyM: 10 }],
    ['low-accuracy', { ageMs: 0, accuracyM: 165 }],
  ])('a %s fix does not end the request', async (_name, { ageMs, accuracyM }) => {
    const request = await startRequest({ mode: 'highAccuracy' });
    await emitFixes({ accuracyM, timestamp: services.clock.getNowMs() - ageMs }, { accuracyM: 30 });
    expect(request.fix.accuracyM).toBe(30);
  });

  test('a current fix is preferred to a more accurate replayed one at the deadline', async () => {
    const request = await startRequest({ mode: 'highAccuracy' });
    await emitFixes(
      { accuracyM: 10, timestamp: services.clock.getNowMs() - 110_000 },
      { accuracyM: 150 },
    );
    await advanceTimers(5000);
    expect(request.fix.accuracyM).toBe(150);
  });

  test('routing that joins the watch takes the fix that it declined', async () => {
    await startRequest({ mode: 'highAccuracy' });
    await emitFixes({ accuracyM: 150 });
    expect((await startRequest()).fix.accuracyM).toBe(150);
  });
});
