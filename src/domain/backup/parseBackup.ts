import * as v from 'valibot';
import { MAX_FILE_SIZE_BYTES, MAX_RECORD_COUNT } from '../model/limits';
import { commandSchema, placeSchema, sceneSchema } from '../model/recordSchemas';
import type { CollectionName } from '../model/types';
import {
  createFieldError,
  createFileError,
  createRecordCountError,
  createRecordError,
  type BackupError,
} from './backupErrors';
import { BACKUP_VERSION, getRecordName, type Backup, type BackupRecord } from './backupFormat';
import { envelopeSchema, headerSchema } from './backupSchema';
import type { ImportWarning } from './importWarning';
import { mergeRecords } from './mergeRecords';
import { parseJsonText } from './parseJsonText';

interface Failure {
  ok: false;
  error: BackupError;
}

export type ParseBackupResult = { ok: true; backup: Backup; warnings: ImportWarning[] } | Failure;

const VALIDATION_CONFIG = { abortEarly: true };

function createFailure(error: BackupError): Failure {
  return { ok: false, error };
}

function findDuplicateIds(records: BackupRecord[]): Set<string> {
  const seenIds = new Set<string>();
  const duplicateIds = new Set<string>();
  for (const { id } of records) {
    (seenIds.has(id) ? duplicateIds : seenIds).add(id);
  }
  return duplicateIds;
}

function parseCollection<T extends BackupRecord>(
  collection: CollectionName,
  schema: v.GenericSchema<unknown, T>,
  inputs: unknown[],
): { ok: true; records: T[]; warnings: ImportWarning[] } | Failure {
  if (inputs.length > MAX_RECORD_COUNT) {
    return createFailure(createRecordCountError(collection, inputs.length));
  }

  const validRecords: T[] = [];
  for (const [index, input] of inputs.entries()) {
    const result = v.safeParse(schema, input, VALIDATION_CONFIG);
    if (!result.success) {
      const [{ path, message: issueMessage }] = result.issues;
      const fields = input as Record<string, unknown> | null;
      const name = fields?.title ?? fields?.name;
      // An input that is not an object has no path. It lacks every field, and `id` is the first.
      const field = path ? String(path[0].key) : 'id';
      return createFailure(createRecordError({ collection, index, name, field, issueMessage }));
    }
    validRecords.push(result.output);
  }

  const duplicateIds = findDuplicateIds(validRecords);
  const records = mergeRecords(validRecords);
  const warnings = records
    .filter(({ id }) => duplicateIds.has(id))
    .map((record) => ({ type: 'duplicateId' as const, collection, name: getRecordName(record) }));
  return { ok: true, records, warnings };
}

function parseEnvelope(
  value: unknown,
): { ok: true; envelope: v.InferOutput<typeof envelopeSchema> } | Failure {
  if (!v.is(headerSchema, value)) {
    return createFailure(createFileError('notBackup'));
  }
  if (typeof value.version === 'number' && value.version > BACKUP_VERSION) {
    return createFailure(createFileError('newerVersion'));
  }
  const result = v.safeParse(envelopeSchema, value, VALIDATION_CONFIG);
  if (!result.success) {
    const [issue] = result.issues;
    return createFailure(createFieldError(v.getDotPath(issue) ?? '', issue.message));
  }
  return { ok: true, envelope: result.output };
}

/**
 * Validates and normalises the text of a backup. Never throws.
 * Dangling ids are kept, because a merge can resolve them with local records.
 */
export function parseBackup(text: string): ParseBackupResult {
  // A UTF-16 unit takes at least one byte in UTF-8.
  if (text.length > MAX_FILE_SIZE_BYTES) {
    return createFailure(createFileError('tooLarge'));
  }
  const json = parseJsonText(text);
  if (!json.ok) {
    return json;
  }
  const envelopeResult = parseEnvelope(json.value);
  if (!envelopeResult.ok) {
    return envelopeResult;
  }

  const { envelope } = envelopeResult;
  const commands = parseCollection('commands', commandSchema, envelope.commands);
  if (!commands.ok) {
    return commands;
  }
  const places = parseCollection('places', placeSchema, envelope.places);
  if (!places.ok) {
    return places;
  }
  const scenes = parseCollection('scenes', sceneSchema, envelope.scenes);
  if (!scenes.ok) {
    return scenes;
  }

  return {
    ok: true,
    backup: {
      ...envelope,
      commands: commands.records,
      places: places.records,
      scenes: scenes.records,
    },
    warnings: [...commands.warnings, ...places.warnings, ...scenes.warnings],
  };
}
