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
  /** The latest request ended without a fix. */
  hasTimedOut: boolean;
}

const initialState: LocationState = {
  permission: null,
  isPrecise: true,
  fix: null,
  pendingRequestCount: 0,
  hasTimedOut: false,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    authorizationRead(state, { payload }: PayloadAction<LocationAuthorization>) {
      if (payload.permission !== 'granted' || payload.isPrecise !== state.isPrecise) {
        state.fix = null;
        state.hasTimedOut = false;
      }
      state.permission = payload.permission;
      state.isPrecise = payload.isPrecise;
    },
    fixRequested(state) {
      state.pendingRequestCount += 1;
      state.hasTimedOut = false;
    },
    fixRequestSettled(state, { payload }: PayloadAction<LocationFix | null>) {
      state.pendingRequestCount -= 1;
      state.hasTimedOut = payload === null;
      if (payload && state.permission === 'granted') {
        state.fix = payload;
      }
    },
  },
  selectors: {
    selectPermission: (state) => state.permission,
    selectIsPrecise: (state) => state.isPrecise,
    selectLatestFix: (state) => state.fix,
    selectIsLocating: (state) => state.pendingRequestCount > 0,
    selectHasFixTimedOut: (state) => state.hasTimedOut,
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
  selectIsPermissionRefused,
} = locationSlice.selectors;
