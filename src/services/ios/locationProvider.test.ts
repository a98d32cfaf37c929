import { cuehopModule } from '../../../dev/testing/ios/cuehopModuleMock';
import { permissionState } from '../../../dev/testing/ios/locationModuleMocks';
import { locationProvider } from './locationProvider';

beforeEach(() => {
  cuehopModule.isLocationServicesEnabled.mockResolvedValue(true);
});

describe('getAuthorization', () => {
  test.each([
    ['denied', 'undetermined'],
    ['granted', 'granted'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])("reads the library's %s as %s", async (status, permission) => {
    permissionState.status = status;

    expect(await locationProvider.getAuthorization()).toEqual({ permission, isPrecise: true });
  });

  test('reports Precise Location off', async () => {
    Object.assign(permissionState, { status: 'granted', accuracy: 'reduced' });

    expect(await locationProvider.getAuthorization()).toEqual({
      permission: 'granted',
      isPrecise: false,
    });
  });

  test('reports Location Services off', async () => {
    permissionState.status = 'blocked';
    cuehopModule.isLocationServicesEnabled.mockResolvedValue(false);

    expect(await locationProvider.getAuthorization()).toMatchObject({ permission: 'servicesOff' });
  });

  test('skips the blocking Location Services check when permission is granted', async () => {
    permissionState.status = 'granted';

    await locationProvider.getAuthorization();

    expect(cuehopModule.isLocationServicesEnabled).not.toHaveBeenCalled();
  });
});

describe('requestAuthorization', () => {
  test.each([
    ['granted', 'granted'],
    ['blocked', 'denied'],
  ])('resolves the answer %s as %s', async (promptAnswer, permission) => {
    permissionState.promptAnswer = promptAnswer;

    expect(await locationProvider.requestAuthorization()).toMatchObject({ permission });
  });
});
