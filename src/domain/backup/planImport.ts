import { findById } from '../model/indexById';
import { MAX_RECORD_COUNT } from '../model/limits';
import type { CollectionName, Configuration, Scene } from '../model/types';
import { COLLECTION_NAMES } from './backupFormat';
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

function createMergedConfiguration(
  localConfiguration: Configuration,
  backup: Configuration,
): Configuration {
  return {
    commands: mergeRecords([...localConfiguration.commands, ...backup.commands]),
    places: mergeRecords([...localConfiguration.places, ...backup.places]),
    scenes: mergeRecords([...localConfiguration.scenes, ...backup.scenes]),
    settings: {
      ...localConfiguration.settings,
      defaultCommandId:
        localConfiguration.settings.defaultCommandId ?? backup.settings.defaultCommandId,
    },
  };
}

function createReplacedConfiguration(
  localConfiguration: Configuration,
  backup: Configuration,
): Configuration {
  const { commands, places, scenes, settings } = backup;
  return {
    commands,
    places,
    scenes,
    settings: {
      ...settings,
      lastBackupAt: localConfiguration.settings.lastBackupAt,
      lastRoute: null,
    },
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

/**
 * A scene that the import leaves unchanged gets no warning.
 * `previousScenes` holds the local scenes and the imported ones before their repair.
 */
function getSceneWarnings(
  scenes: Scene[],
  previousScenes: Scene[],
  changes: ConfigurationChanges,
): ImportWarning[] {
  const changedIds = new Set([...changes.added, ...changes.updated].map(({ id }) => id));
  const enabledIds = new Set(previousScenes.filter(({ enabled }) => enabled).map(({ id }) => id));
  return scenes.flatMap(({ id, name, danglingReferences: references }): ImportWarning[] =>
    references && changedIds.has(id)
      ? [{ type: 'danglingScene', name, references, wasEnabled: enabledIds.has(id) }]
      : [],
  );
}

/** Calculates the result of importing `backup` into `localConfiguration`, without changing either. */
export function planImport(
  localConfiguration: Configuration,
  backup: Configuration,
  mode: ImportMode,
): ImportPlan {
  const unresolvedConfiguration =
    mode === 'merge'
      ? createMergedConfiguration(localConfiguration, backup)
      : createReplacedConfiguration(localConfiguration, backup);

  const overLimitCollection =
    COLLECTION_NAMES.find((name) => unresolvedConfiguration[name].length > MAX_RECORD_COUNT) ??
    null;
  if (overLimitCollection) {
    const changes = { added: [], updated: [], removed: [], settings: [] };
    return { configuration: localConfiguration, changes, warnings: [], overLimitCollection };
  }

  const configuration = resolveReferences(unresolvedConfiguration);
  const changes = diffConfigurations(localConfiguration, configuration);
  const previousScenes = [...localConfiguration.scenes, ...unresolvedConfiguration.scenes];
  const warnings = getSceneWarnings(configuration.scenes, previousScenes, changes);
  if (
    configuration.settings.defaultCommandId !== unresolvedConfiguration.settings.defaultCommandId
  ) {
    warnings.push({ type: 'danglingDefault' });
  }
  return { configuration, changes, warnings, overLimitCollection };
}
