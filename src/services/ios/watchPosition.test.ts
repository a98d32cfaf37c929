import { DeviceEventEmitter } from 'react-native';
import { geolocationModule } from '../../../dev/testing/ios/locationModuleMocks';
import { watchPosition } from './watchPosition';

const watches = [];

function startWatch() {
  const [onFix, onError] = [jest.fn(), jest.fn()];
  const watch = { onFix, onError, unsubscribe: watchPosition(onFix, onError) };
  watches.push(watch);
  return watch;
}

function emitPosition(accuracy = 12) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 51.5, longitude: -0.1, accuracy },
    timestamp: 1000,
  });
}

afterEach(() => {
  watches.splice(0).forEach(({ unsubscribe }) => unsubscribe());
});

test('never prompts', () => {
  startWatch();

  expect(geolocationModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true, authorizationLevel: 'whenInUse' }),
  );
});

test('requests every accurate update', () => {
  startWatch();

  expect(geolocationModule.startObserving).toHaveBeenCalledWith({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

test.each([12, -1])('reports a fix with accuracy %d', (accuracyM) => {
  const { onFix } = startWatch();

  emitPosition(accuracyM);

  expect(onFix.mock.calls).toEqual([[{ lat: 51.5, lon: -0.1, accuracyM, timestamp: 1000 }]]);
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
])('reports error code %d as %s', (code, expectedError) => {
  const { onError } = startWatch();

  DeviceEventEmitter.emit('geolocationError', { code, PERMISSION_DENIED: 1 });

  expect(onError.mock.calls).toEqual([[expectedError]]);
});

test('stops GPS only after the last subscriber leaves', () => {
  const [first, second] = [startWatch(), startWatch()];

  first.unsubscribe();
  expect(geolocationModule.stopObserving).not.toHaveBeenCalled();

  second.unsubscribe();
  expect(geolocationModule.stopObserving).toHaveBeenCalledTimes(1);
});

test('keeps overlapping watches independent', () => {
  const [first, second] = [startWatch(), startWatch()];
  first.unsubscribe();
  const third = startWatch();
  second.unsubscribe();

  emitPosition();

  expect([first, second, third].map(({ onFix }) => onFix.mock.calls.length)).toEqual([0, 0, 1]);
});

test('does not stop a later watch when an earlier one unsubscribes twice', () => {
  const first = startWatch();
  first.unsubscribe();
  const second = startWatch();

  first.unsubscribe();
  emitPosition();

  expect(second.onFix).toHaveBeenCalledTimes(1);
});
