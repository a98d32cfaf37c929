import { savePlace } from '../configuration/placeThunks';
import { selectPlaceById } from '../configuration/selectors';
import type { AppThunk } from '../types';
import { findAddress } from './geocode';

/** For a place saved before the geocoder answered, or while it was unreachable. */
export function fillMissingAddress(placeId: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { geocoder }) => {
    const place = selectPlaceById(getState(), placeId);
    if (place?.address !== null) {
      return;
    }
    const reply = await findAddress(geocoder, place);
    if (!reply.isOffline && selectPlaceById(getState(), placeId) === place) {
      dispatch(savePlace({ ...place, address: reply.value }, place.id));
    }
  };
}
