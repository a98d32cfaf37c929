import { clickButton, getButton, openTab } from './support/controls';
import { dragBy, dragTo } from './support/gestures';
import { expectOpenedUrls, openPreview } from './support/preview';
import { expect, test } from './support/test';

async function addFirstCommand(page) {
  await openPreview(page, { dataset: 'empty' });
  await clickButton(page, 'Add your first command');
  await clickButton(page, 'Spotify');
  await clickButton(page, 'Save');
}

test('a fresh install opens its first pinned command', async ({ page }) => {
  await addFirstCommand(page);
  await clickButton(page, 'Spotify');
  await expectOpenedUrls(page, ['spotify://']);
});

test('a dragged command keeps its position after a reload', async ({ page }) => {
  await addFirstCommand(page);
  await openTab(page, 'Commands');
  await clickButton(page, 'New command');
  await clickButton(page, 'Slack');
  await clickButton(page, 'Save');

  const handles = page.getByTestId('drag-handle');
  await dragTo(handles.nth(0), handles.nth(1));
  await expect(page.getByRole('switch').first()).toHaveAccessibleName('Pin Slack to Home');
  await page.reload();

  await expect(getButton(page, /^(Slack|Spotify)$/)).toHaveText([/Slack/, /Spotify/]);
});

test('a handle drags its row without a hold', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Commands');
  await dragBy(page.getByTestId('drag-handle').first(), { y: 90 });
  await expect(page.getByRole('switch').first()).toHaveAccessibleName('Pin Mail to Home');
});
