import { useMemo } from 'react';
import { selectDeviceTime } from '../store/device/deviceSlice';
import { createTimeFormatter, type TimeFormatter } from '../utils/createTimeFormatter';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Formats in the device's time zone and 12- or 24-hour setting. */
export function useTimeFormatter(): TimeFormatter {
  const { clock } = useServices();
  const uses24HourClock = useAppSelector((state) => selectDeviceTime(state).uses24HourClock);
  return useMemo(() => createTimeFormatter(clock, uses24HourClock), [clock, uses24HourClock]);
}
