import { buildFix, buildPlace, buildScene } from '../../../dev/testing/builders';
import { evaluateScene, isWithinRadius } from './evaluateScene';

const TUESDAY_NOON = { weekday: 2, minuteOfDay: 720 };

function getMatchStatus(overrides, localTime = TUESDAY_NOON) {
  return evaluateScene(buildScene(overrides), [], localTime, null).matchStatus;
}

test.each([
  [{}, 'matches'],
  [{ enabled: false }, 'disabled'],
  [{ commandId: null }, 'disabled'],
  [{ weekdays: [2] }, 'matches'],
  [{ weekdays: [1, 3] }, 'wrongDay'],
])('a scene with %j at Tuesday noon is %s', (overrides, expectedStatus) => {
  expect(getMatchStatus(overrides)).toBe(expectedStatus);
});

test.each([
  [480, 600, 479, 'notStarted'],
  [480, 600, 480, 'matches'],
  [480, 600, 599, 'matches'],
  [480, 600, 600, 'ended'],
  [1320, 120, 1319, 'notStarted'],
  [1320, 120, 1320, 'matches'],
  [1320, 120, 0, 'matches'],
  [1320, 120, 119, 'matches'],
  [1320, 120, 120, 'notStarted'],
  [1320, 0, 1439, 'matches'],
  [1320, 0, 0, 'notStarted'],
])('the window %d–%d at minute %d is %s', (startMinute, endMinute, minuteOfDay, expectedStatus) => {
  expect(getMatchStatus({ startMinute, endMinute }, { weekday: 2, minuteOfDay })).toBe(
    expectedStatus,
  );
});

test.each([
  [5, 'matches'],
  [6, 'wrongDay'],
])('a Friday overnight window at 01:00 on weekday %d is %s', (weekday, expectedStatus) => {
  const overrides = { weekdays: [5], startMinute: 1320, endMinute: 360 };
  expect(getMatchStatus(overrides, { weekday, minuteOfDay: 60 })).toBe(expectedStatus);
});

test.each([
  [230, 30, true],
  [230.1, 30, false],
  [400, 5000, true],
  [400.1, 5000, false],
])(
  '%d m from a 200 m radius with accuracy %d m is within: %s',
  (distanceM, accuracyM, expected) => {
    expect(isWithinRadius(distanceM, 200, accuracyM)).toBe(expected);
  },
);

describe('a scene with a place', () => {
  const place = buildPlace();
  const scene = buildScene({ placeId: place.id });

  test('is locationUnavailable without a fix', () => {
    expect(evaluateScene(scene, [place], TUESDAY_NOON, null).matchStatus).toBe(
      'locationUnavailable',
    );
  });

  test('reports the distance when it is too far', () => {
    const fix = buildFix({ lat: place.lat + 0.01 });
    expect(evaluateScene(scene, [place], TUESDAY_NOON, fix)).toEqual({
      matchStatus: 'tooFar',
      distanceM: expect.closeTo(1112, 0),
    });
  });

  test('does not match when its place is missing', () => {
    expect(evaluateScene(scene, [], TUESDAY_NOON, buildFix()).matchStatus).not.toBe('matches');
  });
});
