import type { TransferKind } from '@hitherly/core';
import type { IconName } from '@/components/ui';

export const FILTER_NAMES = ['All', 'Clipboard', 'Files', 'Notifications'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export interface Filter {
  kinds: readonly TransferKind[] | null;
  empty: { picture: IconName; title: string; body: string };
}

export const FILTERS: Record<FilterName, Filter> = {
  All: {
    kinds: null,
    empty: { picture: 'history', title: 'No history', body: 'What you send or receive is listed here.' },
  },
  Clipboard: {
    kinds: ['clipboard'],
    empty: {
      picture: 'content-paste',
      title: 'No copied text',
      body: 'Copy on your Mac, or tap Send clipboard on Home.',
    },
  },
  Files: {
    kinds: ['file'],
    empty: {
      picture: 'folder-open',
      title: 'No files',
      body: 'Share one from any app, or drop one on Hitherly in the Mac’s menu bar.',
    },
  },
  Notifications: {
    kinds: ['notification', 'reply'],
    empty: {
      picture: 'notifications-none',
      title: 'No notifications',
      body: 'Choose apps in Settings, under Notification mirroring.',
    },
  },
};
