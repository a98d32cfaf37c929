import { useAppDispatch } from '../../hooks/useAppStore';
import { requestFix } from '../../store/location/locationThunks';

/** Returns a function that requests a high-accuracy fix without prompting. */
export function useRefreshPosition() {
  const dispatch = useAppDispatch();
  return () => dispatch(requestFix({ mayPrompt: false, mode: 'highAccuracy' }));
}
