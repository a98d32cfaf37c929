import type { DanglingReference } from '../model/types';
import type { CollectionName } from './backupFormat';

export type ImportWarning =
  | { type: 'duplicateId'; collection: CollectionName; name: string }
  | { type: 'danglingScene'; name: string; references: DanglingReference[]; wasEnabled: boolean }
  | { type: 'danglingDefault' };
