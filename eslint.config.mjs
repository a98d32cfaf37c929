import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Directories of src/, outermost first. A layer imports only from its own or a later entry. */
const LAYERS = [['navigation'], ['screens'], ['components', 'hooks'], ['store'], ['services']];

const NATIVE_ONLY_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-documents/*',
  'react-native-cloud-store',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-quick-crypto',
  'react-native-share',
];

const devPattern = { regex: '(^|/)dev/', message: 'The app must build without dev/.' };
const portablePatterns = [
  devPattern,
  { regex: '^\\..*/ios/', message: 'Only index.ts imports src/services/ios/.' },
  { group: NATIVE_ONLY_PACKAGES, message: 'Only src/services/ios/ imports native-only packages.' },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function createLayerPattern(directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: 'Imports point one way: navigation, screens, components, store, services, domain.',
  };
}

export default defineConfig(
  globalIgnores(['build/', 'coverage/', 'ios/Pods/', 'playwright-report/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  { files: ['**/*.js', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/testing/**'],
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map((name) => ({
          name,
          message: `React Native's ${name} is not standard. Use src/domain/links/.`,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Platform', message: 'src/ has one platform: iOS.' },
      ],
    },
  },
  restrictImports(['src/**'], portablePatterns),
  LAYERS.slice(1).map((directories, index) =>
    restrictImports(
      directories.map((directory) => `src/${directory}/**`),
      [...portablePatterns, createLayerPattern(LAYERS.slice(0, index + 1).flat())],
    ),
  ),
  restrictImports(
    ['src/domain/**'],
    [
      ...portablePatterns,
      createLayerPattern(LAYERS.flat()),
      { group: ['react', 'react-*'], message: 'src/domain/ holds no React and no I/O.' },
    ],
  ),
  restrictImports(
    ['index.ts', 'src/services/ios/**'],
    [devPattern, createLayerPattern(LAYERS.slice(0, -1).flat())],
  ),
);
