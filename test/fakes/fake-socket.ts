import type { Socket } from 'socket.io-client';

import type { SocketFactory } from '../../src/services/realtime/realtime-connection';

type Credentials = { token?: string };

/** The server's side of the socket. Nothing connects until the test calls `accept`. */
export function createFakeSocket() {
  const handlers = new Map<string, (payload?: unknown) => void>();
  let requestCredentials: (send: (credentials: Credentials) => void) => void;

  const client = {
    connected: false,
    active: false,
    on: (event: string, handler: () => void) => handlers.set(event, handler),
    emit: jest.fn(),
    connect() {
      client.active = true;
    },
    disconnect() {
      client.active = client.connected = false;
    },
  };

  const createSocket: SocketFactory = (_url, options) => {
    requestCredentials = options.auth as typeof requestCredentials;
    return client as unknown as Socket;
  };

  function send(event: string, payload?: unknown) {
    handlers.get(event)?.(payload);
  }

  return {
    createSocket,
    send,
    isConnecting: () => client.active && !client.connected,
    getSubscribedSeminarIds: (): string[] =>
      client.emit.mock.lastCall?.[1] ?? [],
    countSentEvents: () => client.emit.mock.calls.length,
    /** Completes the handshake and returns the credentials that the app sent. */
    async accept() {
      const credentials = await new Promise<Credentials>(requestCredentials);
      client.connected = true;
      send('connect');
      return credentials;
    },
    /** Closes the socket as the server does when its token expires or is revoked. */
    close() {
      client.disconnect();
      send('disconnect', 'io server disconnect');
    },
    /** Breaks the connection, as a dying server or network does. */
    drop() {
      client.connected = false;
      send('disconnect', 'transport close');
    },
  };
}
