import { screen } from '@testing-library/react-native';
import { buildCommand, buildConfiguration } from '../../../dev/testing/builders';
import {
  openTab,
  pressButton,
  renderApp,
  runAndAdvance,
  typeText,
} from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/startTestApp';
import { deleteCommand, saveCommand } from '../../store/configuration/commandThunks';

const command = buildCommand();
let services;
let store;

beforeEach(async () => {
  services = createTestServices(buildConfiguration({ commands: [command] }));
  store = await renderApp(services);
  await openTab('Commands');
  await pressButton('mailto:');
});

function changeSavedCommand(changes) {
  return runAndAdvance(() => store.dispatch(saveCommand({ ...command, ...changes }, command.id)));
}

test('a save keeps a newer saved value of a field that the user left alone', async () => {
  await typeText('Title', 'Inbox');
  await changeSavedCommand({ title: 'Other', url: 'message://' });
  await pressButton('Save');
  expect(store.getState().configuration.commands).toMatchObject([
    { title: 'Inbox', url: 'message://' },
  ]);
});

test('a change of the saved record does not count as an unsaved edit', async () => {
  await changeSavedCommand({ url: 'message://' });
  await pressButton('Cancel');
  expect(services.dialogs.history).toEqual([]);
});

test('the fields keep their values when the saved record is deleted', async () => {
  await runAndAdvance(() => store.dispatch(deleteCommand(command.id)));
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('mailto:');
});
