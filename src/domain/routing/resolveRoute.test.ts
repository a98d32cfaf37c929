import fc from 'fast-check';
import {
  configurationArbitrary,
  localTimeArbitrary,
  positionArbitrary,
  PROPERTY_OPTIONS,
} from '../../../dev/testing/arbitraries';
import {
  buildConfiguration,
  buildFix,
  buildPlace,
  buildScene,
} from '../../../dev/testing/builders';
import { isLocationRequired } from './isLocationRequired';
import { resolveRoute } from './resolveRoute';

const TUESDAY_NOON = { weekday: 2, minuteOfDay: 720 };
const LATER = '2027-01-05T00:00:00.000Z';
const place = buildPlace();
const placeId = place.id;

function resolveAtPlace(overrides) {
  return resolveRoute(
    buildConfiguration({ places: [place], ...overrides }),
    TUESDAY_NOON,
    buildFix(),
  );
}

test.each([
  ['a higher priority beats a place', { priority: 51 }, { placeId }],
  ['a place beats a later edit', { placeId }, { updatedAt: LATER }],
  ['a smaller radius beats a later edit', { placeId, radiusM: 100 }, { placeId, updatedAt: LATER }],
  ['radius is ignored without places', { updatedAt: LATER }, { radiusM: 50 }],
  ['a later edit beats a smaller id', { updatedAt: LATER }, {}],
  ['a full tie goes to the smaller id', { id: 'a' }, { id: 'b' }],
])('%s', (_name, winnerOverrides, loserOverrides) => {
  const loser = buildScene(loserOverrides);
  const winner = buildScene(winnerOverrides);
  expect(resolveAtPlace({ scenes: [loser, winner] }).sceneId).toBe(winner.id);
});

test('no match gives the default command', () => {
  expect(resolveAtPlace({ settings: { defaultCommandId: 'default-id' } })).toEqual({
    reason: 'default',
    sceneId: null,
    commandId: 'default-id',
  });
});

test('no match and no default gives the reason "none"', () => {
  expect(resolveAtPlace({})).toEqual({ reason: 'none', sceneId: null, commandId: null });
});

test('a place-bound scene outranked by a scene without a place requires no location', () => {
  const scenes = [buildScene({ placeId }), buildScene({ priority: 51 })];
  expect(isLocationRequired(buildConfiguration({ scenes }), TUESDAY_NOON)).toBe(false);
});

function assertForAnyTrigger(assertion) {
  fc.assert(
    fc.property(configurationArbitrary, localTimeArbitrary, positionArbitrary, assertion),
    PROPERTY_OPTIONS,
  );
}

test('skipping location never changes the best match', () => {
  assertForAnyTrigger((configuration, localTime, position) => {
    fc.pre(!isLocationRequired(configuration, localTime));
    expect(resolveRoute(configuration, localTime, null)).toEqual(
      resolveRoute(configuration, localTime, position),
    );
  });
});

test('the stored order of scenes never changes the best match', () => {
  assertForAnyTrigger((configuration, localTime, position) => {
    const reversed = { ...configuration, scenes: [...configuration.scenes].reverse() };
    expect(resolveRoute(reversed, localTime, position)).toEqual(
      resolveRoute(configuration, localTime, position),
    );
  });
});
