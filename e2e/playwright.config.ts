import { defineConfig } from '@playwright/test';
import { baseConfig } from './support/baseConfig';

export default defineConfig(baseConfig, {
  testIgnore: 'screenshots/**',
  use: { viewport: { width: 393, height: 852 }, colorScheme: 'dark' },
});
