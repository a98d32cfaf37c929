import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../dev/testing/renderApp';
import { getCommuterConfiguration } from '../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../dev/testing/startTestApp';

function createColdLinkServices() {
  const services = createTestServices(getCommuterConfiguration());
  services.linkSource.initialUrl = 'cuehop://route';
  return services;
}

describe('a cold link', () => {
  test('calls openUrl before the navigator mounts', async () => {
    const services = createColdLinkServices();
    services.locationProvider.fixDelayMs = 2000;
    const tabCountsAtOpen = [];
    services.urlOpener.openUrl = async () => {
      tabCountsAtOpen.push(screen.queryAllByRole('tab').length);
    };
    await renderApp(services);
    await advanceTime(2000);
    expect(tabCountsAtOpen).toEqual([0]);
  });

  test('shows progress while it waits for a fix', async () => {
    const services = createColdLinkServices();
    services.locationProvider.position = null;
    await renderApp(services);
    expect(screen.getByText('Finding where you are…')).toBeOnTheScreen();
  });

  test('shows Home while openUrl is still pending', async () => {
    const services = createColdLinkServices();
    services.urlOpener.openBarrier.pause();
    await renderApp(services);
    expect(screen.getByRole('button', { name: 'Go' })).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices(getCommuterConfiguration());
    services.storage.shouldFailWrites = true;
    await renderApp(services);
    await pressButton('Go');
  });

  test('shows the banner', () => {
    expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
  });

  test('loses the banner after a successful Retry', async () => {
    services.storage.shouldFailWrites = false;
    await pressButton('Retry');
    expect(screen.queryByText('Changes not saved')).toBeNull();
  });

  test('gives advice after a failed Retry', async () => {
    await pressButton('Retry');
    expect(screen.getByText(/Still not saved/)).toBeOnTheScreen();
  });
});
