import { captureScreen } from '../support/captureScreen';

captureScreen(
  'system-location-prompt',
  { locationPermission: 'undetermined', initialUrl: 'cuehop://route' },
  (page) => page.getByRole('alertdialog').waitFor(),
);
