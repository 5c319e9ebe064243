import type { AppStartListening } from '../types';

export function registerWatchlistListeners(
  _startListening: AppStartListening,
): void {}
