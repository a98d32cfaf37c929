import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { createLargeConfiguration } from '../../dev/data/createLargeConfiguration';
import { renameWithLongNames } from '../../dev/data/renameWithLongNames';
import { serializeBackup } from '../../src/domain/backup/serializeBackup';
import { buildCommand, buildId, buildScene } from '../../dev/testing/builders';
import { PROJECT_DIRECTORY } from '../support/baseConfig';
import { captureScreen } from '../support/captureScreen';
import { setPreviewOptions, uploadFile } from '../support/preview';

const commuter = JSON.parse(
  readFileSync(path.join(PROJECT_DIRECTORY, 'dev/data/commuter-backup.json'), 'utf8'),
);

const editedBackup = {
  ...commuter,
  commands: [
    { ...commuter.commands[0], title: 'Transit', updatedAt: commuter.exportedAt },
    ...commuter.commands.slice(1),
    buildCommand({ title: 'Podcasts', url: 'podcasts://' }),
  ],
  scenes: [
    ...commuter.scenes.slice(0, 5),
    buildScene({ name: 'School run', commandId: commuter.commands[0].id, placeId: buildId() }),
  ],
};

const danglingBackup = renameWithLongNames({ ...commuter, commands: [], places: [] });

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

async function openBackupSection(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page
    .getByRole('heading', { name: 'Backup' })
    .evaluate((heading) => heading.scrollIntoView());
}

async function importText(page: Page, text: string) {
  await openBackupSection(page);
  const file = { name: 'backup.json', buffer: Buffer.from(text) };
  await uploadFile(page.getByRole('button', { name: 'Import file' }), file);
}

async function reviewBackup(page: Page, backup: object) {
  await importText(page, serializeBackup(backup, Date.parse(commuter.exportedAt)));
  await page.getByText('Import this backup?').waitFor();
}

async function reviewReplacement(page: Page, backup: object) {
  await reviewBackup(page, backup);
  await page.getByRole('radio', { name: 'Replace' }).click();
}

async function runCloudBackup(page: Page, expectedText: string) {
  await openBackupSection(page);
  await clickButton(page, 'Back up to iCloud now');
  await page.getByText(expectedText).first().waitFor();
}

async function openCloudRestore(page: Page) {
  await openBackupSection(page);
  await clickButton(page, 'Restore from iCloud');
}

captureScreen('backup-review-merge', {}, (page) => reviewBackup(page, editedBackup));

captureScreen('backup-review-replace', {}, (page) => reviewReplacement(page, editedBackup));

captureScreen('backup-review-warnings', {}, (page) => reviewReplacement(page, danglingBackup));

captureScreen('backup-review-over-limit', {}, (page) =>
  reviewBackup(page, createLargeConfiguration()),
);

captureScreen('backup-changes', {}, async (page) => {
  await reviewReplacement(page, editedBackup);
  await clickButton(page, 'See what changes');
});

captureScreen('backup-imported', {}, async (page) => {
  await reviewBackup(page, editedBackup);
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByText('Undo last import').waitFor();
});

captureScreen('backup-review-undo', {}, async (page) => {
  await reviewBackup(page, editedBackup);
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await clickButton(page, 'Undo last import');
  await page.getByText('Backup imported').waitFor({ state: 'hidden' });
});

captureScreen('backup-import-rejected', {}, async (page) => {
  await importText(page, JSON.stringify(commuter).replace('mailto:', 'javascript:'));
  await page.getByRole('alertdialog').waitFor();
});

captureScreen('backup-restore-options', { dataset: 'empty' }, (page) =>
  clickButton(page, 'Restore from iCloud or a file'),
);

captureScreen('backup-recovery', { dataset: 'corrupt' });

captureScreen(
  'backup-review-recovery',
  { dataset: 'corrupt', icloudBackups: 'otherDevice' },
  async (page) => {
    await clickButton(page, 'Restore from iCloud or a file');
    await clickButton(page, /^From iCloud/);
    await clickButton(page, 'Yesterday');
    await page.getByText('Restore this backup?').waitFor();
  },
);

for (const [name, icloudState, expectedText] of [
  ['uploaded', 'available', 'Last backup'],
  ['progress', 'slow', 'Backing up'],
  ['pending', 'uploadPending', 'waiting to upload'],
  ['unavailable', 'unavailable', 'iCloud unavailable'],
  ['full', 'storageFull', 'iCloud storage is full'],
] as const) {
  captureScreen(`backup-icloud-${name}`, { icloudState }, (page) =>
    runCloudBackup(page, expectedText),
  );
}

for (const [name, icloudState] of [
  ['looking', 'available'],
  ['unavailable', 'unavailable'],
] as const) {
  captureScreen(`backup-restore-${name}`, { icloudState }, openCloudRestore);
}

captureScreen('backup-restore-list-failed', { icloudState: 'listFailure' }, async (page) => {
  await openCloudRestore(page);
  await page.getByText('Couldn’t list your backups').waitFor();
});

captureScreen('backup-restore-list-partial', { icloudBackups: 'otherDevice' }, async (page) => {
  await openCloudRestore(page);
  await page.getByText('Yesterday').waitFor();
  await setPreviewOptions(page, { icloudState: 'listFailure' });
  await page.getByText('there may be more backups').waitFor();
});

captureScreen('backup-restore-list-complete', { icloudBackups: 'otherDevice' }, async (page) => {
  await page.clock.install();
  await openCloudRestore(page);
  await page.getByText('Yesterday').waitFor();
  await page.clock.runFor(31_000);
  await page.getByText('Look again').waitFor();
});

captureScreen('backup-restore-none', {}, async (page) => {
  await page.clock.install();
  await openCloudRestore(page);
  await page.getByText('Looking for backups').waitFor();
  await page.clock.runFor(31_000);
  await page.getByText('No backups found yet').waitFor();
});

captureScreen('backup-restore-list', { icloudBackups: 'otherDevice' }, async (page) => {
  await runCloudBackup(page, 'Last backup');
  await clickButton(page, 'Restore from iCloud');
  await page.getByText('Backed up to iCloud').waitFor({ state: 'hidden' });
});

for (const [name, parameters, expectedText] of [
  ['downloading', { icloudBackups: 'otherDevice', icloudState: 'slowDownload' }, 'Downloading'],
  ['download-failed', { icloudBackups: 'otherDevice', icloudState: 'downloadFailure' }, 'failed'],
  ['unreadable', { icloudBackups: 'corrupt' }, 'unreadable'],
] as const) {
  captureScreen(`backup-restore-${name}`, parameters, async (page) => {
    await openCloudRestore(page);
    await clickButton(page, 'Yesterday');
    await page.getByTestId('app').getByText(expectedText).waitFor();
  });
}
