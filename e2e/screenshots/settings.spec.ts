import { captureScreen } from '../support/captureScreen';
import { clickButton, getButton, openTab } from '../support/controls';

async function openSettings(page, ...buttonNames) {
  await openTab(page, 'Settings');
  for (const name of buttonNames) {
    await clickButton(page, name);
  }
}

captureScreen('settings', {}, (page) => openSettings(page));
captureScreen(
  'settings-long-names',
  { dataset: 'longNames', locationPermission: 'servicesOff' },
  (page) => openSettings(page),
);
captureScreen('settings-about', {}, async (page) => {
  await openSettings(page);
  await page.getByText('Privacy', { exact: true }).evaluate((element) => element.scrollIntoView());
});

captureScreen('places', { dataset: 'longNames' }, (page) => openSettings(page, /^Places/));
captureScreen('places-empty', { dataset: 'empty' }, (page) => openSettings(page, /^Places/));
captureScreen('place-editor', {}, (page) => openSettings(page, /^Places/, /^Gym/));
captureScreen('place-new', { dataset: 'empty', locationPermission: 'undetermined' }, (page) =>
  openSettings(page, /^Places/, 'Add a place'),
);

captureScreen('shortcuts', {}, (page) => openSettings(page, /^Shortcuts/));
captureScreen('shortcuts-copied', {}, async (page) => {
  await openSettings(page, /^Shortcuts/);
  await getButton(page, 'Copy link: Slack').evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await clickButton(page, 'Copy link: Slack');
});
