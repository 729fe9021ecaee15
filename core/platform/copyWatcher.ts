import type { Stop, Watchable } from './basics';

/** One accessibility event, as bare as Android reports it. */
export interface CopySignal {
  /** An `announcement` is what a screen reader would say aloud. A `windowClosed` has nothing but its `windowId`. */
  kind: 'click' | 'toast' | 'announcement' | 'windowOpened' | 'windowClosed';
  pkg: string;
  className: string;
  windowId: number;
  /** The text of the view and of those inside it. Long texts are cut short. */
  texts: string[];
  description: string;
}

export interface SystemTraits {
  /** The selection toolbar's own labels, in the phone's present language. */
  copyLabel: string;
  cutLabel: string;
  /** Whether the system confirms each copy itself, as it does from Android 13. */
  confirmsCopies: boolean;
}

/** The Accessibility Service. */
export interface CopyWatcher {
  /** After a boot this turns true a moment after the core has started. */
  running: Watchable<boolean>;
  /** The service looks at events only while something listens here. */
  onSignal(listener: (signal: CopySignal) => void): Stop;
  traits(): SystemTraits;
  /** Switches the service off in the system's settings. */
  disable(): void;
}
