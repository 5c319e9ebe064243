import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosAdapter, AxiosInstance } from 'axios';
import { io } from 'socket.io-client';

import type { PlatformServices } from '../platform/platform-services';
import type { PushGateway } from '../platform/push-gateway';
import { createHttpClient } from '../services/api/http-client';
import {
  createTokenStore,
  type TokenStore,
} from '../services/auth/token-store';
import { createServerPushGateway } from '../services/notifications/server-push-gateway';
import {
  createRealtimeConnection,
  type RealtimeConnection,
  type SocketFactory,
} from '../services/realtime/realtime-connection';
import { signedOut } from './slices/session-slice';
import type { AppDispatch, AppStartListening } from './types';

type PushGatewayFactory = (
  dispatch: AppDispatch,
  startListening: AppStartListening,
) => PushGateway;

/** The `extra` argument of every thunk and listener. */
export interface Dependencies {
  services: PlatformServices;
  httpClient: AxiosInstance;
  tokenStore: TokenStore;
  realtime: RealtimeConnection;
  createPushGateway: PushGatewayFactory;
}

/** Replaces the network layer of axios, of socket.io and of push messages. */
export interface Transport {
  httpAdapter?: AxiosAdapter;
  createSocket?: SocketFactory;
  createPushGateway?: PushGatewayFactory;
}

export function createDependencies(
  services: PlatformServices,
  {
    httpAdapter,
    createSocket = io,
    createPushGateway = createServerPushGateway,
  }: Transport,
  dispatch: Dispatch,
): Dependencies {
  const { apiBaseUrl } = services.configuration;
  const httpClient = createHttpClient(apiBaseUrl, httpAdapter);
  const tokenStore = createTokenStore({
    secureStorage: services.secureStorage,
    httpClient,
    onSessionExpired: () => dispatch(signedOut({ hasExpired: true })),
  });
  const realtime = createRealtimeConnection({
    url: apiBaseUrl,
    createSocket,
    tokenStore,
    dispatch,
  });
  return { services, httpClient, tokenStore, realtime, createPushGateway };
}
