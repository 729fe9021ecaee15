import type { Stop, Watchable } from './basics';

/** One accessibility event, as bare as Android reports it. */
export interface CopySignal {
  kind: 'click' | 'toast' | 'windowOpened' | 'windowClosed';
  pkg: string;
  className: string;
  texts: string[];
  description: string;
}

/** The Accessibility Service. */
export interface CopyWatcher {
  running: Watchable<boolean>;
  onSignal(listener: (signal: CopySignal) => void): Stop;
  disable(): void;
}
