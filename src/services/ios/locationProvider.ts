import { Linking } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationAuthorization, LocationProvider } from '../locationProvider';
import { NativeCuehop } from './NativeCuehop';
import { watchPosition } from './watchPosition';

async function resolveAuthorization(status: PermissionStatus): Promise<LocationAuthorization> {
  switch (status) {
    case 'granted':
    case 'limited':
      return { permission: 'granted', isPrecise: (await checkLocationAccuracy()) === 'full' };
    // The library's name for "not yet asked".
    case 'denied':
      return { permission: 'undetermined', isPrecise: true };
    // Refused for this app, or Location Services is off: iOS reports one status for both.
    case 'blocked': {
      const isEnabled = await NativeCuehop.isLocationServicesEnabled();
      return { permission: isEnabled ? 'denied' : 'servicesOff', isPrecise: true };
    }
    // Restricted by Screen Time or a device profile.
    case 'unavailable':
      return { permission: 'denied', isPrecise: true };
  }
}

export const locationProvider: LocationProvider = {
  getAuthorization: () => check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE).then(resolveAuthorization),
  requestAuthorization: () =>
    request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE).then(resolveAuthorization),
  watchPosition,
  openSystemSettings: () => Linking.openSettings(),
};
