import { screen } from '@testing-library/react-native';
import { OFFICE_PLACE } from '../../../dev/data/fixedPlaces';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';

let services;

beforeEach(() => {
  services = createTestServices(getCommuterConfiguration());
});

async function openSheet() {
  await renderApp(services);
  await pressButton(/^(Citymapper|Mail|Depends on place) · /);
}

function getRow(name) {
  return screen.getByRole('button', { name });
}

describe('on Tuesday at 17:30 at the office', () => {
  beforeEach(async () => {
    services.clock.setTime('2027-01-12T17:30:00Z');
    services.locationProvider.position = OFFICE_PLACE;
    await openSheet();
  });

  test.each([
    ['Heading home', /0.m from Office · priority 80.*Best match/],
    ['Office day', /“Heading home” has a higher priority.*Outranked/],
    ['Workout', /Not on Tuesdays/],
    ['Early run', /Ended at 07:30/],
    ['Wind down', /Starts at 22:00/],
    ['Plan the week', /Switched off/],
  ])('%s reads %s', (sceneName, expectedText) => {
    expect(getRow(sceneName)).toHaveTextContent(expectedText);
  });

  test('a row opens its scene', async () => {
    await pressButton('Workout');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Workout');
  });
});

test('a scene that is too far shows the distance', async () => {
  services.locationProvider.position = OFFICE_PLACE;
  await openSheet();
  expect(getRow('Morning commute')).toHaveTextContent(/2,935.m from Home, needs 300.m/);
});

test('denied permission shows "location unavailable"', async () => {
  services.locationProvider.permission = 'denied';
  await openSheet();
  expect(getRow('Morning commute')).toHaveTextContent(/location unavailable/);
});

test('"Locate me" settles a result that depends on the position', async () => {
  services.locationProvider.permission = 'undetermined';
  await openSheet();
  await pressButton('Locate me');
  expect(screen.getByText('Why Citymapper?')).toBeOnTheScreen();
});
