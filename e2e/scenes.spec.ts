import { clickButton, fillField, getButton, openTab } from './support/controls';
import { longPress, swipeLeft } from './support/gestures';
import { answerAlert, expectOpenedUrls, openPreview } from './support/preview';
import { expect, test } from './support/test';

test('a scene built from a fresh install routes Go to its app', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await openTab(page, 'Scenes');
  await clickButton(page, 'New scene');
  await fillField(page, 'Name', 'Commute');

  await clickButton(page, /^Opens/);
  await clickButton(page, /^New command/);
  await clickButton(page, 'Citymapper');
  await clickButton(page, 'Save');

  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('switch', { name: 'Any time' }).click();
  await page.getByLabel('Start', { exact: true }).fill('08:00');
  await page.getByLabel('End', { exact: true }).fill('09:30');

  await clickButton(page, /^Anywhere/);
  await longPress(page.getByLabel('Map for picking a place'));
  await fillField(page, 'Place name', 'Home');
  await clickButton(page, 'Save');
  await expect(page.getByText('Within 200 m')).toBeVisible();
  await clickButton(page, 'Save');
  await expect(getButton(page, /^Commute/)).toHaveText(/Mon–Fri · 08:00–09:30.*Home.*Citymapper/);

  await openTab(page, 'Home');
  await clickButton(page, 'Go');
  await expectOpenedUrls(page, ['citymapper://']);
});

test('a swipe and a confirmation delete a scene', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Scenes');
  const row = getButton(page, /^Heading home/);
  await swipeLeft(row, 150);
  await page.getByText('Delete', { exact: true }).first().click();
  await answerAlert(page, 'Delete');
  await expect(row).toHaveCount(0);
});

test('swiping a row closes the one that was open', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Scenes');
  const firstRow = getButton(page, /^Heading home/);
  const closedBox = await firstRow.boundingBox();
  await swipeLeft(firstRow, 150);
  await swipeLeft(getButton(page, /^Workout/), 150);
  await expect.poll(async () => (await firstRow.boundingBox()).x).toBeCloseTo(closedBox.x, 0);
});

test('tapping the selected tab scrolls its list to the top', async ({ page }) => {
  await openPreview(page, { dataset: 'large' });
  await openTab(page, 'Scenes');
  const todayCard = getButton(page, /See week/);
  await todayCard.hover();
  await page.mouse.wheel(0, 700);
  await expect(todayCard).not.toBeInViewport();
  await openTab(page, 'Scenes');
  await expect(todayCard).toBeInViewport();
});
