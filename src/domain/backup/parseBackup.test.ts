import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildCommand, buildPlace, buildScene } from '../../../dev/testing/builders';
import { MAX_FILE_SIZE_BYTES, MAX_RECORD_COUNT } from '../model/limits';
import { parseBackup } from './parseBackup';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

function readFixture(fileName) {
  return readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

const referenceText = readFixture('accept-reference.json');
const reference = JSON.parse(referenceText);

function parseWith(overrides) {
  return parseBackup(JSON.stringify({ ...reference, ...overrides }));
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeNonAscii(text) {
  return text.replace(/[^ -~\n]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`);
}

describe('a valid file', () => {
  test('opens the version 1 fixture with every field intact', () => {
    const text = readFixture('version-1-backup.json');

    expect(parseBackup(text)).toEqual({ ok: true, backup: JSON.parse(text), warnings: [] });
  });

  test.each(readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith('accept-')))(
    'reads %s as the reference',
    (fileName) => {
      expect(parseBackup(readFixture(fileName)).backup).toEqual(reference);
    },
  );

  test.each([
    ['minified', JSON.stringify(reference)],
    ['indented with tabs', JSON.stringify(reference, null, '\t')],
    ['with CR line ends', referenceText.replaceAll('\n', '\r')],
    ['with reversed keys', JSON.stringify(reference, reverseKeys)],
    ['with escaped non-ASCII text', escapeNonAscii(referenceText)],
    ['with escaped slashes', referenceText.replaceAll('/', '\\/')],
  ])('reads the reference %s', (_description, text) => {
    expect(parseBackup(text).backup).toEqual(reference);
  });

  test('keeps non-Latin text', () => {
    const places = [buildPlace({ name: '公司', address: 'شارع النيل' })];

    expect(parseWith({ places }).backup.places).toEqual(places);
  });

  test('keeps an id that names no record', () => {
    const { backup } = parseBackup(readFixture('repair-missing-place.json'));

    expect(backup.scenes).toEqual(reference.scenes);
  });

  test('uses the default settings when settings is absent', () => {
    expect(parseWith({ settings: undefined }).backup.settings).toEqual({
      defaultCommandId: null,
      showLocationCard: true,
      lastBackupAt: null,
      lastRoute: null,
    });
  });

  test.each([['yesterday'], [7], [[]], [{}], [{ at: reference.exportedAt, reason: 'unknown' }]])(
    'drops the malformed lastRoute %j',
    (lastRoute) => {
      expect(parseWith({ settings: { lastRoute } }).backup.settings.lastRoute).toBeNull();
    },
  );

  test('drops a malformed lastBackupAt', () => {
    const { backup } = parseWith({ settings: { lastBackupAt: 'never' } });

    expect(backup.settings.lastBackupAt).toBeNull();
  });
});

describe('duplicate ids', () => {
  const older = buildCommand({ title: 'Older', updatedAt: '2027-01-05T09:00:00+08:00' });
  const newer = { ...older, title: 'Newer', updatedAt: '2027-01-05T02:00:00.000Z' };

  test.each([
    ['first', [newer, older]],
    ['last', [older, newer]],
  ])('keeps the newest record when it is %s', (_position, commands) => {
    expect(parseWith({ commands }).backup.commands).toEqual([newer]);
  });

  test('warns once per id', () => {
    expect(parseWith({ commands: [older, newer, older] }).warnings).toEqual([
      { type: 'duplicateId', collection: 'commands', name: 'Newer' },
    ]);
  });
});

describe('an invalid file', () => {
  test.each([
    ['an empty file', '', 'empty'],
    ['a BOM and white space', '\ufeff \r\n', 'empty'],
    ['plain text', 'Shopping list', 'notJson'],
    ['rich text', '{\\rtf1\\ansi {\\fonttbl', 'notJson'],
    ['a trailing comma', referenceText.replace('"lastRoute": null', '$&,'), 'notJson'],
    ['a missing quote', referenceText.replace('"Mail"', '"Mail'), 'notJson'],
    ['a truncated file', readFixture('reject-truncated.json'), 'truncated'],
    ['UTF-16 LE', Buffer.from(referenceText, 'utf16le').toString(), 'wrongEncoding'],
    ['UTF-16 BE', Buffer.from(referenceText, 'utf16le').swap16().toString(), 'wrongEncoding'],
    ['another app’s JSON', '{"name":"app","version":3}', 'notBackup'],
    ['a JSON null', 'null', 'notBackup'],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 'notBackup'],
    ['a newer version', readFixture('reject-newer-version.json'), 'newerVersion'],
    ['a newer version’s layout', '{"format":"launcher-backup","version":2}', 'newerVersion'],
    ['an oversized file', referenceText.padEnd(MAX_FILE_SIZE_BYTES + 1), 'tooLarge'],
  ])('identifies %s', (_description, text, expectedCode) => {
    expect(parseBackup(text).error.code).toBe(expectedCode);
  });

  test('identifies truncation at every offset', () => {
    const text = JSON.stringify({ ...reference, note: 'a "}" and a \\' }, null, 2);

    const codes = Array.from(
      { length: text.length - 1 },
      (_, index) => parseBackup(text.slice(0, index + 1)).error.code,
    );

    expect(new Set(codes)).toEqual(new Set(['truncated']));
  });

  test('names a missing array', () => {
    expect(parseBackup(readFixture('reject-missing-scenes.json')).error.message).toBe(
      'This backup has a problem in “scenes”. This is required.',
    );
  });

  test.each([
    ['version', { version: '1' }],
    ['exportedAt', { exportedAt: '9/1/2027' }],
    ['places', { places: {} }],
    ['settings.showLocationCard', { settings: { showLocationCard: 'yes' } }],
  ])('names an invalid %s', (fieldPath, overrides) => {
    expect(parseWith(overrides).error.message).toContain(`“${fieldPath}”`);
  });

  test('names the record and the field of a script URL', () => {
    expect(parseBackup(readFixture('reject-script-url.json')).error.message).toBe(
      'Command 2 (“Mail”) has a problem in “url”. Links that start with javascript:, data: or file: can’t be opened.',
    );
  });

  test.each([
    ['Place 1 (“Home”) has a problem in “lat”', { places: [buildPlace({ lat: 91 })] }],
    ['Scene 1 (“Scene”) has a problem in “weekdays”', { scenes: [buildScene({ weekdays: [0] })] }],
    ['Scene 1 (“Scene”) has a problem in “endMinute”', { scenes: [buildScene({ endMinute: 5 })] }],
    ['Command 1 has a problem in “title”', { commands: [buildCommand({ title: ' ' })] }],
    ['Command 2 has a problem in “id”', { commands: [buildCommand(), null] }],
  ])('reports: %s', (expectedText, overrides) => {
    expect(parseWith(overrides).error.message).toContain(expectedText);
  });

  test('names the collection that exceeds the record limit', () => {
    const places = Array.from({ length: MAX_RECORD_COUNT + 1 }, () => buildPlace());

    expect(parseWith({ places }).error.message).toBe(
      'This backup has 1001 places. Cuehop holds at most 1000.',
    );
  });
});
