import type { Secrets, Storage } from '@hitherly/core';
import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

const records = createStore('storage', 'records');
const keystore = createStore('keystore', 'secrets');

export const browserStorage: Storage = {
  keys: () => keys<string>(records),
  getMany: async (names) => (await getMany<string | undefined>([...names], records)).map((value) => value ?? null),
  set: (key, value) => set(key, value, records),
  removeMany: (names) => delMany([...names], records),
};

export const browserSecrets: Secrets = {
  get: async (key) => (await get<string>(key, keystore)) ?? null,
  set: (key, value) => set(key, value, keystore),
  remove: (key) => del(key, keystore),
};
