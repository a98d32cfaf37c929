import { findById } from '../model/indexById';
import type { Command, DanglingReference, Place, Scene } from '../model/types';

/** Nulls the ids that name no record, and disables a scene that lacks its command or place. */
export function resolveSceneReferences(scene: Scene, commands: Command[], places: Place[]): Scene {
  const { danglingReferences: previousReferences, ...fields } = scene;
  const commandId = findById(commands, scene.commandId)?.id ?? null;
  const placeId = findById(places, scene.placeId)?.id ?? null;
  const needsPlace = scene.placeId !== null || previousReferences?.includes('place');

  const danglingReferences: DanglingReference[] = [];
  if (commandId === null) {
    danglingReferences.push('command');
  }
  if (needsPlace && placeId === null) {
    danglingReferences.push('place');
  }

  return danglingReferences.length === 0
    ? fields
    : { ...fields, commandId, placeId, enabled: false, danglingReferences };
}
