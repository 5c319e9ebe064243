export type Unsubscribe = () => void;

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
  hasListeners(): boolean;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
    hasListeners() {
      return listeners.size > 0;
    },
  };
}

/** Holds the latest value emitted without listeners for the next subscriber. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const emitter = createEmitter<Value>();
  let pendingValues: Value[] = [];
  return {
    ...emitter,
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      pendingValues.splice(0).forEach(emitter.emit);
      return unsubscribe;
    },
    emit(value) {
      if (emitter.hasListeners()) {
        emitter.emit(value);
      } else {
        pendingValues = [value];
      }
    },
  };
}
