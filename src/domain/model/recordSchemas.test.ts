import { parse, safeParse } from 'valibot';
import { buildCommand, buildPlace, buildScene } from '../../../dev/testing/builders';
import { commandSchema, placeSchema, sceneDraftSchema, sceneSchema } from './recordSchemas';

function getInvalidFields(schema, record) {
  return (safeParse(schema, record).issues ?? []).map((issue) => issue.path[0].key);
}

test.each([
  [{ title: '🚇'.repeat(40) }, []],
  [{ title: '🚇'.repeat(41) }, ['title']],
  [{ title: '  ' }, ['title']],
  [{ url: 'data:,x' }, ['url']],
  [{ color: 'not a colour' }, ['color']],
])('a command with %j has the invalid fields %j', (overrides, expectedFields) => {
  expect(getInvalidFields(commandSchema, buildCommand(overrides))).toEqual(expectedFields);
});

test.each([
  [{ name: 'x'.repeat(60), address: null }, []],
  [{ name: 'x'.repeat(61) }, ['name']],
  [{ address: 'x'.repeat(201) }, ['address']],
  [{ lat: 90.1 }, ['lat']],
  [{ lon: -180.1 }, ['lon']],
])('a place with %j has the invalid fields %j', (overrides, expectedFields) => {
  expect(getInvalidFields(placeSchema, buildPlace(overrides))).toEqual(expectedFields);
});

test.each([
  [{ radiusM: 50, priority: 0, startMinute: 0, endMinute: 1439 }, []],
  [{ radiusM: 5000, priority: 100, commandId: null, danglingReferences: null }, []],
  [{ radiusM: 49 }, ['radiusM']],
  [{ radiusM: 5001 }, ['radiusM']],
  [{ priority: 101 }, ['priority']],
  [{ weekdays: [0] }, ['weekdays']],
  [{ startMinute: 60 }, ['endMinute']],
  [{ startMinute: 60, endMinute: 60 }, ['endMinute']],
  [{ startMinute: 60, endMinute: 1440 }, ['endMinute']],
])('a scene with %j has the invalid fields %j', (overrides, expectedFields) => {
  expect(getInvalidFields(sceneSchema, buildScene(overrides))).toEqual(expectedFields);
});

test('a link is stored without a pasted zero-width space', () => {
  expect(parse(commandSchema, buildCommand({ url: ' \u200bslack://open' })).url).toBe(
    'slack://open',
  );
});

test('a blank address is stored as null', () => {
  expect(parse(placeSchema, buildPlace({ address: ' ' })).address).toBeNull();
});

test('a scene draft requires a command', () => {
  expect(getInvalidFields(sceneDraftSchema, buildScene({ commandId: null }))).toEqual([
    'commandId',
  ]);
});

test.each(['2027-01-05T02:00:00+08:00', '2027-01-04 18:00:00Z', '2027-01-04T18:00Z'])(
  'the timestamp %s is stored in UTC',
  (updatedAt) => {
    expect(parse(commandSchema, buildCommand({ updatedAt })).updatedAt).toBe(
      '2027-01-04T18:00:00.000Z',
    );
  },
);
