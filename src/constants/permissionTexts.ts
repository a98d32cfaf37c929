import type { LocationPermission } from '../services/locationProvider';

export type MissingPermission = Exclude<LocationPermission, 'granted'>;

export const PERMISSION_TEXTS: Record<MissingPermission, { title: string; message: string }> = {
  undetermined: { title: 'Show where you are', message: 'Only while the app is open' },
  denied: { title: 'Location not allowed', message: 'Allow it to match places' },
  servicesOff: { title: 'Location Services off', message: 'Turn on in Privacy & Security' },
};
