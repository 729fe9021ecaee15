import type { ClipContent, Clock, Inbox, InboxItem } from '@hitherly/core';
import { Signal } from '@hitherly/core/util/signal';

export interface InboxStandIn extends Inbox {
  /** What the tile, the notice, a share and the selection menu do. */
  leave(content: ClipContent): void;
}

export function createInboxStandIn(clock: Pick<Clock, 'now'>): InboxStandIn {
  const items = new Map<string, InboxItem>();
  const arrived = new Signal();
  let count = 0;
  return {
    leave(content) {
      const createdAt = clock.now();
      const id = `${createdAt}-${count++}`;
      items.set(id, { id, createdAt, content });
      arrived.emit();
    },
    list: async () => [...items.values()],
    remove: async (id) => void items.delete(id),
    onItem: arrived.listen,
  };
}
