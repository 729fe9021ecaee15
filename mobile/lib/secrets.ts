import type { Secrets } from '@hitherly/core';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secrets: Secrets = {
  get: (key) => getItemAsync(key),
  set: (key, value) => setItemAsync(key, value),
  remove: (key) => deleteItemAsync(key),
};
