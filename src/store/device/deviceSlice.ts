import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppState } from '../../services/appLifecycle';

export interface DeviceTime {
  nowMs: number;
  utcOffsetMinutes: number;
  uses24HourClock: boolean;
}

interface DeviceState {
  appState: AppState;
  /** What the screens display, refreshed each minute. Routing reads the clock itself. */
  time: DeviceTime;
}

const initialState: DeviceState = {
  appState: 'inactive',
  time: { nowMs: 0, utcOffsetMinutes: 0, uses24HourClock: true },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appStateChanged(state, { payload }: PayloadAction<AppState>) {
      state.appState = payload;
    },
    timeRefreshed(state, { payload }: PayloadAction<DeviceTime>) {
      state.time = payload;
    },
  },
  selectors: {
    selectIsAppActive: (state) => state.appState === 'active',
    selectIsAppInBackground: (state) => state.appState === 'background',
    selectDeviceTime: (state) => state.time,
  },
});

export const { appStateChanged, timeRefreshed } = deviceSlice.actions;
export const { selectIsAppActive, selectIsAppInBackground, selectDeviceTime } =
  deviceSlice.selectors;
