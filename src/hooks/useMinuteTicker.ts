import { useEffect } from 'react';
import { selectDeviceTime, selectIsAppInBackground } from '../store/device/deviceSlice';
import { refreshTime } from '../store/device/refreshTime';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

const MS_PER_MINUTE = 60_000;

/** Refreshes the store's time at each minute boundary while the app is visible. */
export function useMinuteTicker(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const deviceTime = useAppSelector(selectDeviceTime);
  const isAppInBackground = useAppSelector(selectIsAppInBackground);

  useEffect(() => {
    if (isAppInBackground) {
      return undefined;
    }
    const nextMinuteMs = (Math.floor(deviceTime.nowMs / MS_PER_MINUTE) + 1) * MS_PER_MINUTE;
    const delayMs = Math.min(nextMinuteMs - clock.getNowMs(), MS_PER_MINUTE);
    const timer = setTimeout(() => dispatch(refreshTime()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, deviceTime, dispatch, isAppInBackground]);
}
