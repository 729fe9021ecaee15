import type { InstalledApp, PostedNotification, Shade, ShadeEvent, Watchable } from '@hitherly/core';
import { createStore } from 'zustand/vanilla';

export interface ShadeState {
  /** Oldest first. */
  active: readonly PostedNotification[];
  /** Every reply that was posted to an app. */
  replies: readonly { key: string; reply: string }[];
}

export type NotificationDraft = Pick<PostedNotification, 'key' | 'pkg'> & Partial<PostedNotification>;

export interface ShadeStandIn extends Shade {
  state: Watchable<ShadeState>;
  /** The app's switch in the system's notification access settings. */
  setAccess(granted: boolean): void;
  /** Adds a notification, or updates the one with the same key. */
  post(draft: NotificationDraft): void;
  dismiss(key: string): void;
}

const complete = (draft: NotificationDraft, now: number): PostedNotification => ({
  key: draft.key,
  pkg: draft.pkg,
  postedAt: draft.postedAt ?? now,
  title: draft.title ?? null,
  text: draft.text ?? null,
  chat: draft.chat ?? null,
  canReply: draft.canReply ?? false,
  ongoing: draft.ongoing ?? false,
  groupSummary: draft.groupSummary ?? false,
  localOnly: draft.localOnly ?? false,
  showsProgress: draft.showsProgress ?? false,
});

/** `now` is the phone's wall clock. */
export function createShadeStandIn(
  apps: readonly (InstalledApp & { icon?: string })[],
  now: () => number = Date.now,
): ShadeStandIn {
  const access = createStore<boolean>(() => false);
  const state = createStore<ShadeState>(() => ({ active: [], replies: [] }));
  const listeners = new Set<(event: ShadeEvent) => void>();

  const find = (key: string): PostedNotification | undefined =>
    state.getState().active.find((notification) => notification.key === key);
  const allBut = (key: string): PostedNotification[] =>
    state.getState().active.filter((notification) => notification.key !== key);

  function emit(event: ShadeEvent): void {
    if (access.getState()) listeners.forEach((listener) => listener(event));
  }

  return {
    access,
    state,
    active: async () => (access.getState() ? [...state.getState().active] : null),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async reply(key, reply) {
      const notification = find(key);
      if (!notification || !access.getState()) return 'gone';
      if (!notification.canReply) return 'no_reply_action';
      state.setState(({ replies }) => ({ replies: [...replies, { key, reply }] }));
      return 'posted';
    },
    installedApps: async () => apps.map(({ packageName, label }) => ({ packageName, label })),
    appIcon: async (packageName) => apps.find((app) => app.packageName === packageName)?.icon ?? null,
    setAccess(granted) {
      if (granted === access.getState()) return;
      access.setState(granted);
      emit({ kind: 'connected' });
    },
    post(draft) {
      const notification = complete(draft, now());
      state.setState({ active: [...allBut(draft.key), notification] });
      emit({ kind: 'posted', notification });
    },
    dismiss(key) {
      if (!find(key)) return;
      state.setState({ active: allBut(key) });
      emit({ kind: 'removed', key });
    },
  };
}
