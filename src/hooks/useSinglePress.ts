import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Wraps `onPress` so that a double tap calls it once. */
export function useSinglePress(onPress: (() => void) | undefined): () => void {
  const lastPressMs = useRef(-Infinity);
  return () => {
    const nowMs = Date.now();
    if (Math.abs(nowMs - lastPressMs.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressMs.current = nowMs;
      onPress?.();
    }
  };
}
