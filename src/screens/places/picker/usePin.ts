import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useForm } from 'react-final-form';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { useServices } from '../../../hooks/useServices';
import type { GeocoderResult } from '../../../services/geocoder';
import { findAddress } from '../../../store/location/geocode';
import { getDefaultPlaceName } from './getDefaultPlaceName';
import { usePlaceField, type PlaceFormValues } from './placeForm';

export type AddressStatus = 'settled' | 'loading' | 'offline';

export type Pin = ReturnType<typeof usePin>;

/** The form's pin. No geocoder result replaces a typed name, or the name of a saved place. */
export function usePin(isSavedPlace: boolean) {
  const form = useForm<PlaceFormValues>();
  const { geocoder } = useServices();
  const lat = usePlaceField('lat').value;
  const lon = usePlaceField('lon').value;
  const [addressStatus, setAddressStatus] = useState<AddressStatus>('settled');
  const isNameTypedRef = useRef(isSavedPlace);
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
      if (!isNameTypedRef.current) {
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

  // "Save as place" can hand over a pin whose address has not arrived yet.
  const completeInitialPin = useEffectEvent(() => {
    if (coordinate && !isSavedPlace && form.getState().values.address === null) {
      void dropPin(coordinate);
    }
  });
  useEffect(() => completeInitialPin(), []);

  return {
    coordinate,
    addressStatus,
    dropPin,
    pickSearchResult: (result: GeocoderResult) => setPin(result, 'settled'),
    typeName: (name: string) => {
      isNameTypedRef.current = true;
      form.change('name', name);
    },
  };
}
