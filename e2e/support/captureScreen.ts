import path from 'node:path';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from './baseConfig';
import { openPreview, type PreviewParameters } from './preview';
import { test } from './test';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** `timeoutMs` bounds the wait for an endless animation, such as a loading pulse. */
const STABILITY_LIMITS = { frameCount: 8, timeoutMs: 1200 };

/** Resolves once the DOM, which Reanimated writes to, is unchanged for `frameCount` frames. */
async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async ({ frameCount, timeoutMs }) => {
    const deadlineMs = performance.now() + timeoutMs;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      stableFrameCount = 0;
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stableFrameCount < frameCount && performance.now() < deadlineMs) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, STABILITY_LIMITS);
}

/** Declares a test that writes screenshots/<name>.<theme>.<width>x<height>.png in both themes. */
export function captureScreen(
  name: string,
  parameters: PreviewParameters,
  runSteps?: (page: Page) => Promise<unknown>,
): void {
  test(name, async ({ page }, { project }) => {
    await openPreview(page, parameters);
    await runSteps?.(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableDom(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${project.name}.png`),
        animations: 'disabled',
      });
    }
  });
}
