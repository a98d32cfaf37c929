import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Wraps `onPress` so that a double tap calls it once. */
export function useSinglePress(onPress: (() => void) | undefined): () => void {
  const lastPressMsRef = useRef(-Infinity);
  return () => {
    const nowMs = Date.now();
    if (Math.abs(nowMs - lastPressMsRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressMsRef.current = nowMs;
      onPress?.();
    }
  };
}
