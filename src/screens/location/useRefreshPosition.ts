import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { requestFix } from '../../store/location/locationThunks';

/** Returns a function that takes a new fix without showing the permission prompt. */
export function useRefreshPosition() {
  const dispatch = useAppDispatch();
  return useCallback(
    () => dispatch(requestFix({ mayPrompt: false, mayUseCache: false })),
    [dispatch],
  );
}
