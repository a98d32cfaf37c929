import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/controls';
import { setPreviewOptions } from '../support/preview';

captureScreen('card-address-loading', { geocoderDelayMs: 9000 });
captureScreen('card-no-address', { lat: 51.6, lon: -0.3 });
captureScreen('card-offline', { networkState: 'offline' });
captureScreen('card-low-accuracy', { accuracyM: 140 });
captureScreen('card-imprecise', { locationPrecision: 'approximate', accuracyM: 5000 });
captureScreen('card-services-off', { locationPermission: 'servicesOff' });
captureScreen('card-timeout', { fixState: 'none' }, (page) =>
  page.getByText('Couldn’t find you').waitFor(),
);
captureScreen('card-stale', {}, async (page) => {
  await page.getByText('At Home').waitFor();
  await setPreviewOptions(page, { fixState: 'none', currentTime: '2027-01-12T09:10:00+00:00' });
  await page.getByText('Out of date').waitFor();
});

captureScreen('map', { accuracyM: 45 }, (page) => clickButton(page, /Updated/));
captureScreen('map-offline', { accuracyM: 140, networkState: 'offline' }, (page) =>
  clickButton(page, /Updated/),
);
captureScreen('map-permission-revoked', {}, async (page) => {
  await clickButton(page, /Updated/);
  await setPreviewOptions(page, { locationPermission: 'denied' });
});
