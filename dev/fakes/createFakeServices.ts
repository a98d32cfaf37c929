import type { Services } from '../../src/services/services';
import { createFakeId } from './createFakeId';
import { FakeAppLifecycle } from './fakeAppLifecycle';
import { FakeClock } from './fakeClock';
import { FakeCloudBackup } from './fakeCloudBackup';
import { FakeClipboard, FakeDialogs, FakeHaptics } from './fakeFeedback';
import { FakeFileTransfer } from './fakeFileTransfer';
import { FakeGeocoder } from './fakeGeocoder';
import { FakeLinkSource, FakeUrlOpener } from './fakeLinking';
import { FakeLocationProvider } from './fakeLocationProvider';
import { FakeStorage } from './fakeStorage';

export interface FakeServices extends Services {
  storage: FakeStorage;
  clock: FakeClock;
  locationProvider: FakeLocationProvider;
  geocoder: FakeGeocoder;
  urlOpener: FakeUrlOpener;
  linkSource: FakeLinkSource;
  appLifecycle: FakeAppLifecycle;
  cloudBackup: FakeCloudBackup;
  fileTransfer: FakeFileTransfer;
  dialogs: FakeDialogs;
  clipboard: FakeClipboard;
  haptics: FakeHaptics;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const clock = overrides.clock ?? new FakeClock();
  return {
    storage: new FakeStorage(),
    clock,
    locationProvider: new FakeLocationProvider(clock),
    geocoder: new FakeGeocoder(),
    urlOpener: new FakeUrlOpener(),
    linkSource: new FakeLinkSource(),
    appLifecycle: new FakeAppLifecycle(),
    cloudBackup: new FakeCloudBackup(),
    fileTransfer: new FakeFileTransfer(),
    dialogs: new FakeDialogs(),
    clipboard: new FakeClipboard(),
    haptics: new FakeHaptics(),
    createId: createFakeId,
    getDeviceId: () => 'fake-device',
    ...overrides,
  };
}
