import { useAppDispatch } from '../../hooks/useAppStore';
import { requestFix } from '../../store/location/locationThunks';

/** Returns the function behind a control with which the user asks for a better position. */
export function useRefreshPosition() {
  const dispatch = useAppDispatch();
  return () => dispatch(requestFix({ mayPrompt: false, mode: 'refine' }));
}
