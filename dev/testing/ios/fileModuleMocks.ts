import { createNativeError, registerNativeModule } from './nativeModules';

const TEMPORARY_DIRECTORY = '/private/var/mobile/Containers/Data/Application/1A2B/tmp/';

/** Path to bytes. A path is matched literally, as NSFileManager does. */
export const files = new Map();

function getBytes(path) {
  if (!files.has(path)) throw createNativeError('ENOENT');
  return files.get(path);
}

/** Mirrors RNFSManager.m of react-native-fs. */
export const fsModule = registerNativeModule('RNFSManager', {
  RNFSTemporaryDirectoryPath: TEMPORARY_DIRECTORY,
  readFile: jest.fn(async (path) => getBytes(path).toString('base64')),
  stat: async (path) => ({ size: getBytes(path).length }),
  async writeFile(path, base64) {
    files.set(path, Buffer.from(base64, 'base64'));
  },
  async unlink(path) {
    getBytes(path);
    files.delete(path);
  },
});

export const shareModule = registerNativeModule('RNShare', {
  getConstants: () => ({}),
  open: jest.fn(),
});

export const pickerModule = registerNativeModule('RNDocumentPicker', { pick: jest.fn() });

/** Makes the next `pick` return a temporary copy under a percent-encoded URI. */
export function stubPickedFile(name, bytes, overrides = {}) {
  const directory = `${TEMPORARY_DIRECTORY}com.cuehop.app-Inbox/`;
  files.set(directory + name, bytes);
  const uri = `file://${directory}${encodeURIComponent(name)}`;
  pickerModule.pick.mockResolvedValueOnce([{ uri, name, size: bytes.length, ...overrides }]);
}

beforeEach(() => {
  files.clear();
  jest.clearAllMocks();
});
