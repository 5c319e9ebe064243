import type { AppStartListening } from '../types';

export function registerNotificationListeners(
  _startListening: AppStartListening,
): void {}
