import { clickButton, getButton } from './support/controls';
import { dragBy, longPress } from './support/gestures';
import { expectOpenedUrls, openPreview } from './support/preview';
import { expect, test } from './support/test';

for (const [currentTime, expectedUrl] of [
  ['2027-01-12T08:42:00+00:00', 'citymapper://'],
  ['2027-01-12T10:00:00+00:00', 'slack://open'],
  ['2027-01-16T12:00:00+00:00', 'mailto:'],
]) {
  test(`Go at ${currentTime} opens ${expectedUrl}`, async ({ page }) => {
    await openPreview(page, { currentTime });
    await clickButton(page, 'Go');
    await expectOpenedUrls(page, [expectedUrl]);
  });
}

test('a long-press on a tile opens its sheet and not its app', async ({ page }) => {
  await openPreview(page);
  await longPress(getButton(page, 'Slack'));
  await clickButton(page, 'Unpin');
  await expectOpenedUrls(page, []);
});

test('dragging a sheet down returns to Home', async ({ page }) => {
  await openPreview(page);
  await longPress(getButton(page, 'Slack'));
  await dragBy(page.getByRole('heading', { name: 'Slack' }), { y: 240 });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the location card keeps its height while it loads', async ({ page }) => {
  await openPreview(page, { fixDelayMs: 3000, geocoderDelayMs: 1500 });
  const heights = new Set();
  for (const text of ['Finding where you are…', 'Finding address…', '14 Alder Square']) {
    await page.getByText(text).waitFor();
    heights.add((await page.getByTestId('location-card').boundingBox()).height);
  }
  expect(heights.size).toBe(1);
});
