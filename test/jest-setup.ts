import '@shopify/flash-list/jestSetup';

import { format } from 'node:util';

import { Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('./modal-mock'),
);

// The preset's fontScale of 2 would select the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

/** Time passes only when a test advances it, so neither the date nor the machine's speed matters. */
function resetClock() {
  jest.useFakeTimers({
    now: new Date('2027-01-10T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

// Test files also build their data while they load.
resetClock();
beforeEach(resetClock);

// react-native-modal causes it whenever a sheet opens.
const MODAL_DEPRECATION_WARNING = 'InteractionManager has been deprecated';

// Collected instead of thrown, because React and Redux would catch the exception.
const consoleMessages: string[] = [];

function recordConsoleMessage(...parameters: unknown[]) {
  const message = format(...parameters);
  if (!message.startsWith(MODAL_DEPRECATION_WARNING)) {
    consoleMessages.push(new Error(message).stack);
  }
}

console.error = recordConsoleMessage;
console.warn = recordConsoleMessage;

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
