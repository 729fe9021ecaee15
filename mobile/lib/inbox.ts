import type { ClipContent, Inbox } from '@hitherly/core';
import native from '../modules/inbox';

export const inbox: Inbox = {
  list: async () =>
    (await native.list()).map((item) => ({ ...item, content: JSON.parse(item.content) as ClipContent })),
  remove: (id) => native.remove(id),
  onItem(listener) {
    const subscription = native.addListener('onItem', () => listener());
    return () => subscription.remove();
  },
};
