import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const DEFAULT_PORT = 5173;

// The `.web` extensions select the libraries' own browser files. The app has none.
const BASE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [
  ...BASE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...BASE_EXTENSIONS,
  '.json',
];

const define = { __DEV__: 'true', global: 'globalThis' };

const WORKLET_PACKAGES = [
  'react-native-reanimated',
  'react-native-worklets',
  'react-native-gesture-handler',
  'react-native-reorderable-list',
  '@gorhom/bottom-sheet',
];

/** Reanimated reads each worklet's closure, which only this Babel plugin records. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: [/\/src\/.*\.tsx?$/, new RegExp(`/(${WORKLET_PACKAGES.join('|')})/.*\\.js$`)],
        code: /worklet|reanimated|gesture-handler|useAnimated|useDerived/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          configFile: false,
          babelrc: false,
          retainLines: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return result?.code;
      },
    },
  };
}

/** Concurrent servers would otherwise overwrite each other's optimized dependencies. */
function createCachePerPortPlugin(): Plugin {
  return {
    name: 'cache-per-port',
    config: ({ server }) => ({ cacheDir: `../node_modules/.vite/${server?.port ?? DEFAULT_PORT}` }),
  };
}

export default defineConfig({
  root: import.meta.dirname,
  publicDir: false,
  define,
  plugins: [react(), createWorkletsPlugin(), createCachePerPortPlugin()],
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      transform: { define },
      plugins: [createWorkletsPlugin()],
    },
  },
  server: { port: DEFAULT_PORT, strictPort: true },
  preview: { strictPort: true },
  // Only the Playwright tests build the preview.
  build: { minify: false, emptyOutDir: true, chunkSizeWarningLimit: Infinity },
});
