import { createContext, useContext } from 'react';
import type { NativeViews } from '../services/nativeViews';
import type { Services } from '../services/services';

interface Dependencies {
  services: Services;
  nativeViews: NativeViews;
}

export const DependencyContext = createContext<Dependencies | null>(null);

function useDependencies(): Dependencies {
  const dependencies = useContext(DependencyContext);
  if (dependencies === null) {
    throw new Error('DependencyContext is null: render this component inside App');
  }
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useNativeViews(): NativeViews {
  return useDependencies().nativeViews;
}
