import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while the app is in the background or covered by a system dialog. */
export function useIsAppActive(): boolean {
  // `currentState` is `unknown` at launch, which counts as active.
  const [status, setStatus] = useState(() => AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setStatus);
    return () => subscription.remove();
  }, []);

  return status !== 'background' && status !== 'inactive';
}
