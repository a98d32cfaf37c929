import { screen } from '@testing-library/react-native';
import { createLargeConfiguration } from '../../../dev/data/createLargeConfiguration';
import {
  openTab,
  performAccessibilityAction,
  pressButton,
  pressRole,
  reactivateApp,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';
import * as listRowModule from '../../components/ListRow';
import { selectOrderedCommands } from '../../store/configuration/selectors';

let services;
let store;

async function openCommands(configuration = getCommuterConfiguration()) {
  services = createTestServices(configuration);
  services.urlOpener.installedSchemes.delete('notion');
  store = await renderApp(services);
  await openTab('Commands');
}

function getRow(url) {
  return screen.getByRole('button', { name: url });
}

afterEach(() => jest.restoreAllMocks());

test('an empty list offers the first command', async () => {
  await openCommands(null);
  expect(screen.getByRole('button', { name: 'Add your first command' })).toBeOnTheScreen();
});

test('the default command has a badge', async () => {
  await openCommands();
  expect(getRow('mailto:')).toHaveTextContent(/Default/);
});

test('a missing app has a badge', async () => {
  await openCommands();
  expect(getRow('notion://')).toHaveTextContent(/Not installed/);
});

test('installing the app removes its badge on return', async () => {
  await openCommands();
  await reactivateApp(services, () => services.urlOpener.installedSchemes.add('notion'));
  expect(screen.queryByText('Not installed')).toBeNull();
});

test('unpinning removes the tile from Home', async () => {
  await openCommands();
  await pressRole('switch', 'Pin Spotify to Home');
  await openTab('Home');
  expect(screen.queryByText('Spotify')).toBeNull();
});

test('the "Move up" action changes the home order', async () => {
  await openCommands();
  await performAccessibilityAction(getRow('mailto:'), 'moveUp');
  expect(selectOrderedCommands(store.getState())[0].title).toBe('Mail');
});

test('search matches a link', async () => {
  await openCommands();
  await typeText('Search commands', 'CALSHOW');
  expect(screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Pin Calendar to Home',
  ]);
});

test('search hides the move actions, whose indexes would be wrong', async () => {
  await openCommands();
  await typeText('Search commands', 's');
  expect(getRow('spotify://')).toHaveProp('accessibilityActions', []);
});

test('a search without results says so', async () => {
  await openCommands();
  await typeText('Search commands', 'zzz');
  expect(screen.getByText('Nothing matches “zzz”')).toBeOnTheScreen();
});

test('a command added from an empty search is listed', async () => {
  await openCommands();
  await typeText('Search commands', 'gmail');
  await pressButton('Add a command');
  await pressButton('Gmail');
  await pressButton('Save');
  expect(getRow('googlegmail://')).toBeOnTheScreen();
});

test('the catalog continues a search that found no command', async () => {
  await openCommands();
  await typeText('Search commands', 'uber');
  await pressButton('Add a command');
  expect(screen.getByLabelText('Search apps and actions')).toHaveDisplayValue('uber');
});

describe('with 1,000 commands', () => {
  beforeEach(() => openCommands(createLargeConfiguration(1000)));

  test('the list is virtualized', () => {
    expect(screen.getAllByRole('switch').length).toBeLessThan(50);
  });

  test('toggling one pin re-renders one row', async () => {
    const rowRender = jest.spyOn(listRowModule, 'ListRow');
    await pressRole('switch', screen.getAllByRole('switch')[3].props.accessibilityLabel);
    expect(rowRender).toHaveBeenCalledTimes(1);
  });

  test('"New command" explains the limit', async () => {
    await pressButton('New command');
    expect(services.dialogs.openDialog.message).toMatch(/up to 1,000 commands/);
  });
});
