import { MAX_SEARCH_RESULT_COUNT, type Geocoder, type GeocoderResult } from '../geocoder';
import { NativeCuehop, type Placemark } from './NativeCuehop';

const UNBIASED_REGION = { center: { lat: 0, lon: 0 }, spanM: 0 };

function formatStreet({ name, streetNumber, street }: Placemark): string {
  // The name of an address has the local order of number and street, as in "Torstraße 5".
  const isAddressName = street !== '' && name.includes(street) && name.includes(streetNumber);
  // A comma separates the parts of an address, so it is removed from "Calle Mayor, 5".
  return isAddressName ? name.replaceAll(',', '') : `${streetNumber} ${street}`.trim();
}

function joinParts(parts: string[]): string | null {
  return [...new Set(parts.filter(Boolean))].join(', ') || null;
}

function convertSearchResult(placemark: Placemark): GeocoderResult {
  const { lat, lon, name, district, city, region, country } = placemark;
  const street = formatStreet(placemark);
  return {
    lat,
    lon,
    name: name || street || district || city || region || country,
    // The region and the country tell apart towns that share a name.
    address: joinParts(
      street ? [street, district, city || region] : [district, city, region, country],
    ),
  };
}

export const geocoder: Geocoder = {
  async search(text, biasRegion) {
    const { center, spanM } = biasRegion ?? UNBIASED_REGION;
    const placemarks = await NativeCuehop.searchPlacemarks(text, center.lat, center.lon, spanM);
    return placemarks.slice(0, MAX_SEARCH_RESULT_COUNT).map(convertSearchResult);
  },

  async reverse(lat, lon) {
    const [placemark] = await NativeCuehop.reverseGeocode(lat, lon);
    if (!placemark) return null;
    const { name, district, city, region } = placemark;
    return joinParts([formatStreet(placemark) || name, district, city || region]);
  },
};
