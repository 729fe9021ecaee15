import type { Log } from '@hitherly/core';

export const log: Log = (phrase) => console.info(`Hitherly: ${phrase}`);
