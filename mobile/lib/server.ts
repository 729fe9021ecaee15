import type { Server } from '@hitherly/core';
import { connectServer } from '@hitherly/core/adapters/server';

/** Cleartext is allowed app-wide for the Mac's `ws://`, so nothing else keeps a session token off plain HTTP. */
export function serverAt(url: string | undefined, { httpsOnly }: { httpsOnly: boolean }): Server | null {
  const address = url?.trim();
  if (!address || (httpsOnly && !/^https:\/\//i.test(address))) return null;
  return connectServer(address);
}
