import type { AppThunk } from '../types';
import { timeRefreshed } from './deviceSlice';

export function refreshTime(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const nowMs = clock.getNowMs();
    dispatch(
      timeRefreshed({
        nowMs,
        utcOffsetMinutes: clock.getUtcOffsetMinutes(nowMs),
        uses24HourClock: clock.uses24HourClock(),
      }),
    );
  };
}
