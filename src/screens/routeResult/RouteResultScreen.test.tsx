import { screen } from '@testing-library/react-native';
import { buildCommand, buildConfiguration, buildId } from '../../../dev/testing/builders';
import { pressButton, renderApp, runAndAdvance } from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/startTestApp';

function createServicesWithDefault(url) {
  const command = buildCommand({ title: 'Target', url });
  const settings = { defaultCommandId: command.id };
  return createTestServices(buildConfiguration({ commands: [command], settings }));
}

test('a declared scheme with no app shows "Target app not installed"', async () => {
  await renderApp(createServicesWithDefault('waze://'));
  await pressButton('Go');
  expect(screen.getByText('Target app not installed')).toBeOnTheScreen();
});

test('a failed open of an undeclared scheme says that the app may not be installed', async () => {
  await renderApp(createServicesWithDefault('things://'));
  await pressButton('Go');
  expect(screen.getByText(/The app may not be installed/)).toBeOnTheScreen();
});

test('a failed open of an installed app names the command', async () => {
  const services = createServicesWithDefault('mailto:');
  services.urlOpener.shouldFailOpen = true;
  await renderApp(services);
  await pressButton('Go');
  expect(screen.getByText('Couldn’t open Target')).toBeOnTheScreen();
});

test('a pinned tile whose app is missing shows the result screen', async () => {
  await renderApp(createServicesWithDefault('waze://'));
  await pressButton('Target');
  expect(screen.getByText('Target app not installed')).toBeOnTheScreen();
});

test('no match and no default shows the specified message', async () => {
  await renderApp(createTestServices());
  await pressButton('Go');
  expect(screen.getByText('No scene matched and no default set')).toBeOnTheScreen();
});

test('a first command added from the result becomes what Go opens', async () => {
  const services = createTestServices();
  await renderApp(services);
  await pressButton('Go');
  await pressButton('Add your first command');
  await pressButton('Spotify');
  await pressButton('Save');
  await pressButton('Go');
  expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
});

test('"Open Settings" selects the Settings tab', async () => {
  await renderApp(createTestServices());
  await pressButton('Go');
  await pressButton('Open Settings');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test.each([
  ['cuehop://launch', 'Link not recognised'],
  [`cuehop://open?command=${buildId()}`, 'Command not found'],
])('the cold link %s shows "%s"', async (initialUrl, expectedTitle) => {
  const services = createTestServices();
  services.linkSource.initialUrl = initialUrl;
  await renderApp(services);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('"Show my links" opens the guide with Settings beneath it', async () => {
  const services = createTestServices();
  services.linkSource.initialUrl = 'cuehop://launch';
  await renderApp(services);
  await pressButton('Show my links');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Default command' })).toBeOnTheScreen();
});

test('a link loop shows "Stopped a loop"', async () => {
  const services = createServicesWithDefault('mailto:');
  await renderApp(services);
  for (let runIndex = 0; runIndex < 6; runIndex += 1) {
    await runAndAdvance(() => services.linkSource.emit('cuehop://route'), 100);
  }
  expect(screen.getByText('Stopped a loop')).toBeOnTheScreen();
});

test('a later successful run closes the result screen', async () => {
  const services = createServicesWithDefault('mailto:');
  services.linkSource.initialUrl = 'cuehop://launch';
  await renderApp(services);
  await runAndAdvance(() => services.linkSource.emit('cuehop://route'), 500);
  expect(screen.queryByText('Link not recognised')).toBeNull();
});
