import type { Unsubscribe } from '../../src/device/subscription';

interface ListenerSet<Value> {
  addListener(listener: (value: Value) => void): Unsubscribe;
  notifyListeners(value: Value): void;
}

export function createListenerSet<Value>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners(value) {
      Array.from(listeners).forEach(listener => listener(value));
    },
  };
}
