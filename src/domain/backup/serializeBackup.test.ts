import {
  buildCommand,
  buildConfiguration,
  buildId,
  buildPlace,
  buildScene,
} from '../../../dev/testing/builders';
import { parseCommandUrl } from '../links/parseCommandUrl';
import { ALL_WEEKDAYS } from '../model/defaults';
import * as limits from '../model/limits';
import { parseBackup } from './parseBackup';
import { serializeBackup } from './serializeBackup';

const EXPORTED_AT = '2027-01-09T21:14:00.000Z';

/** JSON writes a control character as a 6-byte escape, the longest form of one code point. */
function buildLargestText(length) {
  return '\u0001'.repeat(length);
}

function buildLongestUrl(character) {
  let url = 'a:';
  while (parseCommandUrl(url + character).ok) {
    url += character;
  }
  return url;
}

function buildLargestConfiguration(url) {
  const buildRecords = (buildRecord) =>
    Array.from({ length: limits.MAX_RECORD_COUNT }, buildRecord);
  const title = buildLargestText(limits.MAX_TITLE_LENGTH);
  const longestNumber = -0.0000012345678901234567;
  return buildConfiguration({
    commands: buildRecords(() =>
      buildCommand({
        title,
        url,
        icon: buildLargestText(limits.MAX_ICON_LENGTH),
        pinned: false,
        homeOrder: Number.MIN_SAFE_INTEGER,
      }),
    ),
    places: buildRecords(() =>
      buildPlace({
        name: buildLargestText(limits.MAX_PLACE_NAME_LENGTH),
        address: buildLargestText(limits.MAX_ADDRESS_LENGTH),
        lat: longestNumber,
        lon: longestNumber,
        updatedAt: EXPORTED_AT,
      }),
    ),
    scenes: buildRecords(() =>
      buildScene({
        name: title,
        weekdays: ALL_WEEKDAYS,
        startMinute: 1000,
        endMinute: 1001,
        placeId: buildId(),
        radiusM: limits.MAX_RADIUS_M,
        priority: limits.MAX_PRIORITY,
        enabled: false,
        danglingReferences: ['command', 'place'],
      }),
    ),
  });
}

test('writes indented JSON that starts with the format, the version and the export time', () => {
  const text = serializeBackup(buildConfiguration(), Date.parse(EXPORTED_AT));

  expect(text.split('\n').slice(0, 4)).toEqual([
    '{',
    '  "format": "launcher-backup",',
    '  "version": 1,',
    `  "exportedAt": "${EXPORTED_AT}",`,
  ]);
});

test.each(['"', '家', '🚇'])(
  'exports the largest configuration, with URLs of %s, to a file that imports',
  (character) => {
    const configuration = buildLargestConfiguration(buildLongestUrl(character));

    const text = serializeBackup(configuration, Date.parse(EXPORTED_AT));

    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(limits.MAX_FILE_SIZE_BYTES);
    expect(parseBackup(text).ok).toBe(true);
  },
);
