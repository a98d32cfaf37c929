import { createSelector } from '@reduxjs/toolkit';
import { APP_TAGLINE } from '../../constants/app';
import { filterScenesByPlace } from '../../domain/routing/filterScenesByPlace';
import { findNextChange } from '../../domain/routing/findNextChange';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import {
  selectPlaceById,
  selectRoutingRules,
  selectScenes,
} from '../../store/configuration/selectors';
import {
  selectIsLocationUnavailable,
  selectLocalTime,
  selectIsPreviewPending,
  selectUsableFix,
} from '../../store/routing/previewSelectors';
import type { RootState } from '../../store/types';

function selectIsPositionUnknown(state: RootState): boolean {
  return selectUsableFix(state) === null && !selectIsLocationUnavailable(state);
}

/** While the position is unknown, every scene with a place is a candidate. */
const selectNextChange = createSelector(
  [selectRoutingRules, selectLocalTime, selectUsableFix, selectIsPositionUnknown],
  (rules, localTime, fix, isPositionUnknown) =>
    findNextChange(isPositionUnknown ? rules.scenes : filterScenesByPlace(rules, fix), localTime),
);

/** The line below Home's clock. */
export function useNextChangeText(): string {
  const { formatMinute } = useTimeFormatter();
  const hasScenes = useAppSelector((state) => selectScenes(state).length > 0);
  const isPending = useAppSelector(selectIsPreviewPending);
  const nextChange = useAppSelector(selectNextChange);
  const requiredPlace = useAppSelector((state) =>
    selectIsPositionUnknown(state)
      ? selectPlaceById(state, nextChange?.nextScene?.placeId)
      : undefined,
  );

  if (!hasScenes) {
    return APP_TAGLINE;
  }
  if (isPending) {
    return 'What’s next depends on where you are';
  }
  if (nextChange === null) {
    return 'No more changes today';
  }
  const { minuteOfDay, currentScene, nextScene } = nextChange;
  const time = formatMinute(minuteOfDay);
  if (nextScene === null) {
    return `${currentScene?.name ?? ''} ends at ${time}`;
  }
  return `Next: ${nextScene.name} at ${time}${requiredPlace ? `, if near ${requiredPlace.name}` : ''}`;
}
