import { AppState, DeviceEventEmitter, Linking } from 'react-native';

// The Jest preset's `addEventListener` mocks deliver nothing. Like iOS, these buffer nothing.
AppState.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(`AppState.${type}`, listener),
);
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(`Linking.${type}`, listener),
);

export function emitAppState(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('AppState.change', state);
}

export function emitUrl(url) {
  DeviceEventEmitter.emit('Linking.url', { url });
}

afterEach(() => {
  DeviceEventEmitter.removeAllListeners('AppState.change');
  DeviceEventEmitter.removeAllListeners('Linking.url');
});
