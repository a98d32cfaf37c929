import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { buildCommand, buildConfiguration, buildPlace, buildScene } from '../dev/testing/builders';
import { PROJECT_DIRECTORY } from './support/baseConfig';
import {
  answerAlert,
  downloadFile,
  expectOpenedUrls,
  openPreview,
  uploadFile,
} from './support/preview';
import { expect, test } from './support/test';

const FIXTURE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/domain/backup/fixtures');

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getRow(page: Page, title: string) {
  return page.getByTestId('app').getByRole('button', { name: new RegExp(`^${title}`) });
}

function openSettings(page: Page) {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

async function exportConfiguration(page: Page) {
  await openSettings(page);
  const file = await downloadFile(getRow(page, 'Export file'));
  const { commands, places, scenes, settings } = JSON.parse(readFileSync(file.path, 'utf8'));
  return { file, configuration: { commands, places, scenes, settings } };
}

test('an exported file restores every record and the routing on a fresh install', async ({
  page,
}) => {
  const commands = ['mailto:', 'slack://open', 'spotify://'].map((url) => buildCommand({ url }));
  const places = [buildPlace({ name: '家' }), buildPlace({ name: 'Office', lat: 51.52 })];
  const scenes = [
    buildScene({ commandId: commands[1].id, placeId: places[0].id }),
    buildScene({ commandId: commands[2].id, placeId: places[1].id, priority: 90 }),
  ];
  const settings = { defaultCommandId: commands[0].id };
  const configuration = buildConfiguration({ commands, places, scenes, settings });
  await openPreview(page, { configuration });
  const { file } = await exportConfiguration(page);
  expect(file.name).toBe('cuehop-backup-2027-01-12.json');

  await openPreview(page, { dataset: 'empty' });
  await getButton(page, 'Restore from iCloud or a file').click();
  await uploadFile(getRow(page, 'From a file'), file.path);
  await getButton(page, 'Replace').click();

  expect((await exportConfiguration(page)).configuration).toEqual(configuration);
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Go').click();
  await expectOpenedUrls(page, ['slack://open']);
});

test('an import can be undone after a reload', async ({ page }) => {
  await openPreview(page);
  const { configuration: expectedConfiguration } = await exportConfiguration(page);
  await uploadFile(
    getRow(page, 'Import file'),
    path.join(FIXTURE_DIRECTORY, 'accept-bom-crlf.json'),
  );
  await page.getByRole('radio', { name: 'Replace' }).click();
  await getButton(page, 'Replace').click();
  await expect(getRow(page, 'Undo last import')).toBeVisible();

  await page.reload();
  await openSettings(page);
  await getRow(page, 'Undo last import').click();
  await getButton(page, 'Restore this setup').click();

  expect((await exportConfiguration(page)).configuration).toEqual(expectedConfiguration);
});

test('a UTF-16 file is refused with its cause', async ({ page }) => {
  const text = readFileSync(path.join(FIXTURE_DIRECTORY, 'accept-reference.json'), 'utf8');
  await openPreview(page);
  await openSettings(page);

  await uploadFile(getRow(page, 'Import file'), {
    name: 'backup.json',
    buffer: Buffer.from(`\ufeff${text}`, 'utf16le'),
  });

  await expect(page.getByRole('alertdialog')).toContainText('UTF-16');
  await answerAlert(page, 'OK');
});

test('a reinstall restores an iCloud backup that is listed and downloaded late', async ({
  page,
}) => {
  await openPreview(page);
  await openSettings(page);
  await getRow(page, 'Back up to iCloud now').click();
  await expect(page.getByText('Last backup today')).toBeVisible();

  await openPreview(page, { dataset: 'empty', icloudState: 'lateListing' });
  await getButton(page, 'Restore from iCloud or a file').click();
  await getRow(page, 'From iCloud').click();
  await expect(page.getByText('Looking for backups')).toBeVisible();
  await getRow(page, 'Today').click();
  await getButton(page, 'Replace').click();
  await getButton(page, 'Go').click();

  await expectOpenedUrls(page, ['citymapper://']);
});

test('a restore from the recovery screen opens Home', async ({ page }) => {
  await openPreview(page, { dataset: 'corrupt', icloudBackups: 'otherDevice' });

  await getButton(page, 'Restore from iCloud or a file').click();
  await getRow(page, 'From iCloud').click();
  await getRow(page, 'Yesterday').click();
  await getButton(page, 'Restore this setup').click();
  await answerAlert(page, 'Replace');

  await expect(getButton(page, 'Spotify')).toBeVisible();
});
