import { registerNativeModule } from '../../../dev/testing/ios/nativeModules';

const storageModule = registerNativeModule('RNAsyncStorage', {
  getValues: jest.fn(),
  setValues: jest.fn(),
});
const { storage } = require('./storage');

test('writes all entries to the "cuehop" database in one native call', async () => {
  await storage.setMany({ commands: '[]', scenes: '[1]' });

  const expectedEntries = [
    { key: 'commands', value: '[]' },
    { key: 'scenes', value: '[1]' },
  ];
  expect(storageModule.setValues.mock.calls).toEqual([['cuehop', expectedEntries]]);
});

test('maps a key with no stored value to null', async () => {
  storageModule.getValues.mockResolvedValueOnce([
    { key: 'commands', value: '[]' },
    { key: 'places', value: null },
  ]);

  expect(await storage.getMany(['commands', 'places', 'scenes'])).toEqual({
    commands: '[]',
    places: null,
    scenes: null,
  });
});

test('rejects a failed read instead of returning nulls', async () => {
  storageModule.getValues.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(storage.getMany(['commands'])).rejects.toThrow('disk I/O error');
});
