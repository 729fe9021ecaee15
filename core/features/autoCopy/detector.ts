import type { Clock, CopySignal, Stop, SystemTraits } from '../../platform';
import { readClue } from './clues';

/** Lets the app write the clipboard, and the first signals of one copy gather. */
const SETTLE_MS = 150;
/** How long confirmations of one copy keep coming: toasts wait for each other. */
const SAME_COPY_MS = 2500;
/** A window opens or closes this soon after the tap that causes it. */
const REACTION_MS = 1000;
/** A toolbar also closes while its selection is dragged or scrolled, and then comes back. */
const TOOLBAR_RETURN_MS = 2000;
/** How long before its first signal a clip may have been written. */
const WRITE_LEAD_MS = 2000;

export interface DetectorOptions {
  clock: Pick<Clock, 'elapsed' | 'after'>;
  ownPackage: string;
  traits(): SystemTraits;
  /** Opens the reader for a clip of at most this age, and tells whether there was one. */
  read(maxAgeMs: number): Promise<boolean>;
}

export interface Detector {
  observe(signal: CopySignal): void;
  /** The system confirms our own write like any other, just before or after this call. */
  noteOwnWrite(): void;
  stop(): void;
}

interface Copy {
  at: number;
  tapped: boolean;
  /** Each source confirms a copy once, so hearing from one again means another copy. */
  confirmedBy: Set<string>;
}

/** Decides from accessibility signals when the user has copied something. It keeps times and window ids, never text. */
export function createDetector({ clock, ownPackage, traits, read }: DetectorOptions): Detector {
  let latest: Copy | null = null;
  let cancelRead: Stop | null = null;
  let lastFoundAt = -Infinity;
  let lastTapAt = -Infinity;
  let systemUiUsedAt = -Infinity;
  let ownWriteAt = -Infinity;
  let possibleMenu: number | null = null;
  let toolbar: number | null = null;
  let toolbarsReportTaps = false;
  let cancelGuess: Stop | null = null;

  const since = (moment: number): number => clock.elapsed() - moment;

  async function open(copy: Copy, writtenAfter: number): Promise<void> {
    cancelRead = null;
    const openedAt = clock.elapsed();
    if (await read(since(Math.max(writtenAfter, lastFoundAt)))) lastFoundAt = openedAt;
    // Some apps fetch a link before they copy it. Their confirmation then deserves another look.
    else if (latest === copy && copy.confirmedBy.size === 0) latest = null;
  }

  function begin(signalledAt = clock.elapsed()): Copy {
    cancelGuess?.();
    if (latest && cancelRead) return latest;
    const copy: Copy = { at: clock.elapsed(), tapped: false, confirmedBy: new Set() };
    latest = copy;
    cancelRead = clock.after(SETTLE_MS, () => void open(copy, signalledAt - WRITE_LEAD_MS));
    return copy;
  }

  function confirm(source: string): void {
    if (since(ownWriteAt) < SAME_COPY_MS) return;
    const known = latest && since(latest.at) < SAME_COPY_MS && !latest.confirmedBy.has(source) ? latest : begin();
    known.confirmedBy.add(source);
  }

  function noteTap(windowId: number): void {
    cancelGuess?.();
    lastTapAt = clock.elapsed();
    possibleMenu = null;
    if (windowId === toolbar) toolbarsReportTaps = true;
  }

  /** The last resort, for a phone that neither confirms copies nor has been seen to report a toolbar's taps. */
  function guessFromClosedToolbar(): void {
    const explained = since(Math.max(lastTapAt, latest?.at ?? -Infinity)) < REACTION_MS;
    if (explained || toolbarsReportTaps || traits().confirmsCopies) return;
    const closedAt = clock.elapsed();
    cancelGuess = clock.after(TOOLBAR_RETURN_MS, () => begin(closedAt));
  }

  function noteClosed(windowId: number): void {
    // A menu closes when its item is tapped. A chat stays open when a message is.
    if (windowId === possibleMenu && since(lastTapAt) < REACTION_MS) {
      const alreadyConfirmed = latest !== null && latest.at >= lastTapAt - SETTLE_MS;
      if (!alreadyConfirmed) begin().tapped = true;
    } else if (windowId === toolbar) guessFromClosedToolbar();
  }

  function stop(): void {
    cancelGuess?.();
    cancelRead?.();
    cancelRead = null;
  }

  return {
    observe(signal) {
      const clue = signal.pkg === ownPackage ? null : readClue(signal, traits);
      switch (clue) {
        case 'copyButtonTapped':
          noteTap(signal.windowId);
          begin().tapped = true;
          break;
        case 'copyTextTapped':
          noteTap(signal.windowId);
          possibleMenu = signal.windowId;
          break;
        case 'otherTapped':
          noteTap(signal.windowId);
          break;
        case 'copiedToast':
        case 'copiedAnnouncement':
          confirm(`${clue} ${signal.pkg}`);
          break;
        case 'overlayOpened':
          if (since(systemUiUsedAt) >= REACTION_MS) confirm(clue);
          break;
        case 'systemUiUsed':
          systemUiUsedAt = clock.elapsed();
          break;
        case 'readOnlyToolbarOpened':
          cancelGuess?.();
          toolbar = signal.windowId;
          break;
        case 'windowClosed':
          noteClosed(signal.windowId);
          break;
      }
    },
    noteOwnWrite() {
      ownWriteAt = clock.elapsed();
      if (!(cancelRead && latest?.tapped)) stop();
    },
    stop,
  };
}
