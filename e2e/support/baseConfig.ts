import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const viteOptions = '--config dev/vite.config.mts --outDir ../build/preview';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${BROWSER_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

/** Vite allows one preview server per project, so browser runs cannot overlap. */
export const baseConfig: PlaywrightTestConfig = {
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  // A bundle loads faster than unbundled modules. Development mode keeps React's warnings.
  webServer: {
    command: `npx vite build ${viteOptions} --logLevel error && npx vite preview ${viteOptions} --port ${port}`,
    env: { NODE_ENV: 'development' },
    cwd: PROJECT_DIRECTORY,
    port,
    timeout: 180_000,
  },
};
