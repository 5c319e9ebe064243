import type { Unsubscribe } from './subscription';

export interface BackgroundFetch {
  /**
   * Runs `task` while the app is in the background: at most every 15 minutes,
   * for about 30 seconds, when the system allows. In a launch without a UI, the
   * headless task that index.js passes in runs instead.
   */
  subscribe(task: () => Promise<void>): Unsubscribe;
}
