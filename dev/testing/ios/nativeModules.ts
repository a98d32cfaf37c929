import { NativeModules } from 'react-native';

/**
 * Registers a mock of a native module, so that the library's real JavaScript runs on top of it.
 * Libraries look their module up when they load: import the mock before the subject.
 */
export function registerNativeModule(name, methods) {
  NativeModules[name] = { addListener() {}, removeListeners() {}, ...methods };
  return NativeModules[name];
}

/** The shape of a native promise rejection. */
export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}
