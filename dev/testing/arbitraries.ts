import fc from 'fast-check';
import { ALL_WEEKDAYS } from '../../src/domain/model/defaults';
import { buildCommand, buildConfiguration, buildPlace, buildScene } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

// Value ranges are narrow so that overlaps and ties are frequent.

const coordinateArbitrary = fc.record({
  lat: fc.integer({ min: 0, max: 20 }).map((step) => 51.5 + step * 0.001),
  lon: fc.integer({ min: 0, max: 20 }).map((step) => -0.1 + step * 0.001),
});

const timestampArbitrary = fc
  .integer({ min: 1, max: 4 })
  .map((day) => `2027-01-0${day}T12:00:00.000Z`);

const minuteArbitrary = fc.oneof(
  fc.constantFrom(0, 480, 720, 1320, 1439),
  fc.integer({ min: 0, max: 1439 }),
);

const timeWindowArbitrary = fc.oneof(
  fc.constant({ startMinute: null, endMinute: null }),
  fc
    .record({ startMinute: minuteArbitrary, endMinute: minuteArbitrary })
    .filter(({ startMinute, endMinute }) => startMinute !== endMinute),
);

export const localTimeArbitrary = fc.record({
  weekday: fc.integer({ min: 1, max: 7 }),
  minuteOfDay: minuteArbitrary,
});

export const positionArbitrary = fc
  .tuple(coordinateArbitrary, fc.constantFrom(0, 12, 200, 3000))
  .map(([coordinate, accuracyM]) => ({ ...coordinate, accuracyM }));

function createSceneArbitrary(commands, places) {
  return fc
    .tuple(
      timeWindowArbitrary,
      fc.record({
        commandId: fc.constantFrom(...commands.map(({ id }) => id)),
        placeId: fc.constantFrom(null, ...places.map(({ id }) => id)),
        weekdays: fc.subarray(ALL_WEEKDAYS),
        radiusM: fc.constantFrom(50, 200, 800, 5000),
        priority: fc.constantFrom(0, 50, 51, 100),
        enabled: fc.constantFrom(true, true, true, false),
        updatedAt: timestampArbitrary,
      }),
    )
    .map(([timeWindow, fields]) => buildScene({ ...timeWindow, ...fields }));
}

/** A valid configuration with no dangling reference. */
export const configurationArbitrary = fc
  .tuple(
    fc.array(fc.record({ updatedAt: timestampArbitrary }).map(buildCommand), {
      minLength: 1,
      maxLength: 4,
    }),
    fc.array(coordinateArbitrary.map(buildPlace), { maxLength: 3 }),
  )
  .chain(([commands, places]) =>
    fc
      .tuple(
        fc.array(createSceneArbitrary(commands, places), { maxLength: 10 }),
        fc.constantFrom(null, commands[0].id),
      )
      .map(([scenes, defaultCommandId]) =>
        buildConfiguration({ commands, places, scenes, settings: { defaultCommandId } }),
      ),
  );
