import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_CONFIGURATION } from '../../domain/model/defaults';
import type {
  CollectionName,
  Command,
  Configuration,
  Place,
  Scene,
  Settings,
} from '../../domain/model/types';

/** Replaces each record that has the id of a saved one, and appends the other saved records. */
function upsertRecords<T extends { id: string }>(records: T[], savedRecords: T[]): T[] {
  return Array.from(
    new Map([...records, ...savedRecords].map((record) => [record.id, record])).values(),
  );
}

// The reducers read `original(state)`: iterating an Immer draft creates a proxy per record.
export const configurationSlice = createSlice({
  name: 'configuration',
  initialState: EMPTY_CONFIGURATION,
  reducers: {
    configurationReplaced: (_state, { payload }: PayloadAction<Configuration>) => payload,
    commandsSaved(state, { payload }: PayloadAction<Command[]>) {
      state.commands = upsertRecords(original(state).commands, payload);
    },
    placeSaved(state, { payload }: PayloadAction<Place>) {
      state.places = upsertRecords(original(state).places, [payload]);
    },
    sceneSaved(state, { payload }: PayloadAction<Scene>) {
      state.scenes = upsertRecords(original(state).scenes, [payload]);
    },
    recordDeleted(state, { payload }: PayloadAction<{ collection: CollectionName; id: string }>) {
      const records: { id: string }[] = original(state)[payload.collection];
      const remainingRecords = records.filter(({ id }) => id !== payload.id);
      Object.assign(state, { [payload.collection]: remainingRecords });
    },
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.settings, payload);
    },
  },
});

export const {
  configurationReplaced,
  commandsSaved,
  placeSaved,
  sceneSaved,
  recordDeleted,
  settingsChanged,
} = configurationSlice.actions;
