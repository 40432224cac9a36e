import type { Connectivity } from './types';

interface ConnectivityState extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** Returns a `Connectivity` that starts online and follows `setOnline`. */
export function createConnectivityState(): ConnectivityState {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
