import { captureScreen } from '../support/captureScreen';
import { clickButton, fillField, openTab } from '../support/controls';

const FEW_APPS = {
  missingApps:
    'notion,message,googlegmail,ms-outlook,comgooglemaps,waze,uber,whatsapp,tg,msteams,zoomus,alipays,alipayqr,weixin,dingtalk,wxwork,iosamap',
};

const openCommands = (page) => openTab(page, 'Commands');

async function openCatalog(page, entryName?) {
  await openCommands(page);
  await clickButton(page, 'New command');
  if (entryName) {
    await clickButton(page, entryName);
  }
}

async function openEditor(page, url) {
  await openCommands(page);
  await clickButton(page, url);
}

captureScreen('commands', FEW_APPS, openCommands);
captureScreen('commands-empty', { dataset: 'empty' }, openCommands);
captureScreen('commands-long-names', { dataset: 'longNames', missingApps: 'mailto' }, openCommands);
captureScreen('commands-large', { dataset: 'large' }, openCommands);
captureScreen('commands-no-results', {}, async (page) => {
  await openCommands(page);
  await page.getByRole('searchbox').fill('Duolingo');
});

captureScreen('command-editor', {}, (page) => openEditor(page, /slack:/));
captureScreen('command-editor-errors', FEW_APPS, async (page) => {
  await openCatalog(page, 'Type or paste a link');
  await fillField(page, 'Link', 'example.com');
  await clickButton(page, 'Save');
});
captureScreen(
  'command-editor-emoji',
  { dataset: 'longNames', missingApps: 'slack' },
  async (page) => {
    await openEditor(page, /slack:/);
    await clickButton(page, 'Try');
    await page.getByRole('radio', { name: 'Another emoji' }).click();
    await fillField(page, 'Emoji', '🦊');
  },
);
captureScreen('command-editor-delete-blocked', {}, async (page) => {
  await openEditor(page, /citymapper:/);
  await clickButton(page, /Delete command/);
});

captureScreen('catalog', FEW_APPS, (page) => openCatalog(page));
captureScreen('catalog-search', FEW_APPS, async (page) => {
  await openCatalog(page);
  await page.getByRole('searchbox', { name: 'Search apps' }).fill('扫一扫');
});
captureScreen('catalog-no-results', {}, async (page) => {
  await openCatalog(page);
  await page.getByRole('searchbox', { name: 'Search apps' }).fill('Duolingo');
});
captureScreen('catalog-shortcut', {}, (page) => openCatalog(page, /Run a shortcut/));
captureScreen('catalog-phone', {}, async (page) => {
  await openCatalog(page, 'Call or message a number');
  await clickButton(page, 'Next');
});
captureScreen('catalog-directions', {}, (page) => openCatalog(page, 'Directions to a place'));
captureScreen('catalog-directions-empty', { dataset: 'empty' }, (page) =>
  openCatalog(page, 'Directions to a place'),
);

captureScreen('command-picker', FEW_APPS, async (page) => {
  await openTab(page, 'Settings');
  await clickButton(page, /Default command/);
});

captureScreen('commands-added-unsaved', { storageState: 'writeFailure' }, async (page) => {
  await openCatalog(page, 'Gmail');
  await clickButton(page, 'Save');
});
