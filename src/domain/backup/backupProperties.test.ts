import fc from 'fast-check';
import {
  configurationArbitrary,
  localTimeArbitrary,
  positionArbitrary,
  PROPERTY_OPTIONS,
} from '../../../dev/testing/arbitraries';
import { EMPTY_CONFIGURATION } from '../model/defaults';
import { resolveRoute } from '../routing/resolveRoute';
import { countChanges } from './diffConfigurations';
import { parseBackup } from './parseBackup';
import { planImport } from './planImport';
import { serializeBackup } from './serializeBackup';

const modeArbitrary = fc.constantFrom('merge', 'replace');

/** Drops some records and gives the others an arbitrary `updatedAt`. */
function createEditedRecordsArbitrary(records) {
  const updatedAtArbitrary = fc.constantFrom(
    ...[1, 2, 3, 4].map((day) => `2027-01-0${day}T12:00:00.000Z`),
  );
  return fc
    .subarray(records)
    .chain((keptRecords) =>
      fc.tuple(
        ...keptRecords.map((record) =>
          updatedAtArbitrary.map((updatedAt) => ({ ...record, updatedAt })),
        ),
      ),
    );
}

/** A copy that shares ids with `configuration` and can have dangling ids. */
function createEditedCopyArbitrary({ commands, places, scenes, settings }) {
  return fc.record({
    commands: createEditedRecordsArbitrary(commands),
    places: createEditedRecordsArbitrary(places),
    scenes: createEditedRecordsArbitrary(scenes),
    settings: fc.constant(settings),
  });
}

const importArbitrary = configurationArbitrary.chain((source) =>
  fc.record({
    local: createEditedCopyArbitrary(source).map(
      (copy) => planImport(EMPTY_CONFIGURATION, copy, 'replace').configuration,
    ),
    backup: createEditedCopyArbitrary(source),
  }),
);

function exportAndReplace(source, local) {
  return planImport(local, parseBackup(serializeBackup(source, 0)).backup, 'replace').configuration;
}

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

test('restores every record by export and replace', () => {
  assertProperty(configurationArbitrary, configurationArbitrary, (source, local) => {
    expect(exportAndReplace(source, local)).toEqual(source);
  });
});

test('restores repaired scenes by export and replace', () => {
  assertProperty(importArbitrary, ({ local }) => {
    expect(exportAndReplace(local, EMPTY_CONFIGURATION)).toEqual(local);
  });
});

test('restores every routing result by export and replace', () => {
  assertProperty(
    configurationArbitrary,
    localTimeArbitrary,
    fc.option(positionArbitrary),
    (source, localTime, position) => {
      const restored = exportAndReplace(source, EMPTY_CONFIGURATION);

      expect(resolveRoute(restored, localTime, position)).toEqual(
        resolveRoute(source, localTime, position),
      );
    },
  );
});

test('changes nothing by merging twice', () => {
  assertProperty(importArbitrary, ({ local, backup }) => {
    const firstPlan = planImport(local, backup, 'merge');

    const secondPlan = planImport(firstPlan.configuration, backup, 'merge');

    expect(secondPlan.configuration).toEqual(firstPlan.configuration);
    expect(countChanges(secondPlan.changes)).toBe(0);
  });
});

test('removes no record by merging', () => {
  assertProperty(importArbitrary, ({ local, backup }) => {
    const getIds = ({ commands, places, scenes }) =>
      [...commands, ...places, ...scenes].map(({ id }) => id);

    expect(getIds(planImport(local, backup, 'merge').configuration)).toEqual(
      expect.arrayContaining(getIds(local)),
    );
  });
});

test('leaves no dangling id', () => {
  assertProperty(importArbitrary, modeArbitrary, ({ local, backup }, mode) => {
    const { commands, places, scenes, settings } = planImport(local, backup, mode).configuration;

    expect([null, ...commands.map(({ id }) => id)]).toEqual(
      expect.arrayContaining([
        settings.defaultCommandId,
        ...scenes.map((scene) => scene.commandId),
      ]),
    );
    expect([null, ...places.map(({ id }) => id)]).toEqual(
      expect.arrayContaining(scenes.map((scene) => scene.placeId)),
    );
  });
});

test('leaves no enabled scene without a command', () => {
  assertProperty(importArbitrary, modeArbitrary, ({ local, backup }, mode) => {
    const { scenes } = planImport(local, backup, mode).configuration;

    expect(scenes.filter((scene) => scene.enabled && scene.commandId === null)).toEqual([]);
  });
});

describe('parseBackup never throws', () => {
  const textArbitrary = configurationArbitrary.map((source) => serializeBackup(source, 0));

  /** Replaces the value of one key, at any depth, with arbitrary JSON. */
  const replacedValueArbitrary = fc
    .tuple(textArbitrary, fc.nat(120), fc.jsonValue())
    .map(([text, targetIndex, replacement]) => {
      let index = 0;
      return JSON.stringify(JSON.parse(text), (_key, value) =>
        index++ === targetIndex ? replacement : value,
      );
    });

  const splicedTextArbitrary = fc
    .tuple(textArbitrary, fc.nat(1000), fc.nat(20), fc.string({ unit: 'binary' }))
    .map(
      ([text, start, length, insertion]) =>
        text.slice(0, start) + insertion + text.slice(start + length),
    );

  test.each([
    ['arbitrary text', fc.string({ unit: 'binary' })],
    ['arbitrary JSON', fc.json()],
    ['a backup with one arbitrary value', replacedValueArbitrary],
    ['a backup with spliced text', splicedTextArbitrary],
  ])('on %s', (_description, arbitrary) => {
    assertProperty(arbitrary, (text) => {
      expect(() => parseBackup(text)).not.toThrow();
    });
  });
});
