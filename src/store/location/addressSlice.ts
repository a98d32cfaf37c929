import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinate } from '../../domain/geo/coordinate';
import type { GeocoderReply } from './geocode';

export interface AddressLookup {
  coordinate: Coordinate;
  /** Null while the request is pending. */
  reply: GeocoderReply<string | null> | null;
}

const initialState: { lookup: AddressLookup | null } = { lookup: null };

/** The latest reverse geocoding of the device's position. */
export const addressSlice = createSlice({
  name: 'address',
  initialState,
  reducers: {
    lookupChanged(state, { payload }: PayloadAction<AddressLookup>) {
      state.lookup = payload;
    },
  },
  selectors: { selectAddressLookup: (state) => state.lookup },
});

export const { lookupChanged } = addressSlice.actions;
export const { selectAddressLookup } = addressSlice.selectors;
