import { findById } from '../model/indexById';
import { MAX_RECORD_COUNT } from '../model/limits';
import type { Configuration, Scene } from '../model/types';
import { COLLECTION_NAMES, type CollectionName } from './backupFormat';
import { diffConfigurations, type ConfigurationChanges } from './diffConfigurations';
import type { ImportWarning } from './importWarning';
import { mergeRecords } from './mergeRecords';
import { resolveSceneReferences } from './resolveSceneReferences';

export type ImportMode = 'merge' | 'replace';

export interface ImportPlan {
  /** The configuration after the import. It has no dangling id. */
  configuration: Configuration;
  changes: ConfigurationChanges;
  warnings: ImportWarning[];
  /** The collection that would exceed `MAX_RECORD_COUNT`. If set, the plan changes nothing. */
  overLimitCollection: CollectionName | null;
}

function mergeConfigurations(local: Configuration, backup: Configuration): Configuration {
  return {
    commands: mergeRecords([...local.commands, ...backup.commands]),
    places: mergeRecords([...local.places, ...backup.places]),
    scenes: mergeRecords([...local.scenes, ...backup.scenes]),
    settings: {
      ...local.settings,
      defaultCommandId: local.settings.defaultCommandId ?? backup.settings.defaultCommandId,
    },
  };
}

function replaceConfiguration(local: Configuration, backup: Configuration): Configuration {
  const { commands, places, scenes, settings } = backup;
  return {
    commands,
    places,
    scenes,
    settings: { ...settings, lastBackupAt: local.settings.lastBackupAt, lastRoute: null },
  };
}

function resolveReferences({ commands, places, scenes, settings }: Configuration): Configuration {
  return {
    commands,
    places,
    scenes: scenes.map((scene) => resolveSceneReferences(scene, commands, places)),
    settings: {
      ...settings,
      defaultCommandId: findById(commands, settings.defaultCommandId)?.id ?? null,
    },
  };
}

/** A scene that the import leaves unchanged gets no warning. */
function getSceneWarnings(scenes: Scene[], changes: ConfigurationChanges): ImportWarning[] {
  const changedIds = new Set([...changes.added, ...changes.updated].map(({ id }) => id));
  return scenes.flatMap(({ id, name, danglingReferences: references }) =>
    references && changedIds.has(id) ? [{ type: 'danglingScene' as const, name, references }] : [],
  );
}

/** Calculates the result of importing `backup` into `local`, without changing either. */
export function planImport(
  local: Configuration,
  backup: Configuration,
  mode: ImportMode,
): ImportPlan {
  const combined =
    mode === 'merge' ? mergeConfigurations(local, backup) : replaceConfiguration(local, backup);

  const overLimitCollection =
    COLLECTION_NAMES.find((name) => combined[name].length > MAX_RECORD_COUNT) ?? null;
  if (overLimitCollection) {
    const changes = { added: [], updated: [], removed: [], settings: [] };
    return { configuration: local, changes, warnings: [], overLimitCollection };
  }

  const configuration = resolveReferences(combined);
  const changes = diffConfigurations(local, configuration);
  const warnings = getSceneWarnings(configuration.scenes, changes);
  if (configuration.settings.defaultCommandId !== combined.settings.defaultCommandId) {
    warnings.push({ type: 'danglingDefault' });
  }
  return { configuration, changes, warnings, overLimitCollection };
}
