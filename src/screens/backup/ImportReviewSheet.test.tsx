import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  buildCommand,
  buildConfiguration,
  buildId,
  buildPlace,
  buildScene,
} from '../../../dev/testing/builders';
import {
  openTab,
  pressButton,
  pressRole,
  renderApp,
  sendEvent,
} from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/startTestApp';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { MAX_RECORD_COUNT } from '../../domain/model/limits';
import { selectCommands } from '../../store/configuration/selectors';

const EXPORTED_AT = '2027-01-09T21:14:00.000Z';

const mail = buildCommand({ title: 'Mail' });
const local = buildConfiguration({ commands: [mail, buildCommand({ title: 'Notes' })] });
const backup = buildConfiguration({
  commands: [{ ...mail, title: 'Inbox', updatedAt: EXPORTED_AT }, buildCommand({ title: 'Maps' })],
  scenes: [buildScene({ name: 'School run', commandId: mail.id, placeId: buildId() })],
});

let services;
let store;

async function openReview(localConfiguration = local, backupConfiguration = backup) {
  services = createTestServices(localConfiguration);
  services.fileTransfer.nextFile = {
    text: serializeBackup(backupConfiguration, Date.parse(EXPORTED_AT)),
  };
  store = await renderApp(services);
  await openTab('Settings');
  await pressButton('Import file');
}

function getTitles() {
  return selectCommands(store.getState()).map(({ title }) => title);
}

describe('the review', () => {
  test('shows the export date and the record counts', async () => {
    await openReview();

    expect(screen.getByText('Exported 9 January 2027, 21:14')).toBeOnTheScreen();
    for (const label of ['2 commands', '0 places', '1 scene']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Merge', /Adds 2 items, updates 1, removes nothing/],
    ['Replace', /Adds 2 items, updates 1, removes 1/],
  ])('says what %s would do', async (name, expectedText) => {
    await openReview();

    expect(screen.getByRole('radio', { name })).toHaveTextContent(expectedText);
  });

  test('names the scene of a warning', async () => {
    await openReview();

    expect(
      screen.getByText('“School run” will be switched off: its place isn’t in this backup.'),
    ).toBeOnTheScreen();
  });

  test('says that a scene which is already off stays off', async () => {
    const scene = buildScene({ commandId: mail.id, enabled: false, danglingReferences: ['place'] });
    await openReview(local, buildConfiguration({ scenes: [scene] }));

    expect(screen.getByText('“Scene” stays off: its place is missing.')).toBeOnTheScreen();
  });

  test('counts the warnings that the sheet has no room for', async () => {
    await openReview(
      local,
      buildConfiguration({ scenes: [buildScene(), buildScene(), buildScene()] }),
    );

    expect(screen.getByText(/1 more warning in “See what changes”/)).toBeOnTheScreen();
  });

  test('lists the warnings that the sheet has no room for', async () => {
    const scenes = ['First', 'Second', 'Third'].map((name) => buildScene({ name }));
    await openReview(local, buildConfiguration({ scenes }));

    await pressButton('See what changes');

    expect(screen.getByText(/“Third” will be switched off: its command/)).toBeOnTheScreen();
  });

  test('names the records that Replace would remove', async () => {
    await openReview();
    await pressRole('radio', 'Replace');

    await pressButton('See what changes');

    expect(screen.getByRole('heading', { name: 'Removes' })).toBeOnTheScreen();
    expect(screen.getByText('Notes')).toBeOnTheScreen();
  });

  test.each([
    ['Merge', 'with local data', local],
    ['Replace', 'without local data', buildConfiguration()],
  ])('selects %s %s', async (name, _description, localConfiguration) => {
    await openReview(localConfiguration);

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test('blocks a merge that would exceed the record limit', async () => {
    const places = Array.from({ length: MAX_RECORD_COUNT }, () => buildPlace());
    await openReview(
      buildConfiguration({ places: [buildPlace()] }),
      buildConfiguration({ places }),
    );
    expect(screen.getByRole('radio', { name: 'Replace' })).toBeChecked();

    await pressRole('radio', 'Merge');

    expect(screen.getByText('Not possible: Cuehop holds at most 1,000 places')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  });

  test('writes nothing when it is dismissed', async () => {
    await openReview();

    await sendEvent(screen.getByText('Import this backup?'), 'accessibilityEscape');

    expect(screen.queryByText('Import this backup?')).not.toBeOnTheScreen();
    expect(services.storage.writeCalls).toEqual([]);
  });
});

describe('confirming', () => {
  beforeEach(() => openReview());

  test('Merge keeps the records that are only local', async () => {
    await pressButton('Merge');

    expect(getTitles()).toEqual(['Inbox', 'Notes', 'Maps']);
  });

  test('Replace removes the records that are only local', async () => {
    await pressRole('radio', 'Replace');

    await pressButton('Replace');

    expect(getTitles()).toEqual(['Inbox', 'Maps']);
  });

  test('closes the sheet and reports the result', async () => {
    await pressButton('Merge');

    expect(screen.queryByText('Import this backup?')).not.toBeOnTheScreen();
    expect(
      screen.getByText('Backup imported: 2 added, 1 updated, 1 scene switched off', {
        hidden: true,
      }),
    ).toBeOnTheScreen();
  });

  test('reports a failed write and keeps the sheet open for a retry', async () => {
    services.storage.shouldFailWrites = true;

    await pressButton('Merge');

    expect(services.dialogs.openDialog.title).toBe('Couldn’t save the changes');
    expect(screen.getByRole('button', { name: 'Merge' })).toBeEnabled();
  });
});

describe('undo', () => {
  beforeEach(async () => {
    await openReview();
    await pressButton('Merge');
  });

  test('is offered with its date after a restart', async () => {
    screen.unmount();
    await renderApp(createFakeServices({ storage: services.storage }));

    await openTab('Settings');

    expect(screen.getByRole('button', { name: 'Undo last import' })).toHaveTextContent(
      /Imported today, 08:42/,
    );
  });

  test('changes nothing before its confirmation', async () => {
    await pressButton('Undo last import');

    expect(screen.getByText('Go back to this setup?')).toBeOnTheScreen();
    expect(getTitles()).toEqual(['Inbox', 'Notes', 'Maps']);
  });

  test('restores the previous setup', async () => {
    await pressButton('Undo last import');

    await pressButton('Restore this setup');

    expect(getTitles()).toEqual(['Mail', 'Notes']);
  });

  test('can itself be undone', async () => {
    await pressButton('Undo last import');
    await pressButton('Restore this setup');

    await pressButton('Reverse last undo');
    await pressButton('Restore this setup');

    expect(getTitles()).toEqual(['Inbox', 'Notes', 'Maps']);
  });
});
