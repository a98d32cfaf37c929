import type { GeolocationError, GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationFix } from '../../domain/model/types';
import type { PositionError } from '../locationProvider';
import type { Unsubscribe } from '../unsubscribe';
import { Geolocation } from './deferred/geolocation';

interface Subscriber {
  onFix: (fix: LocationFix) => void;
  onError: (error: PositionError) => void;
}

// All subscribers share one watch. The library derives a watch id from the number of active
// watches, so overlapping watches can receive the same id and stop each other.
const subscribers = new Set<Subscriber>();
let watchId: number | null = null;

function publishPosition({ coords, timestamp }: GeolocationResponse) {
  const fix = {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp,
  };
  [...subscribers].forEach(({ onFix }) => onFix(fix));
}

function publishError({ code, PERMISSION_DENIED }: GeolocationError) {
  const error = code === PERMISSION_DENIED ? 'denied' : 'unavailable';
  [...subscribers].forEach(({ onError }) => onError(error));
}

function startWatch(): number {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return Geolocation.watchPosition(publishPosition, publishError, {
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
}

export function watchPosition(
  onFix: Subscriber['onFix'],
  onError: Subscriber['onError'],
): Unsubscribe {
  const subscriber = { onFix, onError };
  subscribers.add(subscriber);
  watchId ??= startWatch();

  return () => {
    subscribers.delete(subscriber);
    if (subscribers.size === 0 && watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  };
}
