import { FakeClock } from '../../dev/fakes/fakeClock';
import { createTimeFormatter } from './createTimeFormatter';
import { formatSchedule, formatWeekdays } from './formatSchedule';

test.each([
  [[], 'Every day'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[6, 7], 'Sat, Sun'],
  [[1, 3, 4, 5, 7], 'Mon, Wed–Fri, Sun'],
])('the weekdays %j read "%s"', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});

test.each([
  [null, null, true, 'Every day · Any time'],
  [1320, 0, true, 'Every day · 22:00–midnight'],
  [0, 750, false, 'Every day · 12:00\u00a0AM–12:30\u00a0PM'],
])(
  'the window %s–%s with uses24HourClock = %s reads "%s"',
  (startMinute, endMinute, uses24HourClock, expectedText) => {
    const formatter = createTimeFormatter(new FakeClock(), uses24HourClock);
    expect(formatSchedule({ weekdays: [], startMinute, endMinute }, formatter)).toBe(expectedText);
  },
);
