import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

export type SwipeableRef = RefObject<SwipeableMethods | null>;

/** Returns a function that records the open row and closes the previous one. Blur closes it too. */
export function useSingleSwipedRow(): (row: SwipeableRef | null) => void {
  const swipedRowRef = useRef<SwipeableRef | null>(null);
  const setSwipedRow = useCallback((row: SwipeableRef | null) => {
    if (swipedRowRef.current !== row) {
      swipedRowRef.current?.current?.close();
      swipedRowRef.current = row;
    }
  }, []);
  useFocusEffect(useCallback(() => () => setSwipedRow(null), [setSwipedRow]));
  return setSwipedRow;
}
