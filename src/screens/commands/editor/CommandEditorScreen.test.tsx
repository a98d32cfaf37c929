import { fireEvent, screen } from '@testing-library/react-native';
import { buildCommand, buildConfiguration, buildScene } from '../../../../dev/testing/builders';
import {
  answerDialog,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  runAndAdvance,
  sendEvent,
  typeText,
} from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/startTestApp';

const command = buildCommand();
let services;
let store;

async function openEditor(overrides = {}) {
  services = createTestServices(buildConfiguration({ commands: [command], ...overrides }));
  store = await renderApp(services);
  await openTab('Commands');
  await pressButton('mailto:');
}

function getCommands() {
  return store.getState().configuration.commands;
}

describe('saving', () => {
  beforeEach(() => openEditor());

  test('stores the trimmed fields', async () => {
    await typeText('Title', '  Inbox ');
    await typeText('Link', ' message:// ');
    await pressRole('radio', 'Red');
    await pressButton('Save');
    expect(getCommands()).toMatchObject([{ title: 'Inbox', url: 'message://', color: '#e5484d' }]);
  });

  test('without changes keeps updatedAt', async () => {
    await pressButton('Save');
    expect(getCommands()).toEqual([command]);
  });

  test('after changes leaves without asking', async () => {
    await typeText('Title', 'Inbox');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  });

  test.each([
    ['Title', '', 'Enter a title.'],
    ['Title', 'x'.repeat(41), 'Use at most 40 characters.'],
    ['Link', 'javascript:alert(1)', /javascript:, data: or file:/],
  ])('with %s = %j shows an error', async (label, text, expectedMessage) => {
    await typeText(label, text);
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });
});

describe('link', () => {
  beforeEach(() => openEditor());

  test('a bare web address is offered with https', async () => {
    await typeText('Link', 'example.com');
    await pressButton('Use https://example.com');
    expect(screen.getByLabelText('Link')).toHaveDisplayValue('https://example.com');
  });

  test('Try opens the unsaved link', async () => {
    await typeText('Link', 'spotify://');
    await pressButton('Try');
    expect(services.urlOpener.openedUrls).toEqual(['spotify://']);
  });

  test('Try reports a missing app', async () => {
    await typeText('Link', 'waze://');
    await pressButton('Try');
    expect(screen.getByText('Target app not installed')).toBeOnTheScreen();
  });

  test('"Copy link for Shortcuts" copies the deep link', async () => {
    await pressButton('Copy link for Shortcuts');
    expect(services.clipboard.copiedTexts).toEqual([`cuehop://open?command=${command.id}`]);
  });

  test('"Choose an app" fills in the open editor', async () => {
    await pressButton('Choose an app');
    await pressButton('Spotify');
    await pressButton('Save');
    expect(getCommands()).toMatchObject([{ id: command.id, url: 'spotify://' }]);
  });
});

describe('emoji', () => {
  beforeEach(async () => {
    await openEditor();
    await pressRole('radio', 'Another emoji');
  });

  test.each([
    ['👩🏽‍🚀', '👩🏽‍🚀'],
    ['🇯🇵', '🇯🇵'],
    ['🐙🦊', '🦊'],
  ])('typing %s sets the icon %s', async (text, expectedIcon) => {
    await typeText('Emoji', text);
    await pressButton('Save');
    expect(getCommands()[0].icon).toBe(expectedIcon);
  });

  test('typing a letter explains what to do', async () => {
    await typeText('Emoji', 'a');
    expect(screen.getByText(/Switch to the emoji keyboard/)).toBeOnTheScreen();
  });
});

describe('leaving a changed form', () => {
  beforeEach(async () => {
    await openEditor();
    await typeText('Title', 'Inbox');
  });

  test('keeps the text after "Keep editing"', async () => {
    await pressButton('Cancel');
    await answerDialog(services, false);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Inbox');
  });

  test('returns to the unchanged list after "Discard"', async () => {
    await pressButton('Cancel');
    await answerDialog(services, true);
    expect(screen.getByRole('button', { name: 'Mail' })).toBeOnTheScreen();
  });

  test('a failed link leaves the form intact', async () => {
    await runAndAdvance(() => services.linkSource.emit('cuehop://launch'), 500);
    await pressButton('Close');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Inbox');
  });
});

describe('deleting', () => {
  test('removes an unused command after confirmation', async () => {
    await openEditor();
    await pressButton('Delete command');
    await answerDialog(services, true);
    expect(getCommands()).toEqual([]);
  });

  test('is blocked with the name of every scene and the default', async () => {
    await openEditor({
      scenes: [
        buildScene({ name: 'On', commandId: command.id }),
        buildScene({ name: 'Off', commandId: command.id, enabled: false }),
      ],
      settings: { defaultCommandId: command.id },
    });
    await pressButton('Delete command');
    expect(services.dialogs.openDialog.message).toMatch(/“On” and “Off”.*your default/);
  });
});

test('a double tap on Save creates one command', async () => {
  store = await renderApp(createTestServices());
  await pressButton('Add your first command');
  await pressButton('Spotify');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await runAndAdvance(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)], 500);
  expect(getCommands()).toHaveLength(1);
});

test.each([
  ['the tile’s sheet', (tile) => sendEvent(tile, 'longPress'), 'Edit'],
  ['the result screen', (tile) => sendEvent(tile, 'press'), 'Edit command'],
])('%s leads to the editor', async (_name, activateTile, buttonName) => {
  services = createTestServices(buildConfiguration({ commands: [command] }));
  services.urlOpener.installedSchemes.clear();
  await renderApp(services);
  await activateTile(screen.getByRole('button', { name: 'Mail' }));
  await pressButton(buttonName);
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('mailto:');
});

test('"Edit command" returns to the editor that is already open on that command', async () => {
  await openEditor();
  await typeText('Title', 'Inbox');
  services.urlOpener.installedSchemes.clear();
  await runAndAdvance(() => services.linkSource.emit(`cuehop://open?command=${command.id}`), 500);
  await pressButton('Edit command');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Inbox');
});
