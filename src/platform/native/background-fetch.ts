import SystemBackgroundFetch from 'react-native-background-fetch';

import type { BackgroundFetch } from '../background-fetch';

const MINIMUM_INTERVAL_MINUTES = 15;

type Task = () => Promise<void>;

/** `headlessTask` runs when the system starts the app without a UI to subscribe. */
export function createBackgroundFetch(headlessTask: Task): BackgroundFetch {
  const subscribedTasks = new Set<Task>();

  async function runTasks(taskId: string): Promise<void> {
    const tasks =
      subscribedTasks.size > 0 ? [...subscribedTasks] : [headlessTask];
    // The system throttles an app that does not finish, and the next fetch retries.
    await Promise.allSettled(tasks.map(task => task()));
    finishTask(taskId);
  }

  SystemBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTasks(taskId),
  );
  SystemBackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      requiredNetworkType: SystemBackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    runTasks,
    finishTask,
  ).catch(() => {
    // Background App Refresh is off; the app catches up in the foreground.
  });

  return {
    subscribe(task) {
      subscribedTasks.add(task);
      return () => {
        subscribedTasks.delete(task);
      };
    },
  };
}

function finishTask(taskId: string): void {
  SystemBackgroundFetch.finish(taskId);
}
