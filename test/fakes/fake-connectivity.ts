import { createEmitter } from '../../src/platform/subscription';

export function createFakeConnectivity() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      changes.emit(isConnected);
    },
  };
}
