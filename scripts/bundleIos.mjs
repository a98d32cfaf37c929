// Builds the release bundle with the options of Xcode's bundling phase, then checks its contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findEagerModules, getPackageName, parseBundleModules } from './bundleModules.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build/ios');
const BUNDLE_PATH = join(OUTPUT_DIRECTORY, 'main.js');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = join(OUTPUT_DIRECTORY, 'main.jsbundle');
const ENTRY_PATH = 'index.ts';

const HERMESC_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc' };
const DEVELOPMENT_PATH_PATTERN = /^(dev|e2e|bench|ios)\/|\.test\.[jt]sx?$|\/(__tests__|fixtures)\//;
const REPORTED_PACKAGE_COUNT = 12;

/** A link launch needs none of these, and several make blocking native calls when they load. */
const DEFERRED_PACKAGES = [
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-documents/picker',
  'react-native-cloud-store',
  'react-native-fs',
  'react-native-maps',
  'react-native-quick-crypto',
  'react-native-share',
];

function runCommand(executable, args) {
  execFileSync(executable, args, { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    `--entry-file=${ENTRY_PATH}`,
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
}

function compileBytecode() {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`Unsupported process.platform "${process.platform}"`);
  const executable = join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', hermescPath);
  const args = ['-emit-binary', '-O', '-w', '-out', BYTECODE_PATH, BUNDLE_PATH];
  // The package's only Linux binary is for x86-64.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    runCommand('qemu-x86_64', [executable, ...args]);
  } else {
    runCommand(executable, args);
  }
}

function formatSize(sizeBytes) {
  return `${Math.round(sizeBytes / 1024).toLocaleString('en')} KiB`;
}

function printReport(modules, eagerModules) {
  const sizeByPackage = new Map();
  for (const { path, sizeBytes } of modules) {
    const packageName = getPackageName(path);
    sizeByPackage.set(packageName, (sizeByPackage.get(packageName) ?? 0) + sizeBytes);
  }
  const largestPackages = [...sizeByPackage]
    .sort(([, leftSize], [, rightSize]) => rightSize - leftSize)
    .slice(0, REPORTED_PACKAGE_COUNT);

  console.log(`Hermes bytecode: ${formatSize(statSync(BYTECODE_PATH).size)}`);
  console.log(
    `Modules: ${modules.length}, of which ${eagerModules.length} load with ${ENTRY_PATH}`,
  );
  console.log('Largest packages, as unminified JavaScript:');
  for (const [packageName, sizeBytes] of largestPackages) {
    console.log(`${formatSize(sizeBytes).padStart(12)}  ${packageName}`);
  }
}

function findViolations(modules, eagerModules) {
  const eagerPackageNames = new Set(eagerModules.map(({ path }) => getPackageName(path)));
  return [
    ...modules
      .filter(({ path }) => DEVELOPMENT_PATH_PATTERN.test(path))
      .map(({ path }) => `The bundle contains the development file ${path}`),
    ...DEFERRED_PACKAGES.filter((packageName) => eagerPackageNames.has(packageName)).map(
      (packageName) => `${packageName} loads with ${ENTRY_PATH} instead of at its first use`,
    ),
  ];
}

buildBundle();
compileBytecode();

const sourceMap = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
const modules = parseBundleModules(readFileSync(BUNDLE_PATH, 'utf8'), sourceMap, ROOT_DIRECTORY);
const eagerModules = findEagerModules(modules, ENTRY_PATH);
printReport(modules, eagerModules);

for (const violation of findViolations(modules, eagerModules)) {
  console.error(violation);
  process.exitCode = 1;
}
