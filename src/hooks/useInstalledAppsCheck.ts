import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectIsAppActive } from '../store/device/deviceSlice';
import { checkInstalledApps } from '../store/device/installedApps';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Checks the declared schemes when the screen gains focus and when the user returns to the app. */
export function useInstalledAppsCheck(): void {
  const dispatch = useAppDispatch();
  const isAppActive = useAppSelector(selectIsAppActive);
  useFocusEffect(
    useCallback(() => {
      if (isAppActive) {
        void dispatch(checkInstalledApps());
      }
    }, [dispatch, isAppActive]),
  );
}
