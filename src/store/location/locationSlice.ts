import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationFix } from '../../domain/model/types';
import type { LocationAuthorization, LocationPermission } from '../../services/locationProvider';

interface LocationState {
  /** Null until the first read completes. */
  permission: LocationPermission | null;
  isPrecise: boolean;
  /** The latest fix, of any age. */
  fix: LocationFix | null;
  pendingRequestCount: number;
  /** When the latest request ended, if it ended without a fix. */
  timedOutAtMs: number | null;
}

const initialState: LocationState = {
  permission: null,
  isPrecise: true,
  fix: null,
  pendingRequestCount: 0,
  timedOutAtMs: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    authorizationRead(state, { payload }: PayloadAction<LocationAuthorization>) {
      if (payload.permission !== 'granted' || payload.isPrecise !== state.isPrecise) {
        state.fix = null;
        state.timedOutAtMs = null;
      }
      state.permission = payload.permission;
      state.isPrecise = payload.isPrecise;
    },
    fixRequested(state) {
      state.pendingRequestCount += 1;
      state.timedOutAtMs = null;
    },
    fixRequestSettled(
      state,
      { payload }: PayloadAction<{ fix: LocationFix | null; nowMs: number }>,
    ) {
      state.pendingRequestCount -= 1;
      state.timedOutAtMs = payload.fix ? null : payload.nowMs;
      if (payload.fix && state.permission === 'granted') {
        state.fix = payload.fix;
      }
    },
  },
  selectors: {
    selectPermission: (state) => state.permission,
    selectIsPrecise: (state) => state.isPrecise,
    selectLatestFix: (state) => state.fix,
    selectIsLocating: (state) => state.pendingRequestCount > 0,
    selectHasFixTimedOut: (state) => state.timedOutAtMs !== null,
    selectTimedOutAtMs: (state) => state.timedOutAtMs,
    selectIsPermissionRefused: ({ permission }) =>
      permission === 'denied' || permission === 'servicesOff',
  },
});

export const { authorizationRead, fixRequested, fixRequestSettled } = locationSlice.actions;
export const {
  selectPermission,
  selectIsPrecise,
  selectLatestFix,
  selectIsLocating,
  selectHasFixTimedOut,
  selectTimedOutAtMs,
  selectIsPermissionRefused,
} = locationSlice.selectors;
