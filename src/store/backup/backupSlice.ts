import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Configuration } from '../../domain/model/types';

export const UNDO_SNAPSHOT_KEY = 'undoSnapshot';

export const IMPORT_SOURCES = ['file', 'icloud', 'undo'] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

/** The configuration that the latest import, restore or undo replaced. */
export interface UndoSnapshot {
  replacedBy: ImportSource;
  replacedAt: string;
  configuration: Configuration;
}

interface BackupState {
  undoSnapshot: UndoSnapshot | null;
}

const initialState: BackupState = { undoSnapshot: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    undoSnapshotChanged(state, { payload }: PayloadAction<UndoSnapshot | null>) {
      state.undoSnapshot = payload;
    },
  },
  selectors: { selectUndoSnapshot: (state) => state.undoSnapshot },
});

export const { undoSnapshotChanged } = backupSlice.actions;
export const { selectUndoSnapshot } = backupSlice.selectors;
