import type { CollectionName, DanglingReference } from '../model/types';

export type ImportWarning =
  | { type: 'duplicateId'; collection: CollectionName; name: string }
  | { type: 'danglingScene'; name: string; references: DanglingReference[]; wasEnabled: boolean }
  | { type: 'danglingDefault' };
