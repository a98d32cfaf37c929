import { registerNativeModule } from './nativeModules';

const pendingLinkListeners = new Set();
let pendingLink = null;

/** Mirrors ios/Cuehop/CuehopModule.mm. */
export const cuehopModule = registerNativeModule('NativeCuehop', {
  getUtcOffsetMinutes: jest.fn(),
  getVendorId: jest.fn(),
  isLocationServicesEnabled: jest.fn(),
  searchPlacemarks: jest.fn(),
  reverseGeocode: jest.fn(),
  getUploadErrorCode: jest.fn(),

  consumePendingLink() {
    const url = pendingLink;
    pendingLink = null;
    return url;
  },

  onPendingLink(listener) {
    pendingLinkListeners.add(listener);
    return { remove: () => pendingLinkListeners.delete(listener) };
  },
});

/** Mirrors `PendingLink.storeRouteLink`, which the App Intent and the quick action call. */
export function storeRouteLink() {
  pendingLink = 'cuehop://route';
  pendingLinkListeners.forEach((listener) => listener());
}

beforeEach(() => {
  pendingLink = null;
  pendingLinkListeners.clear();
});
