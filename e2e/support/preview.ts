import { expect, type Locator, type Page } from '@playwright/test';
import type { LaunchParameters, PreviewOptions } from '../../dev/preview/options';
import { STORAGE_ITEM_KEY } from '../../dev/standIns/browserStorage';
import type { Configuration } from '../../src/domain/model/types';
import { serializeConfiguration } from '../../src/store/persistence/documents';

export interface PreviewParameters extends Partial<PreviewOptions>, LaunchParameters {
  /** Stored before the first launch, in place of a `dataset`. */
  configuration?: Configuration;
}

export async function openPreview(page: Page, parameters: PreviewParameters = {}): Promise<void> {
  const { configuration, ...queryParameters } = parameters;
  if (configuration !== undefined) {
    await page.addInitScript(
      ([key, text]) => localStorage.setItem(key, localStorage.getItem(key) ?? text),
      [STORAGE_ITEM_KEY, JSON.stringify(serializeConfiguration(configuration))],
    );
  }
  await page.goto(`/?${new URLSearchParams(queryParameters as Record<string, string>)}`);
  await expect(page.getByTestId('app')).toBeVisible();
  // Text that is measured in a fallback font moves when the real font arrives.
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
}

/** Changes the simulated device while the app runs, as the control panel does. */
export async function setPreviewOptions(page: Page, changes: Partial<PreviewOptions>) {
  await page.evaluate((options) => window.preview.setOptions(options), changes);
}

export async function sendLink(page: Page, url: string): Promise<void> {
  await page.evaluate((link) => window.preview.services.linkSource.emit(link), url);
}

/** Oldest first. */
function getOpenedUrls(page: Page): Promise<string[]> {
  return page.evaluate(() => window.preview.services.urlOpener.openedUrls);
}

export async function expectOpenedUrls(page: Page, expectedUrls: string[]): Promise<void> {
  await expect.poll(() => getOpenedUrls(page)).toEqual(expectedUrls);
}

export async function answerAlert(page: Page, buttonName: string): Promise<void> {
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: buttonName, exact: true })
    .click();
}

/** Clicks `trigger` and picks `file`, a path or bytes, in the file chooser that it opens. */
export async function uploadFile(
  trigger: Locator,
  file: string | { name: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(
    typeof file === 'string' ? file : { ...file, mimeType: 'application/json' },
  );
}

/** Clicks `trigger` and waits for the download that it starts. */
export async function downloadFile(trigger: Locator): Promise<{ name: string; path: string }> {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}
