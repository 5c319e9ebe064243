import { cleanup } from '@testing-library/react-native';

import type { PushGateway } from '../src/platform/push-gateway';
import { startSync } from '../src/redux/start-sync';
import { type AppStore, createStore } from '../src/redux/store';
import { TOKENS_KEY } from '../src/services/auth/token-store';
import {
  buildProfile,
  buildProvider,
  buildSeminarPage,
  buildTokens,
} from './builders';
import { createFakeServer } from './fakes/fake-server';
import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { createFakeSocket } from './fakes/fake-socket';
import { flushReplies } from './flush-replies';

export interface TestStoreOptions {
  isSignedIn?: boolean;
  /** By route, such as `{ 'GET /bookings/mine': [booking] }`. */
  replies?: Record<string, unknown>;
  /** Pass the services of an earlier store to simulate a restart. */
  services?: FakeServices;
  isServerDown?: boolean;
  pushGateway?: PushGateway;
}

const openStores: AppStore[] = [];
const stopFunctions: (() => void)[] = [];

afterEach(async () => {
  // Closing a store resets it, which would render the screens again.
  cleanup();
  stopFunctions.splice(0).forEach(stopSync => stopSync());
  await Promise.all(openStores.splice(0).map(store => store.close()));
});

function buildDefaultReplies() {
  return {
    'HEAD /health': null,
    'GET /topics': [],
    'GET /venues': [],
    'GET /provider': buildProvider(),
    'GET /seminars': buildSeminarPage([]),
    'GET /me': buildProfile(),
    'GET /bookings/mine': [],
    'GET /watchlist': [],
    'GET /notifications': { items: [], cursor: 0 },
    'POST /auth/login': () => buildTokens(),
    'POST /auth/refresh': () => buildTokens(),
    'POST /auth/logout': null,
  };
}

/** Builds the real store on fake services, a scripted server and a scripted socket. */
export async function createTestStore({
  isSignedIn = false,
  replies = {},
  services = createFakeServices(),
  isServerDown = false,
  pushGateway,
}: TestStoreOptions = {}) {
  const server = createFakeServer();
  server.reply({ ...buildDefaultReplies(), ...replies });
  server.setDown(isServerDown);
  const socket = createFakeSocket();
  if (isSignedIn) {
    await services.secureStorage.setItem(
      TOKENS_KEY,
      JSON.stringify(buildTokens()),
    );
  }
  const store = await createStore(services, {
    httpAdapter: server.adapter,
    createSocket: socket.createSocket,
    createPushGateway: pushGateway && (() => pushGateway),
  });
  openStores.push(store);
  return { store, services, server, socket };
}

/** Like `createTestStore`, then starts the store as the mounted app does and waits for the first replies. */
export async function startTestStore(options?: TestStoreOptions) {
  const context = await createTestStore(options);
  stopFunctions.push(startSync(context.store));
  await flushReplies();
  return context;
}
