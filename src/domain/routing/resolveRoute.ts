import type { Configuration, RouteReason, Settings } from '../model/types';
import { createPlacePredicate } from './createPlacePredicate';
import type { Position } from './evaluateScene';
import { findTopScheduledScene } from './findTopScheduledScene';
import type { LocalTime } from './getLocalTime';

/** The part of a `Configuration` that routing reads. */
export interface RoutingRules extends Pick<Configuration, 'places' | 'scenes'> {
  settings: Pick<Settings, 'defaultCommandId'>;
}

export interface Route {
  reason: RouteReason;
  sceneId: string | null;
  commandId: string | null;
}

export function resolveRoute(
  { places, scenes, settings }: RoutingRules,
  localTime: LocalTime,
  position: Position | null,
): Route {
  const bestMatch = findTopScheduledScene(
    scenes,
    localTime,
    createPlacePredicate(places, position),
  );
  if (bestMatch) {
    return { reason: 'scene', sceneId: bestMatch.id, commandId: bestMatch.commandId };
  }
  const commandId = settings.defaultCommandId;
  return { reason: commandId === null ? 'none' : 'default', sceneId: null, commandId };
}
