import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  buildCommand,
  buildConfiguration,
  buildId,
  buildPlace,
  buildScene,
} from '../../../dev/testing/builders';
import { EMPTY_CONFIGURATION } from '../model/defaults';
import { MAX_RECORD_COUNT } from '../model/limits';
import { parseBackup } from './parseBackup';
import { planImport } from './planImport';

const LATER_TIMESTAMP = '2027-01-08T12:00:00.000Z';

const command = buildCommand();
const place = buildPlace();
const scene = buildScene({ name: 'School run', commandId: command.id, placeId: place.id });
const repairedScene = { ...scene, placeId: null, enabled: false, danglingReferences: ['place'] };

function planMerge(local, backup) {
  return planImport(buildConfiguration(local), buildConfiguration(backup), 'merge');
}

function planReplace(local, backup) {
  return planImport(buildConfiguration(local), buildConfiguration(backup), 'replace');
}

describe('merge', () => {
  test('keeps local records and adds new ones', () => {
    const newCommand = buildCommand();

    const plan = planMerge({ commands: [command] }, { commands: [newCommand] });

    expect(plan.configuration.commands).toEqual([command, newCommand]);
  });

  test('takes a newer record from the backup', () => {
    const newer = { ...command, title: 'Inbox', updatedAt: LATER_TIMESTAMP };

    const plan = planMerge({ commands: [command] }, { commands: [newer] });

    expect(plan.configuration.commands).toEqual([newer]);
  });

  test('keeps a newer local record', () => {
    const newer = { ...command, title: 'Inbox', updatedAt: LATER_TIMESTAMP };

    const plan = planMerge({ commands: [newer] }, { commands: [command] });

    expect(plan.configuration.commands).toEqual([newer]);
  });

  test('keeps the local record on equal timestamps', () => {
    const plan = planMerge({ commands: [command] }, { commands: [{ ...command, title: 'Inbox' }] });

    expect(plan.configuration.commands).toEqual([command]);
  });

  test('compares a place without updatedAt by createdAt', () => {
    const renamed = { ...place, name: 'Flat', updatedAt: LATER_TIMESTAMP };

    expect(planMerge({ places: [place] }, { places: [renamed] }).configuration.places).toEqual([
      renamed,
    ]);
  });

  test('resolves the backup’s dangling ids with local records', () => {
    const plan = planMerge({ commands: [command], places: [place] }, { scenes: [scene] });

    expect(plan).toMatchObject({ configuration: { scenes: [scene] }, warnings: [] });
  });

  test('replaces a repaired scene with its intact copy on equal timestamps', () => {
    const plan = planMerge(
      { commands: [command], scenes: [repairedScene] },
      { places: [place], scenes: [scene] },
    );

    expect(plan.configuration.scenes).toEqual([scene]);
  });

  test('keeps the local settings', () => {
    const otherCommand = buildCommand();
    const settings = { defaultCommandId: command.id, showLocationCard: false };

    const plan = planMerge(
      { commands: [command], settings },
      { commands: [otherCommand], settings: { defaultCommandId: otherCommand.id } },
    );

    expect(plan.configuration.settings).toMatchObject(settings);
  });

  test('adopts the backup’s default when there is none', () => {
    const plan = planMerge({ commands: [command] }, { settings: { defaultCommandId: command.id } });

    expect(plan.configuration.settings.defaultCommandId).toBe(command.id);
  });

  test('changes nothing when a collection would exceed the record limit', () => {
    const places = Array.from({ length: MAX_RECORD_COUNT }, () => buildPlace());

    const plan = planMerge({ places }, { commands: [command], places: [place] });

    expect(plan.overLimitCollection).toBe('places');
    expect(plan.configuration).toEqual(buildConfiguration({ places }));
  });
});

describe('replace', () => {
  test('removes the records that are only local', () => {
    const plan = planReplace({ commands: [command] }, { places: [place] });

    expect(plan.configuration).toMatchObject({ commands: [], places: [place] });
  });

  test('takes the portable settings, keeps lastBackupAt and clears lastRoute', () => {
    const lastRoute = { sceneId: null, commandId: null, at: LATER_TIMESTAMP, reason: 'none' };
    const portableSettings = { defaultCommandId: command.id, showLocationCard: false };

    const plan = planReplace(
      { settings: { lastBackupAt: LATER_TIMESTAMP, lastRoute } },
      { commands: [command], settings: { ...portableSettings, lastRoute } },
    );

    expect(plan.configuration.settings).toEqual({
      ...portableSettings,
      lastBackupAt: LATER_TIMESTAMP,
      lastRoute: null,
    });
  });
});

describe('dangling ids', () => {
  test('imports repair-missing-place.json with a warning and a disabled scene', () => {
    const text = readFileSync(join(__dirname, 'fixtures/repair-missing-place.json'), 'utf8');

    const plan = planImport(EMPTY_CONFIGURATION, parseBackup(text).backup, 'replace');

    expect(plan).toMatchObject({
      configuration: { scenes: [{ placeId: null, enabled: false, danglingReferences: ['place'] }] },
      warnings: [{ type: 'danglingScene', name: 'Morning commute', references: ['place'] }],
    });
  });

  test('records both references of a scene that lost its command and its place', () => {
    expect(planReplace({}, { scenes: [scene] }).configuration.scenes).toEqual([
      { ...repairedScene, commandId: null, danglingReferences: ['command', 'place'] },
    ]);
  });

  test('disables a scene whose commandId is null', () => {
    const plan = planReplace({}, { scenes: [buildScene({ commandId: null })] });

    expect(plan.configuration.scenes).toMatchObject([
      { enabled: false, danglingReferences: ['command'] },
    ]);
  });

  test('disables a scene that is marked as having lost its place', () => {
    const scenes = [{ ...repairedScene, enabled: true }];

    const plan = planReplace({}, { commands: [command], scenes });

    expect(plan.configuration.scenes).toEqual([repairedScene]);
  });

  test('does not warn about a scene that is already repaired locally', () => {
    const plan = planMerge({ commands: [command], scenes: [repairedScene] }, { scenes: [scene] });

    expect(plan.warnings).toEqual([]);
  });

  test('clears a dangling default with a warning', () => {
    expect(planReplace({}, { settings: { defaultCommandId: buildId() } })).toMatchObject({
      configuration: { settings: { defaultCommandId: null } },
      warnings: [{ type: 'danglingDefault' }],
    });
  });
});

describe('changes', () => {
  test('lists the added, updated and removed records and the changed settings', () => {
    const newCommand = buildCommand({ title: 'Maps' });

    const { changes } = planReplace(
      { commands: [command], places: [place] },
      {
        commands: [{ ...command, title: 'Inbox' }, newCommand],
        settings: { showLocationCard: false },
      },
    );

    expect(changes).toEqual({
      added: [{ collection: 'commands', id: newCommand.id, name: 'Maps' }],
      updated: [{ collection: 'commands', id: command.id, name: 'Inbox' }],
      removed: [{ collection: 'places', id: place.id, name: 'Home' }],
      settings: ['showLocationCard'],
    });
  });

  test('does not count a different key order as an update', () => {
    const reordered = Object.fromEntries(Object.entries(command).reverse());

    expect(planReplace({ commands: [command] }, { commands: [reordered] }).changes.updated).toEqual(
      [],
    );
  });
});
