import { buildCommand, buildConfiguration, buildScene } from '../../../dev/testing/builders';
import { createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { deleteCommand, moveCommand, saveCommand, setCommandPinned } from './commandThunks';
import { selectCommands, selectOrderedCommands } from './selectors';

function startAppWithRecords(collections) {
  return startTestApp(createTestServices(buildConfiguration(collections)));
}

function buildCommands(homeOrders) {
  return homeOrders.map((homeOrder, index) => buildCommand({ title: 'ABCD'[index], homeOrder }));
}

function getOrderedTitles(store) {
  return selectOrderedCommands(store.getState())
    .map(({ title }) => title)
    .join('');
}

test.each([[[0, 5, 9, 20]], [[3, 3, 3, 3]]])(
  'a move reorders the home orders %j',
  async (homeOrders) => {
    const commands = buildCommands(homeOrders);
    const store = await startAppWithRecords({ commands });
    store.dispatch(moveCommand(commands[0].id, 2));
    expect(getOrderedTitles(store)).toBe('BCAD');
  },
);

test('a move leaves the commands outside its range unchanged', async () => {
  const commands = buildCommands([0, 5, 9, 20]);
  const store = await startAppWithRecords({ commands });
  store.dispatch(moveCommand(commands[0].id, 1));
  expect(selectCommands(store.getState()).slice(2)).toEqual(commands.slice(2));
});

test('a new command goes last', async () => {
  const store = await startAppWithRecords({ commands: buildCommands([7, 2]) });
  store.dispatch(saveCommand(buildCommand({ title: 'N' })));
  expect(getOrderedTitles(store)).toBe('BAN');
});

test('an edit is later than the previous one when the clock is behind', async () => {
  const command = buildCommand({ updatedAt: '2030-01-01T00:00:00.000Z' });
  const store = await startAppWithRecords({ commands: [command] });
  store.dispatch(setCommandPinned(command.id, false));
  expect(selectCommands(store.getState())[0].updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

test('a command that a scene uses is not deleted', async () => {
  const command = buildCommand();
  const store = await startAppWithRecords({
    commands: [command],
    scenes: [buildScene({ commandId: command.id })],
  });
  store.dispatch(deleteCommand(command.id));
  expect(selectCommands(store.getState())).toEqual([command]);
});

test('no command is added at the record limit', async () => {
  const store = await startAppWithRecords({
    commands: Array.from({ length: 1000 }, () => buildCommand()),
  });
  store.dispatch(saveCommand(buildCommand()));
  expect(selectCommands(store.getState())).toHaveLength(1000);
});
