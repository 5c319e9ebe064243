import type { PushGateway, PushMessage } from '../../src/platform/push-gateway';
import { createEmitter } from '../../src/platform/subscription';

export interface FakePushGateway extends PushGateway {
  /** Delivers the messages to every listener, in order. */
  emit(...messages: PushMessage[]): void;
}

export function createFakePushGateway(
  token: string | null = 'fake-push-token',
): FakePushGateway {
  const emitter = createEmitter<PushMessage>();
  return {
    register: async () => token,
    onMessage: emitter.subscribe,
    emit: (...messages) => messages.forEach(emitter.emit),
  };
}
