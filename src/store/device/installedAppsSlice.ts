import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface InstalledAppsState {
  /** Has only declared schemes: iOS does not answer for the others. */
  isInstalledByScheme: Partial<Record<string, boolean>>;
}

const initialState: InstalledAppsState = { isInstalledByScheme: {} };

export const installedAppsSlice = createSlice({
  name: 'installedApps',
  initialState,
  reducers: {
    installedAppsChecked(state, { payload }: PayloadAction<Record<string, boolean>>) {
      Object.assign(state.isInstalledByScheme, payload);
    },
  },
  selectors: { selectIsInstalledByScheme: (state) => state.isInstalledByScheme },
});

export const { installedAppsChecked } = installedAppsSlice.actions;
export const { selectIsInstalledByScheme } = installedAppsSlice.selectors;
