import type { PlaceDraft } from '../../../domain/model/types';
import { createFieldHook } from '../../../hooks/useFormField';

/** The coordinates are null until a pin is dropped. */
export interface PlaceFormValues extends Pick<PlaceDraft, 'name' | 'address'> {
  lat: number | null;
  lon: number | null;
}

export const EMPTY_PLACE_VALUES: PlaceFormValues = {
  name: '',
  address: null,
  lat: null,
  lon: null,
};

export const OFFLINE_MESSAGE = 'Offline: long-press to pick';

export const usePlaceField = createFieldHook<PlaceFormValues>();
