import type { BackgroundFetch } from '../../src/platform/background-fetch';

const EVENT_NAME = 'preview:background-fetch';

export const browserBackgroundFetch: BackgroundFetch = {
  subscribe(task) {
    window.addEventListener(EVENT_NAME, task);
    return () => window.removeEventListener(EVENT_NAME, task);
  },
};
