import { useAppSelector } from '../redux/hooks';
import { selectIsOffline } from '../redux/slices/connectivity-slice';

/** True without a network, after a timeout and while the server is down. It clears by itself. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
