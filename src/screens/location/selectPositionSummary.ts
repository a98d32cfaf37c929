import { createSelector } from '@reduxjs/toolkit';
import type { LocationFix } from '../../domain/model/types';
import type { AddressLookup } from '../../store/location/addressSlice';
import {
  selectHasFixTimedOut,
  selectIsLocating,
  selectIsPrecise,
  selectLatestFix,
} from '../../store/location/locationSlice';
import { selectCurrentPlace, selectFixAddressLookup } from '../../store/location/positionSelectors';
import { selectUsableFix } from '../../store/routing/previewSelectors';
import { getAccuracyAdvice, splitAddress } from '../../utils/formatLocation';
import { capitalizeText } from '../../utils/formatText';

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
  warning: string | undefined;
  nextStep: 'openSettings' | 'refresh' | 'retryAddress' | null;
}

function getAddressLines(
  reply: AddressLookup['reply'] | undefined,
  isPrecise: boolean,
): AddressLines {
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
  // An imprecise fix can be kilometres from the device, so its street is unreliable.
  return isPrecise
    ? { address: reply.value, title: street, subtitle: locality }
    : { address: reply.value, title: `Near ${locality || street}`, subtitle: '' };
}

/** What the card and the map sheet say about the latest fix. */
export const selectPositionSummary = createSelector(
  [
    selectLatestFix,
    selectUsableFix,
    selectFixAddressLookup,
    selectCurrentPlace,
    selectIsPrecise,
    selectIsLocating,
    selectHasFixTimedOut,
  ],
  (fix, usableFix, lookup, place, isPrecise, isLocating, hasTimedOut): PositionSummary | null => {
    if (fix === null) {
      return null;
    }
    const isStale = usableFix === null;
    const staleLabel = isLocating ? 'Updating…' : 'Out of date';
    const warning =
      hasTimedOut && isPrecise
        ? 'Couldn’t update. Try outdoors'
        : getAccuracyAdvice(fix.accuracyM, isPrecise);

    function getNextStep(): PositionSummary['nextStep'] {
      if (!isPrecise) {
        return 'openSettings';
      }
      if (lookup?.reply?.isOffline && !isStale) {
        return 'retryAddress';
      }
      return isStale || warning ? 'refresh' : null;
    }

    return {
      ...getAddressLines(lookup?.reply, isPrecise),
      fix,
      placeName: place?.name,
      staleLabel: isStale ? staleLabel : undefined,
      warning: warning && capitalizeText(warning),
      nextStep: getNextStep(),
    };
  },
);
