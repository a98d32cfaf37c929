import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';

const VIEWPORTS = [
  { width: 375, height: 667 },
  { width: 393, height: 852 },
];

export default defineConfig(baseConfig, {
  use: { colorScheme: 'dark', deviceScaleFactor: 2 },
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport },
  })),
});
