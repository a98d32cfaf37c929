import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';

export const ROOT_DIRECTORY = resolve(__dirname, '../../..');

/** `path` is relative to the repository root. */
export function readProjectFile(path) {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

export function readPlist(fileName) {
  return plist.parse(readProjectFile(`ios/Cuehop/${fileName}`));
}

/** Runs a script of the react-native package in the repository root and returns its output. */
export function runReactNativeScript(scriptPath, args) {
  const absolutePath = join(ROOT_DIRECTORY, 'node_modules/react-native', scriptPath);
  return execFileSync(process.execPath, [absolutePath, ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}
