import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readProjectFile, ROOT_DIRECTORY } from '../../dev/testing/ios/projectFiles';
import { name as appName } from '../../app.json';
import { APP_VERSION } from '../../src/constants/app';

const projectText = readProjectFile('ios/Cuehop.xcodeproj/project.pbxproj');
const { objects } = parse(projectText);
const [targetId, target] = Object.entries(objects).find(([, { isa }]) => isa === 'PBXNativeTarget');
const configurations = objects[target.buildConfigurationList].buildConfigurations.map(
  (id) => objects[id],
);

function getPhaseFileNames(phaseType) {
  const phase = target.buildPhases.map((id) => objects[id]).find(({ isa }) => isa === phaseType);
  return phase.files.map((id) => basename(objects[objects[id].fileRef].path)).sort();
}

function listFileNames(directory, pattern) {
  return readdirSync(join(ROOT_DIRECTORY, directory)).filter((name) => pattern.test(name));
}

test('compiles every source file', () => {
  expect(getPhaseFileNames('PBXSourcesBuildPhase')).toEqual(
    listFileNames('ios/Cuehop', /\.(swift|mm?)$/).sort(),
  );
});

test('bundles every font, the font licence, the asset catalog and the privacy manifest', () => {
  expect(getPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
    [
      ...listFileNames('assets/fonts', /\.(ttf|txt)$/),
      'Images.xcassets',
      'PrivacyInfo.xcprivacy',
    ].sort(),
  );
});

test('links the frameworks of the TurboModule, since Objective-C++ does not autolink', () => {
  expect(getPhaseFileNames('PBXFrameworksBuildPhase')).toEqual(
    expect.arrayContaining(['CoreLocation.framework', 'MapKit.framework']),
  );
});

test('references only files that exist, apart from those of CocoaPods', () => {
  const missingPaths = Object.values(objects)
    .filter(({ isa, sourceTree }) => isa === 'PBXFileReference' && sourceTree === '<group>')
    .map(({ path }) => path)
    .filter((path) => !path.startsWith('Target Support Files/'))
    .filter((path) => !existsSync(join(ROOT_DIRECTORY, 'ios', path)));

  expect(missingPaths).toEqual([]);
});

test('defines every object id that it uses', () => {
  expect(projectText.match(/\b[\dA-F]{24}\b/g).filter((id) => !(id in objects))).toEqual([]);
});

test('builds the app target in the shared scheme', () => {
  const scheme = readProjectFile('ios/Cuehop.xcodeproj/xcshareddata/xcschemes/Cuehop.xcscheme');

  expect(new Set(scheme.match(/\b[\dA-F]{24}\b/g))).toEqual(new Set([targetId]));
});

test('starts the component that index.ts registers', () => {
  expect(readProjectFile('ios/Cuehop/AppDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

test('bundles index.ts in a release build', () => {
  expect(readProjectFile('ios/.xcode.env')).toMatch(/^export ENTRY_FILE=index\.ts$/m);
});

describe.each(configurations)('the $name configuration', ({ buildSettings }) => {
  test('has the version that the app shows', () => {
    expect(buildSettings.MARKETING_VERSION).toBe(APP_VERSION);
  });

  test('targets iPhone only', () => {
    expect(String(buildSettings.TARGETED_DEVICE_FAMILY)).toBe('1');
  });

  test("has the Podfile's deployment target", () => {
    const [, podTarget] = readProjectFile('ios/Podfile').match(/^deployment_target = '(.+)'$/m);

    expect(Number(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(Number(podTarget));
  });

  test('uses Info.plist and the entitlements', () => {
    expect(buildSettings).toMatchObject({
      INFOPLIST_FILE: 'Cuehop/Info.plist',
      CODE_SIGN_ENTITLEMENTS: 'Cuehop/Cuehop.entitlements',
    });
  });
});
