import type { LocationFix } from '../domain/model/types';
import type { Unsubscribe } from './unsubscribe';

/** `denied` includes restricted. `servicesOff`: Location Services is off for the whole device. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'servicesOff';

export interface LocationAuthorization {
  permission: LocationPermission;
  /** False only when permission is granted with Precise Location off. */
  isPrecise: boolean;
}

/** `unavailable` is often transient: fixes can follow it. */
export type PositionError = 'denied' | 'unavailable';

export interface LocationProvider {
  getAuthorization(): Promise<LocationAuthorization>;
  /** Shows the "when in use" prompt and resolves after the user answers. */
  requestAuthorization(): Promise<LocationAuthorization>;
  /** Reports every update, including stale and invalid ones. GPS runs until unsubscribed. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (error: PositionError) => void,
  ): Unsubscribe;
  /** Opens Cuehop's page in the system Settings app. */
  openSystemSettings(): Promise<void>;
}
