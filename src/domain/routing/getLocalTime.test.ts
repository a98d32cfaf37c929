import { getLocalTime } from './getLocalTime';

test.each([
  ['2027-01-11T00:00:00Z', 0, { weekday: 1, minuteOfDay: 0 }],
  ['2027-01-10T23:59:59Z', 0, { weekday: 7, minuteOfDay: 1439 }],
  ['2027-01-10T20:00:00Z', 345, { weekday: 1, minuteOfDay: 105 }],
  ['2027-01-11T03:00:00Z', -480, { weekday: 7, minuteOfDay: 1140 }],
  ['2027-01-11T03:00:00Z', 15, { weekday: 1, minuteOfDay: 195 }],
])('%s at offset %d is %j', (isoTime, utcOffsetMinutes, expectedLocalTime) => {
  expect(getLocalTime(Date.parse(isoTime), utcOffsetMinutes)).toEqual(expectedLocalTime);
});
