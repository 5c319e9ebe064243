import type { Schemas } from '../services/api/types';
import type { Unsubscribe } from './subscription';

export type PushMessage = Schemas['NotificationPublic'];

/** The source of the server's notices, independent of any push vendor. */
export interface PushGateway {
  /** Resolves to the token for `PUT /me`, or null when there is none. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
