import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-final-form';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { useServices } from '../../../hooks/useServices';
import type { GeocoderResult } from '../../../services/geocoder';
import { findAddress } from '../../../store/location/geocode';
import { getDefaultPlaceName } from './getDefaultPlaceName';
import { usePlaceField, type PlaceFormValues } from './placeForm';

export type AddressStatus = 'settled' | 'loading' | 'offline';

export type Pin = ReturnType<typeof usePin>;

/** The form's pin. `hasOwnName`: the initial name is the user's, so no geocoder result replaces it. */
export function usePin(hasOwnName: boolean) {
  const form = useForm<PlaceFormValues>();
  const { geocoder } = useServices();
  const lat = usePlaceField('lat').value;
  const lon = usePlaceField('lon').value;
  const [addressStatus, setAddressStatus] = useState<AddressStatus>('settled');
  const isNameTyped = useRef(hasOwnName);
  const coordinate = useMemo(
    () => (lat === null || lon === null ? null : { lat, lon }),
    [lat, lon],
  );

  function setPin(result: GeocoderResult, newStatus: AddressStatus) {
    setAddressStatus(newStatus);
    form.batch(() => {
      form.change('lat', result.lat);
      form.change('lon', result.lon);
      form.change('address', result.address);
      if (!isNameTyped.current) {
        form.change('name', result.name);
      }
    });
  }

  /** Drops the pin at once, then fills in its address unless the pin has moved again. */
  async function dropPin(position: Coordinate) {
    function setAddress(address: string | null, newStatus: AddressStatus) {
      const pin = { lat: position.lat, lon: position.lon, address };
      setPin({ ...pin, name: getDefaultPlaceName(pin) }, newStatus);
    }

    setAddress(null, 'loading');
    const reply = await findAddress(geocoder, position);
    const { values } = form.getState();
    if (values.lat === position.lat && values.lon === position.lon) {
      setAddress(reply.isOffline ? null : reply.value, reply.isOffline ? 'offline' : 'settled');
    }
  }

  return {
    coordinate,
    addressStatus,
    dropPin,
    pickSearchResult: (result: GeocoderResult) => setPin(result, 'settled'),
    typeName: (name: string) => {
      isNameTyped.current = true;
      form.change('name', name);
    },
  };
}
