import fc from 'fast-check';
import {
  configurationArbitrary,
  localTimeArbitrary,
  PROPERTY_OPTIONS,
} from '../../../dev/testing/arbitraries';
import { buildConfiguration, buildScene } from '../../../dev/testing/builders';
import { findSegmentIndex } from './buildDayTimeline';
import { buildWeekTimeline } from './buildWeekTimeline';
import { resolveRoute } from './resolveRoute';

function getMondaySegments(...sceneOverrides) {
  const [monday] = buildWeekTimeline(
    buildConfiguration({ scenes: sceneOverrides.map(buildScene) }),
    null,
  );
  return monday.map(({ startMinute, endMinute, scene }) => [startMinute, endMinute, scene?.name]);
}

test('a higher priority splits the scene that it overlaps', () => {
  expect(
    getMondaySegments(
      { name: 'Low' },
      { name: 'High', priority: 51, startMinute: 600, endMinute: 615 },
    ),
  ).toEqual([
    [0, 600, 'Low'],
    [600, 615, 'High'],
    [615, 1440, 'Low'],
  ]);
});

test('an outranked scene does not split the best match', () => {
  expect(
    getMondaySegments({ name: 'High' }, { priority: 49, startMinute: 600, endMinute: 615 }),
  ).toEqual([[0, 1440, 'High']]);
});

test('an overnight window covers both ends of its day', () => {
  expect(
    getMondaySegments({ name: 'Night', weekdays: [1], startMinute: 1320, endMinute: 120 }),
  ).toEqual([
    [0, 120, 'Night'],
    [120, 1320, undefined],
    [1320, 1440, 'Night'],
  ]);
});

test('the week agrees with resolveRoute at every sampled minute and place', () => {
  const sampleArbitrary = fc.array(localTimeArbitrary, { minLength: 30, maxLength: 30 });
  fc.assert(
    fc.property(configurationArbitrary, sampleArbitrary, (configuration, localTimes) => {
      for (const place of [null, ...configuration.places]) {
        const week = buildWeekTimeline(configuration, place);
        const fix = place && { ...place, accuracyM: 0 };
        const timelineSceneIds = localTimes.map(({ weekday, minuteOfDay }) => {
          const daySegments = week[weekday - 1];
          return daySegments[findSegmentIndex(daySegments, minuteOfDay)].scene?.id ?? null;
        });
        expect(timelineSceneIds).toEqual(
          localTimes.map((localTime) => resolveRoute(configuration, localTime, fix).sceneId),
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});
