import type { Unsubscribe } from './subscription';

/** Reports the network link only; requests reveal whether the server answers. */
export interface Connectivity {
  /** Calls `listener` with the current state and again on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
