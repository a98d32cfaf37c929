import { serializeConfiguration } from '../../src/store/persistence/documents';
import { startApp } from '../../src/store/startApp';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeStorage } from '../fakes/fakeStorage';

/** Fake services whose storage holds `configuration`. Omit it for a fresh install. */
export function createTestServices(configuration, overrides = {}) {
  const storage = new FakeStorage(configuration && serializeConfiguration(configuration));
  return createFakeServices({ storage, ...overrides });
}

/** Runs pending promises and the timers that are due within `durationMs`. */
export function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the store, without screens, and waits for its launch. */
export async function startTestApp(services) {
  const store = startApp(services);
  await advanceTimers();
  return store;
}
