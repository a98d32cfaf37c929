import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  readProjectFile,
  ROOT_DIRECTORY,
  runReactNativeScript,
} from '../../dev/testing/ios/projectFiles';
import { dependencies } from '../../package.json';

const config = JSON.parse(runReactNativeScript('cli.js', ['config', '--platform', 'ios']));

function hasPodspec(packageName) {
  const fileNames = readdirSync(join(ROOT_DIRECTORY, 'node_modules', packageName));
  return fileNames.some((fileName) => fileName.endsWith('.podspec'));
}

const nativePackageNames = Object.keys(dependencies).filter(
  (packageName) => packageName !== 'react-native' && hasPodspec(packageName),
);

test('finds the Xcode project', () => {
  expect(config.project.ios.xcodeProject.name).toMatch(/^Cuehop\.xc/);
});

test.each(nativePackageNames)('links %s', (packageName) => {
  expect(existsSync(config.dependencies[packageName].platforms.ios.podspecPath)).toBe(true);
});

test('compiles the permission handlers that the location provider calls', () => {
  expect(readProjectFile('ios/Podfile')).toContain(
    "setup_permissions(['LocationAccuracy', 'LocationWhenInUse'])",
  );
});
