import { NativeCuehop } from './NativeCuehop';

export function getDeviceId(): string {
  const vendorId = NativeCuehop.getVendorId();
  if (vendorId === '') {
    throw new Error(
      'identifierForVendor is nil: the device has not been unlocked since its restart',
    );
  }
  return vendorId;
}
