import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { findById } from '../../domain/model/indexById';
import type { Scene } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRankedScenes } from '../../store/configuration/selectors';

/**
 * The scenes in routing order. A toggle is an edit and can change a tie, which would move the row
 * during the toggle, so the order is renewed only when the focus or the scene count changes.
 */
export function useListedScenes(): Scene[] {
  const rankedScenes = useAppSelector(selectRankedScenes);
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState({ rankedScenes, isFocused });
  if (snapshot.isFocused !== isFocused || snapshot.rankedScenes.length !== rankedScenes.length) {
    setSnapshot({ rankedScenes, isFocused });
  }
  return useMemo(
    () => snapshot.rankedScenes.flatMap(({ id }) => findById(rankedScenes, id) ?? []),
    [rankedScenes, snapshot],
  );
}
