import type { Platform } from '@hitherly/core';
import { connectServer } from '@hitherly/core/adapters/server';
import type { DeliveryPlatform } from '@hitherly/core/delivery/parts';
import { join } from 'node:path';
import { systemClock } from '../device/clock';
import { nodeCrypto } from './crypto';
import { folderDownloads, pathSources } from './files';
import { folderStorage, secretsIn } from './storage';

export interface HomeOptions {
  home: string;
  /** Default: `Downloads` in `home`. */
  downloadsFolder?: string;
  serverUrl?: string;
}

export const downloadsFolderOf = (options: HomeOptions): string =>
  options.downloadsFolder ?? join(options.home, 'Downloads');

/** What the headless phone and the Mac stand-in share: a device whose disk is one folder. */
export function deviceAt(options: HomeOptions): DeliveryPlatform & Pick<Platform, 'server'> {
  const { home, downloadsFolder, serverUrl } = options;
  return {
    clock: systemClock,
    log: (phrase) => console.error(phrase),
    crypto: nodeCrypto,
    storage: folderStorage(join(home, 'storage')),
    secrets: secretsIn(folderStorage(join(home, 'keystore'))),
    sources: pathSources,
    downloads: folderDownloads(downloadsFolderOf(options), join(downloadsFolder ?? home, '.hitherly-drafts')),
    server: serverUrl ? connectServer(serverUrl) : null,
  };
}
