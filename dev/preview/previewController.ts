import { flushSync } from 'react-dom';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { Emitter } from '../fakes/emitter';
import { FakeAppLifecycle } from '../fakes/fakeAppLifecycle';
import { FakeClock } from '../fakes/fakeClock';
import { FakeDialogs } from '../fakes/fakeFeedback';
import { FakeLinkSource } from '../fakes/fakeLinking';
import { BrowserFileTransfer } from '../standIns/browserFileTransfer';
import { BrowserLocationProvider } from '../standIns/browserLocationProvider';
import { BrowserCloudBackup, BrowserStorage } from '../standIns/browserStorage';
import { BrowserUrlOpener } from '../standIns/browserUrlOpener';
import { applyOptions } from './applyOptions';
import { DATASETS } from './datasets';
import { formatQuery, parseQuery, type LaunchParameters, type PreviewOptions } from './options';

type OptionName = keyof PreviewOptions;

/** On an iPhone these change while the app is in the background, so it reads them on return. */
const BACKGROUND_OPTION_NAMES: OptionName[] = [
  'currentTime',
  'clockFormat',
  'lat',
  'lon',
  'accuracyM',
  'fixState',
  'locationPermission',
  'locationPrecision',
];

/** Owns the preview's services, and keeps them in step with the options and the page's address. */
export class PreviewController {
  readonly services: FakeServices & { urlOpener: BrowserUrlOpener };
  readonly optionChanges = new Emitter();
  options: PreviewOptions;

  constructor() {
    const { dataset, initialUrl, ...options } = parseQuery(location.search);
    const storage = new BrowserStorage();
    if (dataset !== undefined || storage.isFirstVisit) {
      storage.replaceEntries(DATASETS[dataset ?? 'commuter']());
    }

    const clock = new FakeClock();
    const dialogs = new FakeDialogs();
    const appLifecycle = new FakeAppLifecycle();
    const urlOpener = new BrowserUrlOpener();
    const locationProvider = new BrowserLocationProvider(
      { clock, dialogs, appLifecycle, urlOpener },
      (locationPermission) => this.storeOptions({ ...this.options, locationPermission }),
    );
    this.services = {
      ...createFakeServices({ storage, clock, dialogs, appLifecycle, locationProvider }),
      urlOpener,
      linkSource: new FakeLinkSource(initialUrl),
      cloudBackup: new BrowserCloudBackup(),
      fileTransfer: new BrowserFileTransfer(),
      // The fake's counter would repeat the stored ids after a reload.
      createId: () => crypto.randomUUID(),
    };

    this.options = options;
    this.storeOptions(options);
    applyOptions(this.services, options, Object.keys(options) as OptionName[]);
  }

  setOptions(changes: Partial<PreviewOptions>): void {
    const { appLifecycle } = this.services;
    const names = Object.keys(changes) as OptionName[];
    const isSuspended = names.some((name) => BACKGROUND_OPTION_NAMES.includes(name));
    this.storeOptions({ ...this.options, ...changes });
    if (isSuspended) {
      // React must render the background state, or it would see no change to react to.
      flushSync(() => appLifecycle.setState('background'));
    }
    applyOptions(this.services, this.options, names);
    if (isSuspended) {
      appLifecycle.setState(this.options.appState);
    }
  }

  /** Starts the app again from a cold state, with the current options. */
  relaunchApp(parameters: LaunchParameters = {}): void {
    history.replaceState(null, '', this.formatAddress(parameters));
    location.reload();
  }

  private storeOptions(options: PreviewOptions): void {
    this.options = options;
    history.replaceState(null, '', this.formatAddress());
    this.optionChanges.emit();
  }

  private formatAddress(parameters: LaunchParameters = {}): string {
    return location.pathname + formatQuery({ ...this.options, ...parameters });
  }
}
