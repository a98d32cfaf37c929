import { createNativeError, registerNativeModule } from './nativeModules';

export const permissionState = { status: 'denied', accuracy: 'full', promptAnswer: 'granted' };

/** Mirrors RNPermissions.mm, where `denied` means not yet asked and `blocked` means refused. */
registerNativeModule('RNPermissions', {
  check: async () => permissionState.status,
  async request() {
    if (permissionState.status === 'denied') permissionState.status = permissionState.promptAnswer;
    return permissionState.status;
  },
  async checkLocationAccuracy() {
    if (permissionState.status !== 'granted') {
      throw createNativeError('cannot_check_location_accuracy');
    }
    return permissionState.accuracy;
  },
});

/** Mirrors RNCGeolocation.mm. */
export const geolocationModule = registerNativeModule('RNCGeolocation', {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
});

beforeEach(() => {
  Object.assign(permissionState, { status: 'denied', accuracy: 'full', promptAnswer: 'granted' });
  jest.clearAllMocks();
});
