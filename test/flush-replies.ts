import { act } from '@testing-library/react-native';

/** Lets the scripted server's replies reach the store and the screen. The clock stands still. */
export function flushReplies(): Promise<void> {
  return act(() => new Promise<void>(resolve => setImmediate(resolve)));
}
