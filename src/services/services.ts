import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { CloudBackup } from './cloudBackup';
import type { Clipboard, Dialogs, Haptics } from './feedback';
import type { FileTransfer } from './fileTransfer';
import type { Geocoder } from './geocoder';
import type { LinkSource, UrlOpener } from './linking';
import type { LocationProvider } from './locationProvider';
import type { KeyValueStorage } from './storage';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  locationProvider: LocationProvider;
  geocoder: Geocoder;
  urlOpener: UrlOpener;
  linkSource: LinkSource;
  appLifecycle: AppLifecycle;
  cloudBackup: CloudBackup;
  fileTransfer: FileTransfer;
  dialogs: Dialogs;
  clipboard: Clipboard;
  haptics: Haptics;
  /** Returns a lower-case version 4 UUID. */
  createId: () => string;
  /**
   * Differs between iPhones, also when iOS has copied the app's storage from one to the other.
   * Throws before the first unlock after a restart.
   */
  getDeviceId: () => string;
}
