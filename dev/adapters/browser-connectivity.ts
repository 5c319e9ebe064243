import type { Connectivity } from '../../src/platform/connectivity';

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('online', reportState, options);
    window.addEventListener('offline', reportState, options);
    reportState();
    return () => controller.abort();
  },
};
