import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectHasPlaceScene } from '../../store/configuration/selectors';
import { requestFix } from '../../store/location/locationThunks';
import { selectIsAppInUse, selectUsableFix } from '../../store/routing/previewSelectors';

/** "Now" and today's timeline need a usable fix while some scene has a place. Never prompts. */
export function useSceneFix(): void {
  const dispatch = useAppDispatch();
  const needsFix = useAppSelector(
    (state) =>
      selectIsAppInUse(state) && selectHasPlaceScene(state) && selectUsableFix(state) === null,
  );
  useFocusEffect(
    useCallback(() => {
      if (needsFix) {
        void dispatch(requestFix({ mayPrompt: false, mode: 'cached' }));
      }
    }, [dispatch, needsFix]),
  );
}
