import type { AppThunk } from '../types';
import { lookupChanged, selectAddressLookup } from './addressSlice';
import { findAddress } from './geocode';
import { selectLatestFix } from './locationSlice';
import { selectFixAddressLookup } from './positionSelectors';

/** Reverse geocodes the latest fix, unless its address is known or already requested. */
export function loadFixAddress(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { geocoder }) => {
    const fix = selectLatestFix(getState());
    const lookup = selectFixAddressLookup(getState());
    if (fix === null || (lookup !== null && !lookup.reply?.isOffline)) {
      return;
    }
    dispatch(lookupChanged({ coordinate: fix, reply: null }));
    const reply = await findAddress(geocoder, fix);
    if (selectAddressLookup(getState())?.coordinate === fix) {
      dispatch(lookupChanged({ coordinate: fix, reply }));
    }
  };
}
