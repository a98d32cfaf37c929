import { parse } from 'valibot';
import { getDistanceM } from '../../domain/geo/getDistanceM';
import { findUsage, isUnused } from '../../domain/model/findUsage';
import { hasChanges } from '../../domain/model/hasChanges';
import { placeDraftSchema } from '../../domain/model/recordSchemas';
import type { PlaceDraft } from '../../domain/model/types';
import type { AppThunk } from '../types';
import { placeSaved, recordDeleted } from './configurationSlice';
import { createRecordMetadata, updateRecord } from './recordMetadata';
import { selectConfiguration, selectPlaceById, selectPlaces } from './selectors';

const SAME_PLACE_DISTANCE_M = 10;

function isSamePlace(place: PlaceDraft, draft: PlaceDraft): boolean {
  return place.name === draft.name && getDistanceM(place, draft) <= SAME_PLACE_DISTANCE_M;
}

/** Updates the place `placeId`, or adds one unless it is already saved. Returns its id, or null at the record limit. */
export function savePlace(draft: PlaceDraft, placeId?: string): AppThunk<string | null> {
  return (dispatch, getState, services) => {
    const fields = parse(placeDraftSchema, draft);
    const place = selectPlaceById(getState(), placeId);
    if (place) {
      if (hasChanges(place, fields)) {
        dispatch(placeSaved(updateRecord(place, fields, services)));
      }
      return place.id;
    }
    const samePlace = selectPlaces(getState()).find((savedPlace) =>
      isSamePlace(savedPlace, fields),
    );
    if (samePlace) {
      return samePlace.id;
    }
    const metadata = createRecordMetadata(selectPlaces(getState()).length, services);
    if (metadata) {
      dispatch(placeSaved({ id: metadata.id, ...fields, createdAt: metadata.createdAt }));
    }
    return metadata?.id ?? null;
  };
}

/** Does nothing while a scene uses the place. */
export function deletePlace(placeId: string): AppThunk {
  return (dispatch, getState) => {
    if (isUnused(findUsage(selectConfiguration(getState()), 'placeId', placeId))) {
      dispatch(recordDeleted({ collection: 'places', id: placeId }));
    }
  };
}
