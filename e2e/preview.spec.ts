import type { Page } from '@playwright/test';
import { answerAlert, openPreview } from './support/preview';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1366, height: 920 } });

function getPanel(page: Page) {
  return page.getByRole('complementary', { name: 'Preview controls' });
}

function getLogEntries(page: Page) {
  return page.getByRole('log', { name: 'Opened URLs' }).getByRole('listitem');
}

async function clickPanelButton(page: Page, name: string) {
  await getPanel(page).getByRole('button', { name, exact: true }).click();
}

function getStoredCommands(page: Page) {
  return page.evaluate(() => window.preview.services.storage.entries.commands);
}

test('a link opens the morning commute on the first visit', async ({ page }) => {
  await openPreview(page);

  await clickPanelButton(page, 'Send link');

  await expect(getLogEntries(page)).toHaveText(['citymapper://']);
  await expect(page.getByTestId('opened-url-banner')).toHaveAttribute('data-url', 'citymapper://');
});

test('the local time field sets the clock', async ({ page }) => {
  await openPreview(page);

  await getPanel(page).getByLabel('Local time').fill('2027-01-12T10:00');
  await clickPanelButton(page, 'Send link');

  await expect(getLogEntries(page)).toHaveText(['slack://open']);
});

test('a position preset moves the device', async ({ page }) => {
  await openPreview(page, { currentTime: '2027-01-13T18:30:00+00:00' });

  await clickPanelButton(page, 'Gym');
  await clickPanelButton(page, 'Send link');

  await expect(getLogEntries(page)).toHaveText(['spotify://']);
});

test('a denied permission skips the scenes with a place', async ({ page }) => {
  await openPreview(page);

  await getPanel(page).getByLabel('Permission').selectOption('denied');
  await clickPanelButton(page, 'Launch with link');

  await expect(getLogEntries(page)).toHaveText(['mailto:']);
});

test('the answer to the permission prompt shows in the panel', async ({ page }) => {
  await openPreview(page, { locationPermission: 'undetermined', initialUrl: 'cuehop://route' });

  await answerAlert(page, 'Allow While Using App');

  await expect(getPanel(page).getByLabel('Permission')).toHaveValue('granted');
});

test('an app that is removed in the panel is not installed', async ({ page }) => {
  await openPreview(page);

  await getPanel(page).getByText('Installed apps').click();
  await clickPanelButton(page, 'citymapper');
  await clickPanelButton(page, 'Send link');

  await expect(page.getByText('Target app not installed').last()).toBeVisible();
});

test('a dataset button replaces the stored data', async ({ page }) => {
  await openPreview(page);

  await Promise.all([page.waitForEvent('load'), clickPanelButton(page, 'Empty')]);

  expect(await getStoredCommands(page)).toBeUndefined();
});

test('a reload keeps the data that was written after the dataset', async ({ page }) => {
  await openPreview(page, { dataset: 'commuter' });
  await page.evaluate(() => window.preview.services.storage.setMany({ commands: '[]' }));

  await page.reload();

  expect(await getStoredCommands(page)).toBe('[]');
});

test('a reload keeps the options and drops the launch link', async ({ page }) => {
  await openPreview(page, { networkState: 'offline', initialUrl: 'cuehop://route' });

  await page.reload();

  await expect(page).toHaveURL('/?networkState=offline');
});

test('a narrow window shows the app alone', async ({ page }) => {
  const viewport = { width: 375, height: 667 };
  await page.setViewportSize(viewport);

  await openPreview(page);

  await expect(getPanel(page)).toBeHidden();
  expect(await page.getByTestId('app').boundingBox()).toEqual({ x: 0, y: 0, ...viewport });
});
