import type { Notice, Presence, Stop, Watchable } from '@hitherly/core';
import { Signal } from '@hitherly/core/util/signal';
import { createStore } from 'zustand/vanilla';

export interface PresenceState {
  /** The persistent notice. Null while the service is stopped, when the tile is unavailable too. */
  service: { title: string; text: string } | null;
  awake: boolean;
  notices: readonly Notice[];
}

export interface PresenceStandIn extends Presence {
  state: Watchable<PresenceState>;
  onToast(listener: (text: string) => void): Stop;
  dismiss(tag: string): void;
}

export function createPresenceStandIn(): PresenceStandIn {
  const state = createStore<PresenceState>(() => ({ service: null, awake: false, notices: [] }));
  const toasted = new Signal<[string]>();
  const noticesBut = (tag: string): Notice[] => state.getState().notices.filter((notice) => notice.tag !== tag);
  return {
    state,
    onToast: toasted.listen,
    dismiss: (tag) => state.setState({ notices: noticesBut(tag) }),
    stayRunning: (title, text) => state.setState({ service: { title, text } }),
    standDown: () => state.setState({ service: null }),
    keepAwake: (awake) => state.setState({ awake }),
    toast: toasted.emit,
    post: (notice) => state.setState({ notices: [notice, ...noticesBut(notice.tag)] }),
  };
}
