import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/startTestApp';

async function openSettings(permission) {
  const services = createTestServices();
  services.locationProvider.permission = permission;
  await renderApp(services);
  await openTab('Settings');
  return services.locationProvider;
}

test.each([
  ['undetermined', 'Not asked yet'],
  ['granted', 'While using'],
  ['denied', 'Not allowed'],
  ['servicesOff', 'Location Services off'],
])('permission %s reads "%s"', async (permission, expectedText) => {
  await openSettings(permission);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a decided permission links to the system settings', async () => {
  const locationProvider = await openSettings('denied');
  await pressButton('Permission');
  expect(locationProvider.settingsOpenCount).toBe(1);
});

test('an undetermined permission shows the prompt', async () => {
  const locationProvider = await openSettings('undetermined');
  await pressButton('Permission');
  expect(locationProvider.promptCount).toBe(1);
});
