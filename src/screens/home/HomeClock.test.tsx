import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';

test.each([
  ['08:42', 'granted', 'Next: Office day at 09:30'],
  ['10:00', 'granted', 'Office day ends at 18:00'],
  ['23:00', 'granted', 'No more changes today'],
  ['08:42', 'undetermined', 'What’s next depends on where you are'],
  ['10:00', 'undetermined', 'Next: Heading home at 17:00, if near Office'],
  ['10:00', 'denied', 'Office day ends at 18:00'],
])(
  'on Tuesday at %s with permission %s the next change reads "%s"',
  async (time, permission, expectedText) => {
    const services = createTestServices(getCommuterConfiguration());
    services.clock.setTime(`2027-01-12T${time}:00Z`);
    services.locationProvider.permission = permission;
    await renderApp(services);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
