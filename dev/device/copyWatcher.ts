import type { CopySignal, CopyWatcher } from '@hitherly/core';
import { createStore } from 'zustand/vanilla';

export interface CopyWatcherStandIn extends CopyWatcher {
  /** The service's switch in the system's accessibility settings. */
  setRunning(running: boolean): void;
  /** Emits any raw signal, if the service runs. */
  report(signal: Pick<CopySignal, 'kind'> & Partial<CopySignal>): void;
  /** The user selects text in another app and taps Copy in the toolbar. */
  reportCopy(): void;
  /** The preview that Android 13 shows after any write to the clipboard, whoever made it. */
  reportClipboardOverlay(): void;
}

const OTHER_APP = 'com.example.notes';
const SYSTEM_UI = 'com.android.systemui';
const POPUP = 'android.widget.FrameLayout';

export function createCopyWatcherStandIn(): CopyWatcherStandIn {
  const running = createStore<boolean>(() => false);
  const listeners = new Set<(signal: CopySignal) => void>();
  let lastWindowId = 0;

  const report: CopyWatcherStandIn['report'] = (fields) => {
    if (!running.getState()) return;
    const signal = { pkg: OTHER_APP, className: '', windowId: -1, texts: [], description: '', ...fields };
    listeners.forEach((listener) => listener(signal));
  };

  return {
    running,
    onSignal(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    traits: () => ({ copyLabel: 'Copy', cutLabel: 'Cut', confirmsCopies: true }),
    disable: () => running.setState(false),
    setRunning: (value) => running.setState(value),
    report,
    reportCopy() {
      const windowId = ++lastWindowId;
      report({
        kind: 'windowOpened',
        windowId,
        className: POPUP,
        texts: ['More options', 'Copy', 'Share', 'Select all'],
      });
      report({
        kind: 'click',
        windowId,
        className: 'android.widget.LinearLayout',
        texts: ['Copy'],
        description: 'Copy',
      });
      report({ kind: 'windowClosed', windowId, pkg: '' });
    },
    reportClipboardOverlay() {
      const overlay = { pkg: SYSTEM_UI, className: POPUP, windowId: ++lastWindowId };
      report({ ...overlay, kind: 'windowOpened', texts: ['The start of the clip'] });
      report({ ...overlay, kind: 'announcement', texts: ['Text copied'] });
    },
  };
}
