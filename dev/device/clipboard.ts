import type { Clipboard, ClipContent, Clock, Stop, Watchable } from '@hitherly/core';
import { Signal } from '@hitherly/core/util/signal';
import { createStore } from 'zustand/vanilla';

export interface ClipboardStandIn extends Clipboard {
  content: Watchable<ClipContent>;
  /** Another app puts this on the clipboard. */
  put(content: ClipContent): void;
  text(): string;
  /** Fires for the app's own writes only. */
  onWrite(listener: (text: string) => void): Stop;
}

const EMPTY: ClipContent = { kind: 'empty' };

export function createClipboardStandIn(clock: Pick<Clock, 'now'>): ClipboardStandIn {
  const content = createStore<ClipContent>(() => EMPTY);
  const written = new Signal<[string]>();
  let copiedAt = 0;

  function put(next: ClipContent): void {
    copiedAt = clock.now();
    content.setState(next, true);
  }

  return {
    content,
    put,
    onWrite: written.listen,
    text() {
      const clip = content.getState();
      return clip.kind === 'text' ? clip.text : '';
    },
    read: async () => content.getState(),
    async readFresh(notBefore) {
      const clip = content.getState();
      return copiedAt < notBefore || (clip.kind === 'text' && clip.sensitive) ? EMPTY : clip;
    },
    async write(text, sensitive) {
      put({ kind: 'text', text, sensitive });
      written.emit(text);
      return true;
    },
  };
}
