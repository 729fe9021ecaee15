import type { PickedFile } from '@hitherly/core';
import { MAX_FILE_BYTES } from '@hitherly/core/protocol/limits';
import type Files from '../../modules/files';

/** Past this many, Android drops an app's oldest grants without a word, and their files may still be waiting. */
export const MOST_GRANTS = 512;

type Keeper = Pick<typeof Files, 'keptGrants' | 'keepGrant' | 'keepCopy'>;

export interface Choice {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
}

/**
 * Makes each chosen file outlast a restart, by its grant or else by a copy. One that can have neither keeps the
 * picker's short-lived grant: it may well be sent in time, and if not it fails alone, with its reason.
 */
export async function keepReadable(keeper: Keeper, choices: readonly Choice[]): Promise<PickedFile[]> {
  const granted = new Set(await keeper.keptGrants());
  const copies = new Map<string, string>();

  const tryGrant = (uri: string): Promise<unknown> =>
    keeper.keepGrant(uri).then(
      () => granted.add(uri),
      () => null,
    );

  // The largest get the grants, so that the least is copied. A file that the core will refuse needs neither.
  const sendable = choices.filter(({ size }) => (size ?? 0) <= MAX_FILE_BYTES);
  for (const { uri } of sendable.sort((a, b) => (b.size ?? 0) - (a.size ?? 0))) {
    if (granted.size < MOST_GRANTS) await tryGrant(uri);
    if (!granted.has(uri)) copies.set(uri, await keeper.keepCopy(uri).catch(() => uri));
  }

  return choices.map(({ uri, name, mimeType }) => ({ uri: copies.get(uri) ?? uri, name, mimeType: mimeType ?? null }));
}
