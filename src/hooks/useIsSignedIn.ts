import { useAppSelector } from '../redux/hooks';
import { selectIsSignedIn } from '../redux/slices/session-slice';

export function useIsSignedIn(): boolean {
  return useAppSelector(selectIsSignedIn);
}
