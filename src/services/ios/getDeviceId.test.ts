import { cuehopModule } from '../../../dev/testing/ios/cuehopModuleMock';
import { getDeviceId } from './getDeviceId';

test('returns the vendor id', () => {
  cuehopModule.getVendorId.mockReturnValue('vendor-id');

  expect(getDeviceId()).toBe('vendor-id');
});

test('throws for a missing vendor id, which would otherwise count as another device', () => {
  cuehopModule.getVendorId.mockReturnValue('');

  expect(getDeviceId).toThrow('identifierForVendor is nil');
});
