import type { Storage } from '@hitherly/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import files from '../modules/storage';
import { createOverflowStorage } from './overflowStorage';

const rows: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  set: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};

export const storage: Storage = createOverflowStorage(rows, files);
