import { screen } from '@testing-library/react-native';
import { fakeNativeViews } from '../../../dev/fakes/fakeNativeViews';
import { answerDialog, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';

function createCorruptServices() {
  const services = createTestServices(getCommuterConfiguration());
  services.storage.entries.scenes = '[{"id":';
  return services;
}

test('a newer storage version asks for an update', async () => {
  const services = createTestServices(getCommuterConfiguration());
  services.storage.entries.storageVersion = '2';
  await renderApp(services);
  expect(screen.getByText('Update Cuehop to continue')).toBeOnTheScreen();
});

test('"Try again" shows the data once storage can be read', async () => {
  const services = createTestServices(getCommuterConfiguration());
  services.storage.shouldFailReads = true;
  await renderApp(services);
  services.storage.shouldFailReads = false;
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Spotify' })).toBeOnTheScreen();
});

test('"Try again" reports a repeated failure', async () => {
  await renderApp(createCorruptServices());
  await pressButton('Try again');
  expect(screen.getByText('Your data still can’t be opened.')).toBeOnTheScreen();
});

test('cancelling "Start over" writes nothing', async () => {
  const services = createCorruptServices();
  await renderApp(services);
  await pressButton('Start over');
  await answerDialog(services, false);
  expect(services.storage.writeCalls).toEqual([]);
});

test('confirming "Start over" shows an empty Home', async () => {
  const services = createCorruptServices();
  await renderApp(services);
  await pressButton('Start over');
  await answerDialog(services, true);
  expect(screen.getByRole('button', { name: 'Add your first command' })).toBeOnTheScreen();
});

describe('a render error', () => {
  let shouldThrow;

  function ThrowingGradient({ locations }) {
    if (shouldThrow && locations) {
      throw new Error('LinearGradient failed');
    }
    return null;
  }

  beforeEach(async () => {
    shouldThrow = true;
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp(createTestServices(), { ...fakeNativeViews, LinearGradient: ThrowingGradient });
  });

  afterEach(() => jest.restoreAllMocks());

  test('shows the recovery view', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is left by "Back to Home"', async () => {
    shouldThrow = false;
    await pressButton('Back to Home');
    expect(screen.getByRole('button', { name: 'Go' })).toBeOnTheScreen();
  });
});
