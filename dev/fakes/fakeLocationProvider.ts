import { HOME_PLACE } from '../data/fixedPlaces';
import type { Coordinate } from '../../src/domain/geo/coordinate';
import type { LocationFix } from '../../src/domain/model/types';
import type { Clock } from '../../src/services/clock';
import type {
  LocationAuthorization,
  LocationPermission,
  LocationProvider,
  PositionError,
} from '../../src/services/locationProvider';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import { Barrier, waitForDelay } from './timing';

interface Watch {
  onFix: (fix: LocationFix) => void;
  onError: (error: PositionError) => void;
}

/** Each watch reports one fix after `fixDelayMs`. `emitFix` reports further ones. */
export class FakeLocationProvider implements LocationProvider {
  permission: LocationPermission = 'granted';
  isPrecise = true;
  promptAnswer: 'granted' | 'denied' = 'granted';
  /** Pause it to keep the permission prompt open. */
  readonly promptBarrier = new Barrier();
  /** Null: no fix arrives. */
  position: Coordinate | null = { lat: HOME_PLACE.lat, lon: HOME_PLACE.lon };
  accuracyM = 12;
  fixAgeMs = 0;
  fixDelayMs = 0;

  /** iOS prompts only while `permission` is undetermined. */
  promptCount = 0;
  totalWatchCount = 0;
  settingsOpenCount = 0;

  private readonly clock: Clock;
  private readonly watches = new Set<Watch>();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get activeWatchCount(): number {
    return this.watches.size;
  }

  getAuthorization(): Promise<LocationAuthorization> {
    const { permission } = this;
    return Promise.resolve({ permission, isPrecise: permission !== 'granted' || this.isPrecise });
  }

  async requestAuthorization(): Promise<LocationAuthorization> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      await this.promptBarrier.waitUntilReleased();
      this.permission = this.promptAnswer;
    }
    return this.getAuthorization();
  }

  watchPosition(onFix: Watch['onFix'], onError: Watch['onError']): Unsubscribe {
    const watch = { onFix, onError };
    this.watches.add(watch);
    this.totalWatchCount += 1;
    void this.reportFirstUpdate(watch);
    return () => {
      this.watches.delete(watch);
    };
  }

  openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  }

  /** Reports a fix to every active watch. Omitted fields come from the controls and the clock. */
  emitFix(overrides: Partial<LocationFix> = {}): void {
    const fix = { ...this.createFix(), ...overrides };
    [...this.watches].forEach((watch) => watch.onFix(fix));
  }

  emitError(error: PositionError): void {
    [...this.watches].forEach((watch) => watch.onError(error));
  }

  private createFix(): LocationFix {
    const { lat, lon } = this.position ?? HOME_PLACE;
    const timestamp = this.clock.getNowMs() - this.fixAgeMs;
    return { lat, lon, accuracyM: this.accuracyM, timestamp };
  }

  private async reportFirstUpdate(watch: Watch): Promise<void> {
    await waitForDelay(this.permission === 'granted' ? this.fixDelayMs : 0);
    if (!this.watches.has(watch) || this.permission === 'undetermined') {
      return;
    }
    if (this.permission !== 'granted') {
      watch.onError('denied');
    } else if (this.position !== null) {
      watch.onFix(this.createFix());
    }
  }
}
