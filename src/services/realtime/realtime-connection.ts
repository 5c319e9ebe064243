import type { Dispatch } from '@reduxjs/toolkit';
import type { ManagerOptions, Socket, SocketOptions } from 'socket.io-client';

import type { Unsubscribe } from '../../platform/subscription';
import { resyncRequested } from '../../redux/lifecycle-actions';
import type { TokenStore } from '../auth/token-store';
import {
  bookingUpdated,
  notificationCreated,
  seminarUpdated,
  socketDropped,
} from './realtime-actions';
import { createSeminarSubscriptions } from './seminar-subscriptions';

const MAX_RECONNECTION_DELAY_MS = 15_000;

export type SocketFactory = (
  url: string,
  options: Partial<ManagerOptions & SocketOptions>,
) => Socket;

/** The socket, whose events are dispatched as Redux actions. */
export interface RealtimeConnection {
  open(): void;
  close(): void;
  /** Connects again as the current user. Does nothing while closed. */
  reauthenticate(): void;
  /** Skips the backoff of a socket that is open but not connected. */
  reconnectIfDropped(): void;
  subscribeToSeminars(seminarIds: readonly string[]): Unsubscribe;
}

interface RealtimeOptions {
  url: string;
  createSocket: SocketFactory;
  tokenStore: TokenStore;
  dispatch: Dispatch;
}

export function createRealtimeConnection({
  url,
  createSocket,
  tokenStore,
  dispatch,
}: RealtimeOptions): RealtimeConnection {
  let isOpen = false;
  let sentToken: string | null = null;
  let sentSeminarIds: string[] = [];
  let refusalCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = createSocket(url, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    // A callback, so that each attempt sends a current token.
    auth: sendCredentials => {
      tokenStore.getAccessToken().then(token => {
        sentToken = token;
        sendCredentials(token ? { token } : {});
      }, scheduleRetry);
    },
  });
  const seminarSubscriptions = createSeminarSubscriptions(sendSeminarIds);

  function sendSeminarIds() {
    const seminarIds = seminarSubscriptions.listSeminarIds().sort();
    // Scrolling changes the rows' subscriptions constantly, and seldom their union.
    if (socket.connected && seminarIds.join() !== sentSeminarIds.join()) {
      sentSeminarIds = seminarIds;
      socket.emit('seminars:subscribe', seminarIds);
    }
  }

  function restartSocket() {
    clearTimeout(retryTimer);
    socket.disconnect();
    if (isOpen) {
      socket.connect();
    }
  }

  function scheduleRetry() {
    clearTimeout(retryTimer);
    const delayMs = 1000 * (2 ** refusalCount - 1);
    refusalCount += 1;
    retryTimer = setTimeout(
      restartSocket,
      Math.min(delayMs, MAX_RECONNECTION_DELAY_MS),
    );
  }

  /**
   * socket.io does not retry after the server has refused or closed the socket.
   * The token has then expired or been revoked, and a refresh tells which.
   */
  async function recoverFromRefusal() {
    if (sentToken) {
      await Promise.allSettled([tokenStore.renewAccessToken(sentToken)]);
    }
    scheduleRetry();
  }

  socket.on('connect', () => {
    refusalCount = 0;
    clearTimeout(retryTimer);
    sentSeminarIds = [];
    sendSeminarIds();
    dispatch(resyncRequested());
  });
  socket.on('connect_error', () => {
    if (!socket.active) {
      recoverFromRefusal();
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      recoverFromRefusal();
    } else if (reason !== 'io client disconnect') {
      dispatch(socketDropped());
    }
  });
  socket.on('resync', () => dispatch(resyncRequested()));
  socket.on('booking:updated', booking => dispatch(bookingUpdated(booking)));
  socket.on('seminar:updated', seminar => dispatch(seminarUpdated(seminar)));
  socket.on('notification:created', event =>
    dispatch(notificationCreated(event)),
  );

  return {
    open() {
      isOpen = true;
      restartSocket();
    },
    close() {
      isOpen = false;
      restartSocket();
    },
    reauthenticate: restartSocket,
    reconnectIfDropped() {
      if (!socket.connected) {
        restartSocket();
      }
    },
    subscribeToSeminars: seminarSubscriptions.subscribe,
  };
}
