import { captureScreen } from '../support/captureScreen';
import { longPress } from '../support/gestures';
import { sendLink } from '../support/preview';
import { clickButton, getButton, openTab } from '../support/controls';
import { buildCommand, buildConfiguration } from '../../dev/testing/builders';

const SATURDAY_NOON = '2027-01-16T12:00:00+00:00';

captureScreen('home', {}, async (page) => {
  await clickButton(page, 'Go');
  await page.getByRole('status').waitFor({ state: 'hidden' });
});
captureScreen('home-empty', { dataset: 'empty', locationPermission: 'undetermined' });
captureScreen('home-none-pinned', {
  configuration: buildConfiguration({ commands: [buildCommand({ pinned: false })] }),
});
captureScreen('home-large', { dataset: 'large' });
captureScreen('home-long-names', { dataset: 'longNames', clockFormat: '12h' }, (page) =>
  clickButton(page, 'Go'),
);
captureScreen('home-locating', { fixState: 'none' }, (page) => clickButton(page, 'Go'));
captureScreen('home-location-unavailable', { locationPermission: 'denied' }, (page) =>
  clickButton(page, 'Go'),
);
captureScreen('home-tile-actions', {}, (page) => longPress(getButton(page, 'Slack')));
captureScreen('home-write-failure', { storageState: 'writeFailure' }, (page) =>
  clickButton(page, 'Go'),
);
captureScreen('launch-locating', { initialUrl: 'cuehop://route', fixState: 'none' });

captureScreen('result-not-installed', { missingApps: 'citymapper' }, (page) =>
  clickButton(page, 'Go'),
);
captureScreen(
  'result-open-failed',
  { openState: 'failure', currentTime: SATURDAY_NOON, locationPermission: 'denied' },
  (page) => clickButton(page, 'Go'),
);
captureScreen('result-no-route', { dataset: 'empty' }, (page) => clickButton(page, 'Go'));
captureScreen('result-invalid-link', { initialUrl: 'cuehop://launch' });
captureScreen('result-unknown-command', { initialUrl: 'cuehop://open?command=1' });
captureScreen('result-loop', { openState: 'pending' }, async (page) => {
  for (let linkIndex = 0; linkIndex < 6; linkIndex += 1) {
    await sendLink(page, 'cuehop://route');
  }
});

captureScreen('recovery-corrupt', { dataset: 'corrupt' }, (page) => clickButton(page, 'Try again'));
captureScreen('recovery-newer-version', { dataset: 'newerVersion' });
captureScreen('recovery-read-failed', { storageState: 'readFailure' });
captureScreen('recovery-render-error', {}, async (page) => {
  // The list of places throws without a collator. React logs the error that it catches.
  await page.evaluate(() => {
    console.error = () => undefined;
    Intl.Collator = undefined;
  });
  await openTab(page, 'Settings');
  await clickButton(page, /^Places/);
});
