import { cuehopModule } from '../../../dev/testing/ios/cuehopModuleMock';
import { registerNativeModule } from '../../../dev/testing/ios/nativeModules';

const localizeModule = registerNativeModule('RNLocalize', { uses24HourClock: jest.fn() });
const { clock } = require('./clock');

test('reads the UTC offset of an instant natively at every call', () => {
  cuehopModule.getUtcOffsetMinutes.mockReturnValueOnce(0).mockReturnValueOnce(480);

  const offsets = [clock.getUtcOffsetMinutes(1000), clock.getUtcOffsetMinutes(1000)];

  expect(offsets).toEqual([0, 480]);
  expect(cuehopModule.getUtcOffsetMinutes).toHaveBeenLastCalledWith(1000);
});

test('follows a change of the 24-hour setting', () => {
  localizeModule.uses24HourClock.mockReturnValueOnce(true).mockReturnValueOnce(false);

  expect([clock.uses24HourClock(), clock.uses24HourClock()]).toEqual([true, false]);
});
