import { openTab, pressButton, pressRole, renderApp } from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';
import { selectCommandById, selectDefaultCommandId } from '../../store/configuration/selectors';

let store;

beforeEach(async () => {
  store = await renderApp(createTestServices(getCommuterConfiguration()));
  await openTab('Settings');
  await pressButton('Default command');
});

function getDefaultCommand() {
  return selectCommandById(store.getState(), selectDefaultCommandId(store.getState()));
}

test('picking a command makes it the default', async () => {
  await pressRole('radio', 'Spotify');
  expect(getDefaultCommand().title).toBe('Spotify');
});

test('"None" clears the default', async () => {
  await pressRole('radio', 'None');
  expect(selectDefaultCommandId(store.getState())).toBeNull();
});

test('a command created from the picker becomes the default', async () => {
  await pressButton('New command');
  await pressButton('Gmail');
  await pressButton('Save');
  expect(getDefaultCommand().url).toBe('googlegmail://');
});
