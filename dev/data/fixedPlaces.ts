import type { GeocoderResult } from '../../src/services/geocoder';

// The places of commuter-backup.json. The addresses are invented.

export const HOME_PLACE: GeocoderResult = {
  name: 'Home',
  address: '14 Alder Square, Islington, London',
  lat: 51.54392,
  lon: -0.10071,
};

export const OFFICE_PLACE: GeocoderResult = {
  name: 'Office',
  address: '1 Foundry Avenue, London',
  lat: 51.51945,
  lon: -0.08482,
};

export const GYM_PLACE: GeocoderResult = {
  name: 'Gym',
  address: '27 Mill Road, Islington, London',
  lat: 51.5342,
  lon: -0.1079,
};

export const FIXED_PLACES = [HOME_PLACE, OFFICE_PLACE, GYM_PLACE];
