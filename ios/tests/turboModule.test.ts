import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import {
  readProjectFile,
  ROOT_DIRECTORY,
  runReactNativeScript,
} from '../../dev/testing/ios/projectFiles';

const implementation = readProjectFile('ios/Cuehop/CuehopModule.mm');
const outputDirectory = mkdtempSync(join(tmpdir(), 'cuehop-codegen-'));

function readGeneratedFile(fileName) {
  const paths = readdirSync(outputDirectory, { recursive: true });
  const path = paths.find((candidate) => basename(candidate) === fileName);
  return readFileSync(join(outputDirectory, path), 'utf8');
}

/** Returns each instance method's return type, selector and parameters, without white space. */
function extractSignatures(source) {
  return source.match(/^- \([^;{]+/gm).map((signature) => signature.replace(/\s/g, ''));
}

beforeAll(() => {
  const args = ['--path', ROOT_DIRECTORY, '--targetPlatform', 'ios'];
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    ...args,
    '--outputPath',
    outputDirectory,
  ]);
});

afterAll(() => {
  rmSync(outputDirectory, { recursive: true });
});

test('implements every method of the generated protocol with the same signature', () => {
  const [protocol] = readGeneratedFile('CuehopSpec.h').match(/@protocol NativeCuehopSpec.+?@end/s);

  expect(extractSignatures(implementation)).toEqual(
    expect.arrayContaining(extractSignatures(protocol)),
  );
});

test('emits every event that codegen declares', () => {
  const eventPattern = /\bemitOn\w+/g;

  expect(implementation.match(eventPattern)).toEqual(
    readGeneratedFile('CuehopSpec.h').match(eventPattern),
  );
});

test('is registered under the name that JavaScript requests', () => {
  const [, className] = implementation.match(/^@implementation (\w+)/m);
  const [, moduleName] = readProjectFile('src/services/ios/NativeCuehop.ts').match(
    /getEnforcing<Spec>\('(\w+)'\)/,
  );

  expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(`@"${moduleName}": @"${className}"`);
  expect(implementation).toContain(`return @"${moduleName}";`);
});
