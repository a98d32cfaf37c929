import type { Services } from '../services/services';
import { createStore, type AppStore } from './createStore';
import { appStateChanged } from './device/deviceSlice';
import { refreshTime } from './device/refreshTime';
import { refreshAuthorization } from './location/locationThunks';
import { selectLoadFailure } from './persistence/storageSlice';
import { loadConfiguration } from './persistence/storageThunks';
import { launchCompleted } from './routing/routingSlice';
import { runLink } from './routing/runTrigger';
import type { AppThunk } from './types';

function trackAppState(): AppThunk {
  return (dispatch, _getState, { appLifecycle }) => {
    dispatch(appStateChanged(appLifecycle.getState()));
    appLifecycle.subscribe((appState) => {
      dispatch(appStateChanged(appState));
      if (appState === 'active') {
        dispatch(refreshTime());
        void dispatch(refreshAuthorization());
      }
    });
  };
}

/** Loads storage and runs the links that arrive meanwhile. Only then may the screens mount. */
function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { linkSource }) => {
    const storageLoad = dispatch(loadConfiguration());
    let pendingWork: Promise<unknown> = storageLoad;

    async function runAfterLoad(url: string) {
      await storageLoad;
      // A failed read can be transient, and must not disable every later link.
      if (selectLoadFailure(getState()) === 'readFailed') {
        await dispatch(loadConfiguration());
      }
      await dispatch(runLink(url));
    }

    function handleLink(url: string) {
      pendingWork = Promise.all([pendingWork, runAfterLoad(url)]);
    }

    linkSource.subscribe(handleLink);
    const initialUrl = await linkSource.getInitialUrl().catch(() => null);
    if (initialUrl !== null) {
      handleLink(initialUrl);
    }
    await storageLoad;
    await pendingWork;
    dispatch(refreshTime());
    dispatch(launchCompleted());
  };
}

/** Call it before the first render: link events are not buffered. */
export function startApp(services: Services): AppStore {
  const store = createStore(services);
  store.dispatch(trackAppState());
  void store.dispatch(refreshAuthorization());
  void store.dispatch(launchApp());
  return store;
}
