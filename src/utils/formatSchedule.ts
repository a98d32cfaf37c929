import { ALL_WEEKDAYS } from '../domain/model/defaults';
import type { Scene } from '../domain/model/types';
import type { LocalTime } from '../domain/routing/getLocalTime';
import type { TimeFormatter } from './createTimeFormatter';
import { joinDetails } from './formatText';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** `length` abbreviates the name to that many letters. */
export function getWeekdayName(weekday: number, length?: number): string {
  return (WEEKDAY_NAMES[weekday - 1] ?? '').slice(0, length);
}

export function isEveryDay(weekdays: number[]): boolean {
  return weekdays.length === 0 || weekdays.length === ALL_WEEKDAYS.length;
}

/** "Every day", "Mon–Fri", "Mon, Wed, Fri". `weekdays` is ascending. */
export function formatWeekdays(weekdays: number[]): string {
  if (isEveryDay(weekdays)) {
    return 'Every day';
  }
  const rangeStarts = weekdays.filter((weekday) => !weekdays.includes(weekday - 1));
  const rangeEnds = weekdays.filter((weekday) => !weekdays.includes(weekday + 1));
  return rangeStarts
    .map((start, index) => {
      const end = rangeEnds[index] ?? start;
      const separator = end - start === 1 ? ', ' : '–';
      return [...new Set([start, end])].map((day) => getWeekdayName(day, 3)).join(separator);
    })
    .join(', ');
}

/** "Mon–Fri · 07:30–09:30". */
export function formatSchedule(
  { weekdays, startMinute, endMinute }: Pick<Scene, 'weekdays' | 'startMinute' | 'endMinute'>,
  { formatMinuteRange }: TimeFormatter,
): string {
  const isAnyTime = startMinute === null || endMinute === null;
  return joinDetails(
    formatWeekdays(weekdays),
    isAnyTime ? 'Any time' : formatMinuteRange(startMinute, endMinute),
  );
}

/** "Tuesday 08:42". */
export function formatLocalTime(localTime: LocalTime, { formatMinute }: TimeFormatter): string {
  return `${getWeekdayName(localTime.weekday)} ${formatMinute(localTime.minuteOfDay)}`;
}
