import { posix } from 'node:path';
import { cuehopModule } from './cuehopModuleMock';
import { createNativeError, registerNativeModule } from './nativeModules';

const CONTAINER_PATH = '/private/var/mobile/Library/Mobile Documents/iCloud~com~cuehop~app';
const DIRECTORY_PATH = `${CONTAINER_PATH}/Documents`;

function createInitialState() {
  return {
    isSignedIn: true,
    hasContainer: true,
    /** Before iOS 17, a file that is not downloaded exists only as `.name.icloud`. */
    usesPlaceholders: false,
    /** File name to `{ text, isDownloaded, isUploaded, uploadErrorCode, downloadError }`. */
    files: new Map(),
  };
}

export const cloudState = createInitialState();

function getLocalPath(fileName) {
  const isPlaceholder = cloudState.usesPlaceholders && !cloudState.files.get(fileName).isDownloaded;
  return `${DIRECTORY_PATH}/${isPlaceholder ? `.${fileName}.icloud` : fileName}`;
}

function findFileName(path) {
  return [...cloudState.files.keys()].find((fileName) => getLocalPath(fileName) === path);
}

function getFile(path, errorCode) {
  const file = cloudState.files.get(findFileName(path));
  if (!file) throw createNativeError(errorCode);
  return file;
}

function pathExists(path) {
  return path === DIRECTORY_PATH ? cloudState.files.size > 0 : findFileName(path) !== undefined;
}

function requireAccount(method) {
  return jest.fn(async (...args) => {
    if (!cloudState.isSignedIn) throw createNativeError('ERR_ICLOUD_DOWN');
    return method(...args);
  });
}

/** Mirrors CloudStore.swift of react-native-cloud-store. */
export const cloudStoreModule = registerNativeModule('CloudStoreModule', {
  getConstants: () => ({ defaultICloudContainerPath: '' }),

  getICloudURL: requireAccount(() => {
    if (!cloudState.hasContainer) throw createNativeError('ERR_ICLOUD_PATH');
    return CONTAINER_PATH;
  }),

  exist: requireAccount(pathExists),

  readDir: requireAccount((path) => {
    if (!pathExists(path)) throw createNativeError('ERR_DIR_NOT_EXIST');
    return [...cloudState.files.keys()].map(getLocalPath);
  }),

  stat: requireAccount((path) => {
    const file = getFile(path, 'ERR_NOT_EXIST');
    const status = file.isDownloaded ? 'Current' : 'NotDownloaded';
    return {
      downloadStatus: `NSURLUbiquitousItemDownloadingStatus${status}`,
      downloadError: file.downloadError,
      isUploaded: file.isUploaded,
      uploadError: file.uploadErrorCode ? 'A localized description' : undefined,
    };
  }),

  readFile: requireAccount((path) => {
    const file = getFile(path, 'ERR_FILE_NOT_EXIST');
    if (!file.isDownloaded) throw createNativeError('ERR_READ_FILE');
    return file.text;
  }),

  writeFile: requireAccount((path, text, { override }) => {
    if (pathExists(path) && !override) throw createNativeError('ERR_FILE_EXIST');
    cloudState.files.set(posix.basename(path), { text, isDownloaded: true, isUploaded: false });
  }),

  unlink: requireAccount((path) => {
    cloudState.files.delete(findFileName(path));
  }),

  startDownloadingUbiquitousItem: requireAccount((path) => {
    const file = cloudState.files.get(posix.basename(path));
    if (!file) throw createNativeError('ERR_DOWNLOAD_UB_ITEM');
    file.isDownloadRequested = true;
  }),
});

cuehopModule.getUploadErrorCode.mockImplementation(
  async (path) => getFile(path, 'ERR_STAT').uploadErrorCode ?? 0,
);

export function addRemoteFile(fileName, text) {
  cloudState.files.set(fileName, { text, isDownloaded: false, isUploaded: true });
}

export function updateFiles(predicate, changes) {
  [...cloudState.files.values()].filter(predicate).forEach((file) => Object.assign(file, changes));
}

beforeEach(() => {
  Object.assign(cloudState, createInitialState());
});
