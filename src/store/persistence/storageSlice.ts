import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LoadFailure } from './documents';

interface StorageState {
  /** While false, the configuration in the store is a placeholder and is never written. */
  isLoaded: boolean;
  loadFailure: LoadFailure | null;
  hasWriteFailed: boolean;
}

const initialState: StorageState = { isLoaded: false, loadFailure: null, hasWriteFailed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    /** Storage holds the configuration that the store holds. */
    storageSynchronized(state) {
      state.isLoaded = true;
      state.loadFailure = null;
      state.hasWriteFailed = false;
    },
    loadFailed(state, { payload }: PayloadAction<LoadFailure>) {
      state.loadFailure = payload;
    },
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
  },
  selectors: {
    selectIsLoaded: (state) => state.isLoaded,
    selectLoadFailure: (state) => state.loadFailure,
    selectHasWriteFailed: (state) => state.hasWriteFailed,
  },
});

export const { storageSynchronized, loadFailed, writeFailed } = storageSlice.actions;
export const { selectIsLoaded, selectLoadFailure, selectHasWriteFailed } = storageSlice.selectors;
