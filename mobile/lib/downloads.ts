import type { Downloads } from '@hitherly/core';
import Files from '../modules/files';
import { publishUnderFreeName, type Publisher } from './files/publish';
import { readable } from './files/readable';

/** MediaStore is the only record of the drafts: each is a pending entry named after its id. */
const DRAFT_PREFIX = 'hitherly-draft-';

const findDraft = (draftId: string): Promise<string | null> => Files.findDownload(DRAFT_PREFIX + draftId, true);

const publisherOf = (uri: string): Publisher => ({
  isTaken: async (name) => (await downloads.find(name)) !== null,
  async publishAs(name) {
    const encoded = await Files.publish(uri, name);
    return encoded ? decodeURIComponent(encoded) : null;
  },
});

export const downloads: Downloads = {
  freeBytes: () => Files.freeBytes(),

  // The entry gets its type later, from its name: with the Mac's type, MediaStore might change the extension.
  async openDraft(draftId) {
    const uri = (await findDraft(draftId)) ?? (await Files.createPending(DRAFT_PREFIX + draftId));
    const { handle, size } = await Files.openPending(uri);
    return { ...readable(handle), size, write: (offset, bytes) => Files.write(handle, offset, bytes) };
  },

  async draftIds() {
    const names = await Files.pendingNames();
    return names.filter((name) => name.startsWith(DRAFT_PREFIX)).map((name) => name.slice(DRAFT_PREFIX.length));
  },

  async discardDraft(draftId) {
    const uri = await findDraft(draftId);
    if (uri) await Files.deleteDownload(uri);
  },

  async find(name) {
    const uri = await Files.findDownload(name, false);
    return uri ? { uri, name } : null;
  },

  async publish(draftId, name) {
    const uri = await findDraft(draftId);
    if (!uri) throw new Error('The draft is gone');
    return { uri, name: await publishUnderFreeName(publisherOf(uri), name) };
  },
};
