import { createSelector } from '@reduxjs/toolkit';
import type { IconName } from '../../components/Icon';
import { findById } from '../../domain/model/indexById';
import type { Command } from '../../domain/model/types';
import { selectCommands, selectScenes } from '../../store/configuration/selectors';
import { selectIsLocating } from '../../store/location/locationSlice';
import { selectRoutePreview } from '../../store/routing/previewSelectors';

export interface GoBarContent {
  title: string;
  subtitle: string;
  /** The command that Go would open, or the icon to show in its place. */
  target: Command | IconName;
  canOpen: boolean;
  isLocationUnavailable: boolean;
}

export const selectGoBarContent = createSelector(
  [selectRoutePreview, selectCommands, selectScenes, selectIsLocating],
  (preview, commands, scenes, isLocating): GoBarContent => {
    const isLocationUnavailable = preview.locationState === 'unavailable';
    if (preview.locationState === 'pending') {
      return {
        title: isLocating ? 'Locating…' : 'Depends on place',
        subtitle: isLocating ? 'Checking your place' : 'Go will check',
        target: 'map-marker-question-outline',
        canOpen: true,
        isLocationUnavailable,
      };
    }
    const command = findById(commands, preview.commandId);
    if (command) {
      return {
        title: command.title,
        subtitle: findById(scenes, preview.sceneId)?.name ?? 'Your default',
        target: command,
        canOpen: true,
        isLocationUnavailable,
      };
    }
    return {
      title: scenes.length === 0 ? 'No scenes yet' : 'No scene matches',
      subtitle: scenes.length === 0 ? 'Add one in Scenes' : 'No default is set',
      target: 'layers-triple-outline',
      canOpen: false,
      isLocationUnavailable,
    };
  },
);
