import { parseBackup } from '../../src/domain/backup/parseBackup';
import { serializeBackup } from '../../src/domain/backup/serializeBackup';
import commuterBackup from './commuter-backup.json';
import { createLargeConfiguration } from './createLargeConfiguration';
import { FIXED_PLACES } from './fixedPlaces';
import { renameWithLongNames } from './renameWithLongNames';

test.each([
  ['large', createLargeConfiguration()],
  ['long names', renameWithLongNames(commuterBackup)],
])('the %s configuration is a valid backup', (_name, configuration) => {
  const { commands, places, scenes } = configuration;

  expect(parseBackup(serializeBackup(configuration, 0))).toMatchObject({
    ok: true,
    warnings: [],
    backup: { commands, places, scenes },
  });
});

test('the same seed gives the same large configuration', () => {
  expect(createLargeConfiguration(20, 7)).toEqual(createLargeConfiguration(20, 7));
});

test('the geocoder has the places of the commuter backup', () => {
  expect(commuterBackup.places).toMatchObject(FIXED_PLACES);
});
