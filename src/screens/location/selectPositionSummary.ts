import { createSelector } from '@reduxjs/toolkit';
import type { LocationFix } from '../../domain/model/types';
import type { AddressLookup } from '../../store/location/addressSlice';
import {
  selectIsLocating,
  selectIsPrecise,
  selectLatestFix,
} from '../../store/location/locationSlice';
import { selectFixAddressLookup, selectLatestPlace } from '../../store/location/positionSelectors';
import { selectUsableFix } from '../../store/routing/previewSelectors';
import { getAccuracyAdvice, splitAddress } from '../../utils/formatLocation';

interface AddressLines {
  /** Null unless the geocoder found an address. */
  address: string | null;
  title: string;
  subtitle: string;
}

export interface PositionSummary extends AddressLines {
  fix: LocationFix;
  placeName: string | undefined;
  /** Set when the fix is too old for routing. */
  staleLabel: string | undefined;
  accuracyAdvice: string | undefined;
  nextStep: 'openSettings' | 'refresh' | 'retry' | null;
}

function getAddressLines(reply: AddressLookup['reply'] | undefined): AddressLines {
  if (!reply) {
    return { address: null, title: 'Finding address…', subtitle: '' };
  }
  if (reply.isOffline) {
    return { address: null, title: 'Offline', subtitle: 'Go still works' };
  }
  if (reply.value === null) {
    return { address: null, title: 'No address here', subtitle: 'Go uses the coordinates' };
  }
  const { street, locality } = splitAddress(reply.value);
  return { address: reply.value, title: street, subtitle: locality };
}

/** What the card and the map sheet say about the latest fix. */
export const selectPositionSummary = createSelector(
  [
    selectLatestFix,
    selectUsableFix,
    selectFixAddressLookup,
    selectLatestPlace,
    selectIsPrecise,
    selectIsLocating,
  ],
  (fix, usableFix, lookup, place, isPrecise, isLocating): PositionSummary | null => {
    if (fix === null) {
      return null;
    }
    const isStale = usableFix === null;
    const accuracyAdvice = getAccuracyAdvice(fix.accuracyM, isPrecise);

    function getNextStep(): PositionSummary['nextStep'] {
      if (!isPrecise) {
        return 'openSettings';
      }
      if (isLocating) {
        return null;
      }
      if (isStale || accuracyAdvice) {
        return 'refresh';
      }
      return lookup?.reply?.isOffline ? 'retry' : null;
    }

    const staleLabel = isLocating ? 'Updating…' : 'Out of date';
    return {
      ...getAddressLines(lookup?.reply),
      fix,
      placeName: isStale ? undefined : place?.name,
      staleLabel: isStale ? staleLabel : undefined,
      accuracyAdvice,
      nextStep: getNextStep(),
    };
  },
);
