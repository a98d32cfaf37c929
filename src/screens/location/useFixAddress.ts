import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { loadFixAddress } from '../../store/location/loadFixAddress';
import { selectLatestFix } from '../../store/location/locationSlice';

/** While `isEnabled`, reverse geocodes each new fix. */
export function useFixAddress(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const fix = useAppSelector(selectLatestFix);
  useEffect(() => {
    if (isEnabled && fix) {
      void dispatch(loadFixAddress());
    }
  }, [dispatch, fix, isEnabled]);
}
