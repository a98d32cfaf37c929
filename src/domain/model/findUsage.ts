import type { Configuration, Scene } from './types';

export interface Usage {
  /** Disabled scenes included. */
  scenes: Scene[];
  isDefault: boolean;
}

/** What refers to the command or place `id`, and so blocks its deletion. */
export function findUsage(
  { scenes, settings }: Configuration,
  field: 'commandId' | 'placeId',
  id: string,
): Usage {
  return {
    scenes: scenes.filter((scene) => scene[field] === id),
    isDefault: field === 'commandId' && settings.defaultCommandId === id,
  };
}

export function isUnused({ scenes, isDefault }: Usage): boolean {
  return scenes.length === 0 && !isDefault;
}
