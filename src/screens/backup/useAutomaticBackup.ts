import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { backUpIfDue } from '../../store/cloudBackup/backupThunks';
import { selectIsAppInBackground } from '../../store/device/deviceSlice';
import { selectIsLoaded } from '../../store/persistence/storageSlice';
import { selectIsLinkPending, selectIsRunning } from '../../store/routing/routingSlice';

/** Loading the iCloud library blocks JavaScript, so an immediate tap on Go comes first. */
const IDLE_DELAY_MS = 3000;

/**
 * Checks once per foreground session whether a backup is due: after `IDLE_DELAY_MS` without
 * routing, or on entering the background if Go or a link opens another app before that.
 */
export function useAutomaticBackup(): void {
  const dispatch = useAppDispatch();
  const isInBackground = useAppSelector(selectIsAppInBackground);
  const canStart = useAppSelector(
    (state) => selectIsLoaded(state) && !selectIsRunning(state) && !selectIsLinkPending(state),
  );
  const hasCheckedRef = useRef(false);

  useEffect(() => {
    if (!isInBackground) {
      hasCheckedRef.current = false;
    }
  }, [isInBackground]);

  useEffect(() => {
    if (!canStart || hasCheckedRef.current) {
      return undefined;
    }
    const timer = setTimeout(
      () => {
        hasCheckedRef.current = true;
        void dispatch(backUpIfDue());
      },
      isInBackground ? 0 : IDLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [canStart, dispatch, isInBackground]);
}
