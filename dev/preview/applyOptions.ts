import { DECLARED_SCHEMES } from '../../src/domain/links/schemes';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeCloudBackup } from '../fakes/fakeCloudBackup';
import { DEFAULT_INSTALLED_SCHEMES } from '../fakes/fakeLinking';
import type { PreviewOptions } from './options';
import { seedCloudBackups } from './seedCloudBackups';

export const PREVIEW_SCHEMES = [...new Set([...DEFAULT_INSTALLED_SCHEMES, ...DECLARED_SCHEMES])];

const STALE_FIX_AGE_MS = 30 * 60 * 1000;

const AVAILABLE_CLOUD_STATE = {
  isSignedIn: true,
  callDelayMs: 0,
  listingDelayMs: 0,
  downloadDelayMs: 0,
  shouldFailDownloads: false,
  isUploadPaused: false,
  uploadError: null,
  failures: {},
};

const CLOUD_STATES: Record<PreviewOptions['icloudState'], Partial<FakeCloudBackup>> = {
  available: {},
  unavailable: { isSignedIn: false },
  slow: { callDelayMs: 3000 },
  lateListing: { listingDelayMs: 8000, downloadDelayMs: 3000 },
  slowDownload: { downloadDelayMs: 20_000 },
  downloadFailure: { shouldFailDownloads: true },
  uploadPending: { isUploadPaused: true },
  uploadFailure: { uploadError: 'failed' },
  storageFull: { uploadError: 'storageFull' },
  listFailure: { failures: { listFileNames: 'failed' } },
  readFailure: { failures: { readFile: 'failed' } },
  writeFailure: { failures: { createFile: 'failed' } },
  deleteFailure: { failures: { deleteFile: 'failed' } },
};

type OptionSetter = (services: FakeServices, options: PreviewOptions) => void;

const setPosition: OptionSetter = ({ locationProvider }, { lat, lon, accuracyM, fixState }) => {
  locationProvider.position = fixState === 'none' ? null : { lat, lon };
  locationProvider.accuracyM = accuracyM;
  locationProvider.fixAgeMs = fixState === 'stale' ? STALE_FIX_AGE_MS : 0;
};

const OPTION_SETTERS: Record<keyof PreviewOptions, OptionSetter> = {
  currentTime: ({ clock }, { currentTime }) => clock.setTime(currentTime),
  clockFormat: ({ clock }, { clockFormat }) => {
    clock.is24Hour = clockFormat === '24h';
  },
  lat: setPosition,
  lon: setPosition,
  accuracyM: setPosition,
  fixState: setPosition,
  locationPermission: ({ locationProvider }, { locationPermission }) => {
    locationProvider.permission = locationPermission;
  },
  locationPrecision: ({ locationProvider }, { locationPrecision }) => {
    locationProvider.isPrecise = locationPrecision === 'precise';
  },
  fixDelayMs: ({ locationProvider }, { fixDelayMs }) => {
    locationProvider.fixDelayMs = fixDelayMs;
  },
  networkState: ({ geocoder }, { networkState }) => {
    geocoder.isOffline = networkState === 'offline';
  },
  geocoderDelayMs: ({ geocoder }, { geocoderDelayMs }) => {
    geocoder.searchDelayMs = geocoderDelayMs;
    geocoder.reverseDelayMs = geocoderDelayMs;
  },
  icloudState: ({ cloudBackup }, { icloudState }) => {
    Object.assign(cloudBackup, AVAILABLE_CLOUD_STATE, CLOUD_STATES[icloudState]);
    if (icloudState === 'available') {
      cloudBackup.completeUploads();
    }
  },
  icloudBackups: ({ cloudBackup }, { icloudBackups }) =>
    seedCloudBackups(cloudBackup.container, icloudBackups),
  storageState: ({ storage }, { storageState }) => {
    storage.shouldFailWrites = storageState === 'writeFailure';
    storage.shouldFailReads = storageState === 'readFailure';
  },
  missingApps: ({ urlOpener }, { missingApps }) => {
    const missingSchemes = missingApps.split(',');
    urlOpener.installedSchemes = new Set(
      PREVIEW_SCHEMES.filter((scheme) => !missingSchemes.includes(scheme)),
    );
  },
  openState: ({ urlOpener }, { openState }) => {
    urlOpener.shouldFailOpen = openState === 'failure';
    if (openState === 'pending') {
      urlOpener.openBarrier.pause();
    } else {
      urlOpener.openBarrier.resume();
    }
  },
  appState: ({ appLifecycle }, { appState }) => appLifecycle.setState(appState),
};

/** Sets the fakes that `names` control. The others keep their state: the clock keeps running. */
export function applyOptions(
  services: FakeServices,
  options: PreviewOptions,
  names: (keyof PreviewOptions)[],
): void {
  names.forEach((name) => OPTION_SETTERS[name](services, options));
}
