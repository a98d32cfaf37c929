import { createContext, use } from 'react';
import type { FakeServices } from '../fakes/createFakeServices';

/** Gives the stand-in views the device state that a native view reads from the system. */
export const FakeServicesContext = createContext<FakeServices | null>(null);

export function useFakeServices(): FakeServices {
  const services = use(FakeServicesContext);
  if (services === null) {
    throw new Error('useFakeServices requires a FakeServicesContext provider');
  }
  return services;
}
