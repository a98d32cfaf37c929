import { screen } from '@testing-library/react-native';
import { buildScene } from '../../../../dev/testing/builders';
import { openTab, pressButton, pressRole, renderApp } from '../../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../../dev/testing/startTestApp';

beforeEach(async () => {
  const configuration = getCommuterConfiguration();
  const commandId = configuration.commands[4].id;
  configuration.scenes.push(
    buildScene({
      name: 'Stand-up',
      commandId,
      weekdays: [4],
      startMinute: 600,
      endMinute: 615,
      priority: 90,
    }),
  );
  await renderApp(createTestServices(configuration));
  await openTab('Scenes');
  await pressButton(/See week/);
});

test('starts on the current block at the current place', () => {
  expect(screen.getByTestId('selected-segment')).toHaveTextContent(
    /Morning commute.*Tuesday 07:30–09:30/,
  );
});

test('tapping a 15-minute block names its scene', async () => {
  await pressButton('Thursday 10:00–10:15, Stand-up, opens Calendar');
  expect(screen.getByTestId('selected-segment')).toHaveTextContent(/Stand-up.*opens Calendar/);
});

test('tapping a gap names the default', async () => {
  await pressButton('Saturday 02:00–22:00, no scene, opens Mail');
  expect(screen.getByTestId('selected-segment')).toHaveTextContent(/Your default.*opens Mail/);
});

test('the selected day lists its overlapping scenes in time order', async () => {
  await pressButton('Thursday 10:00–10:15, Stand-up, opens Calendar');
  expect(screen.getByTestId('day-segments')).toHaveTextContent(
    /Office day09:30–10:00.*Stand-up10:00–10:15.*Office day10:15–18:00/,
  );
});

test('another place shows its own scenes', async () => {
  await pressRole('radio', 'Gym');
  expect(
    screen.getByRole('button', { name: 'Monday 18:00–21:00, Workout, opens Spotify' }),
  ).toBeOnTheScreen();
});

test('"Elsewhere" shows no scene with a place', async () => {
  await pressRole('radio', 'Elsewhere');
  expect(screen.queryByRole('button', { name: /Morning commute/ })).toBeNull();
});
