import type { Unsubscribe } from './subscription';

export interface BackgroundFetch {
  /**
   * Runs `task` while the app is in the background: at most every 15 minutes,
   * for about 30 seconds, when the system allows. Once Android has terminated
   * the app, the headless task registered in index.js runs instead.
   */
  subscribe(task: () => Promise<void>): Unsubscribe;
}
