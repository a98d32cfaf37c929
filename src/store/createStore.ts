import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { createFixSource } from './location/createFixSource';
import { createPersistence } from './persistence/createPersistence';
import { saveConfiguration } from './persistence/storageThunks';
import { rootReducer } from './rootReducer';
import type { ThunkContext } from './types';

export type AppStore = ReturnType<typeof createStore>;

/** Creates a store that writes its configuration to storage after every change. */
export function createStore(services: Services) {
  const extraArgument: ThunkContext = {
    ...services,
    persistence: createPersistence(services.storage),
    fixSource: createFixSource(services.locationProvider, services.clock),
    latestRun: {},
  };
  const store = configureStore({
    reducer: rootReducer,
    // Both development checks walk the whole state on each action: too slow at 1,000 records.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });

  let previousConfiguration = store.getState().configuration;
  store.subscribe(() => {
    const { configuration } = store.getState();
    if (configuration !== previousConfiguration) {
      previousConfiguration = configuration;
      void store.dispatch(saveConfiguration());
    }
  });
  return store;
}
