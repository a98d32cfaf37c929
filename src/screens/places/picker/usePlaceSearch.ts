import { useEffect, useState, type RefObject } from 'react';
import type { MapRegion } from '../../../domain/geo/coordinate';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import type { GeocoderResult } from '../../../services/geocoder';
import { searchPlaces, type GeocoderReply } from '../../../store/location/geocode';
import { selectMapDatum } from '../../../store/location/positionSelectors';

/** Apple allows about 50 requests a minute. */
const SEARCH_DEBOUNCE_MS = 400;

export type SearchReply = GeocoderReply<GeocoderResult[]>;

/** The reply to `query`, or null while it is pending. A reply to an earlier query is never returned. */
export function usePlaceSearch(
  query: string,
  biasRegionRef: RefObject<MapRegion>,
): SearchReply | null {
  const { geocoder } = useServices();
  const datum = useAppSelector(selectMapDatum);
  const [search, setSearch] = useState<{ query: string; reply: SearchReply }>();

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(() => {
      void searchPlaces(geocoder, datum, query, biasRegionRef.current).then((reply) => {
        if (isCurrent) {
          setSearch({ query, reply });
        }
      });
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [biasRegionRef, datum, geocoder, query]);

  return search?.query === query ? search.reply : null;
}
