import { createSelector } from '@reduxjs/toolkit';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import type { Place } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectScenes } from '../../store/configuration/selectors';
import { formatCoordinate, splitAddress } from '../../utils/formatLocation';
import { formatCount, joinDetails } from '../../utils/formatText';

const selectSceneCountByPlaceId = createSelector([selectScenes], (scenes) => {
  const sceneCounts = new Map<string | null, number>();
  for (const { placeId } of scenes) {
    sceneCounts.set(placeId, (sceneCounts.get(placeId) ?? 0) + 1);
  }
  return sceneCounts;
});

interface PlaceRowProps extends Omit<ListRowProps, 'title'> {
  place: Place;
}

export function PlaceRow({ place, ...rowProps }: PlaceRowProps) {
  const sceneCount = useAppSelector((state) => selectSceneCountByPlaceId(state).get(place.id));
  return (
    <ListRow
      icon="map-marker-outline"
      title={place.name}
      isTitleProminent
      subtitle={joinDetails(
        place.address ? splitAddress(place.address).street : formatCoordinate(place),
        sceneCount !== undefined && formatCount(sceneCount, 'scene'),
      )}
      subtitleLineCount={1}
      {...rowProps}
    />
  );
}
