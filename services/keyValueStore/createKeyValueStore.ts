import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './types';

export function createKeyValueStore(namespace: string): KeyValueStore {
  return {
    getItem: (key) => AsyncStorage.getItem(`${namespace}/${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`${namespace}/${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`${namespace}/${key}`),
  };
}
