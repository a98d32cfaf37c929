import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, failing on any console error, console warning or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
