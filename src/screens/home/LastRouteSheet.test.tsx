import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';

test.each([
  ['granted', 'Today, 08:42'],
  ['granted', 'Morning commute'],
  ['denied', 'Your default'],
  ['denied', 'Scenes with a place were skipped: location unavailable.'],
])('after Go with permission %s it shows "%s"', async (permission, expectedText) => {
  const services = createTestServices(getCommuterConfiguration());
  services.locationProvider.permission = permission;
  await renderApp(services);
  await pressButton('Go');
  await pressButton(/^Last result/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
