import fc from 'fast-check';
import {
  configurationArbitrary,
  positionArbitrary,
  PROPERTY_OPTIONS,
} from '../../../dev/testing/arbitraries';
import { buildPlace, buildScene } from '../../../dev/testing/builders';
import { ALL_WEEKDAYS } from '../model/defaults';
import { getBoundaryMinutes } from './buildDayTimeline';
import { compareScenes } from './compareScenes';
import { findShadowingScene } from './findShadowingScene';
import { resolveRoute } from './resolveRoute';

const home = buildPlace();
const place111MAway = buildPlace({ lat: home.lat + 0.001 });

test.each([
  ['any time covers a window', {}, { startMinute: 60, endMinute: 120 }, true],
  [
    'an overnight window covers its early part',
    { startMinute: 1320, endMinute: 120 },
    { startMinute: 0, endMinute: 120 },
    true,
  ],
  [
    'a window that ends one minute early',
    { startMinute: 60, endMinute: 119 },
    { startMinute: 60, endMinute: 120 },
    false,
  ],
  ['fewer weekdays', { weekdays: [1] }, { weekdays: [1, 2] }, false],
  ['a disabled outranking scene', { enabled: false }, {}, false],
  ['a disabled outranked scene', {}, { enabled: false }, false],
  ['anywhere covers a place', {}, { placeId: home.id }, true],
  ['a place against anywhere', { placeId: home.id, radiusM: 5000 }, {}, false],
  ['the same circle', { placeId: home.id }, { placeId: home.id }, true],
  [
    'a circle inside another',
    { placeId: home.id, radiusM: 320 },
    { placeId: place111MAway.id },
    true,
  ],
  [
    'circles that only overlap',
    { placeId: home.id, radiusM: 300 },
    { placeId: place111MAway.id },
    false,
  ],
])('%s', (_name, outerOverrides, innerOverrides, expectedIsShadowed) => {
  const outer = buildScene({ priority: 51, ...outerOverrides });
  const inner = buildScene(innerOverrides);
  const shadowingScene = findShadowingScene(inner, [outer, inner], [home, place111MAway]);
  expect(shadowingScene === outer).toBe(expectedIsShadowed);
});

test('no flagged scene is ever the best match', () => {
  fc.assert(
    fc.property(configurationArbitrary, positionArbitrary, (configuration, position) => {
      const { scenes, places } = configuration;
      const rankedScenes = [...scenes].sort(compareScenes);
      const flaggedIds = scenes
        .filter((scene) => findShadowingScene(scene, rankedScenes, places))
        .map(({ id }) => id);
      fc.pre(flaggedIds.length > 0);
      const fixes = [null, position, ...places.map((place) => ({ ...place, accuracyM: 0 }))];
      const bestMatchIds = ALL_WEEKDAYS.flatMap((weekday) =>
        getBoundaryMinutes(scenes).flatMap((minuteOfDay) =>
          fixes.map((fix) => resolveRoute(configuration, { weekday, minuteOfDay }, fix).sceneId),
        ),
      );
      expect(bestMatchIds.filter((id) => flaggedIds.includes(id))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
