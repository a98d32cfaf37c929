import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** Renaming the database would hide every user's data. */
const DATABASE_NAME = 'cuehop';

// Unlike the package's default export, this storage writes `setMany` in one transaction.
const database = createAsyncStorage(DATABASE_NAME);

export const storage: KeyValueStorage = {
  async getMany(keys) {
    const values = await database.getMany(keys);
    return Object.fromEntries(keys.map((key) => [key, values[key] ?? null]));
  },
  setMany: (entries) => database.setMany(entries),
};
