import '../../../test/native/mock-libraries';

import SystemBackgroundFetch from 'react-native-background-fetch';

import { createBackgroundFetch } from './background-fetch';

const configure = jest.mocked(SystemBackgroundFetch.configure);
const headlessTask = jest.fn(async () => {});

function emitFetchEvent() {
  return configure.mock.lastCall[1]('task-1');
}

function emitHeadlessEvent(timeout) {
  const [handleEvent] = jest.mocked(SystemBackgroundFetch.registerHeadlessTask)
    .mock.lastCall;
  return handleEvent({ taskId: 'task-1', timeout });
}

test('keeps fetching after termination and after a reboot', () => {
  createBackgroundFetch(headlessTask);

  expect(configure.mock.lastCall[0]).toMatchObject({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('runs the subscribed task instead of the headless one', async () => {
  const task = jest.fn(async () => {});
  createBackgroundFetch(headlessTask).subscribe(task);

  await emitFetchEvent();

  expect(task).toHaveBeenCalledTimes(1);
  expect(headlessTask).not.toHaveBeenCalled();
});

test('runs the headless task once the UI has unsubscribed', async () => {
  const unsubscribe = createBackgroundFetch(headlessTask).subscribe(jest.fn());
  unsubscribe();

  await emitFetchEvent();

  expect(headlessTask).toHaveBeenCalledTimes(1);
});

test('runs the headless task after Android has terminated the app', async () => {
  createBackgroundFetch(headlessTask);

  await emitHeadlessEvent(false);

  expect(headlessTask).toHaveBeenCalledTimes(1);
});

test('finishes without running a task when the time is up', async () => {
  createBackgroundFetch(headlessTask);

  await emitHeadlessEvent(true);

  expect(headlessTask).not.toHaveBeenCalled();
  expect(SystemBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes when the task fails', async () => {
  createBackgroundFetch(() => Promise.reject(new Error('offline')));

  await emitFetchEvent();

  expect(SystemBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
