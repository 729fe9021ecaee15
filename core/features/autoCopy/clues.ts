import type { CopySignal, SystemTraits } from '../../platform';
import { isCopyLabel, isSameLabel, saysCopied } from './labels';

/** What a signal means. View text goes no further than this file. */
export type Clue =
  | 'copyButtonTapped'
  /** A plain view that says Copy: a menu item, or merely a chat message. */
  | 'copyTextTapped'
  | 'otherTapped'
  | 'copiedToast'
  | 'copiedAnnouncement'
  | 'overlayOpened'
  /** The user is in the shade, the status bar or the like, whose windows can look like the overlay. */
  | 'systemUiUsed'
  /** A toolbar over selected text that cannot be edited. */
  | 'readOnlyToolbarOpened'
  | 'windowClosed';

const SYSTEM_UI = 'com.android.systemui';
const POPUP = 'android.widget.FrameLayout';
const APP_NAME = 'Hitherly';
/** A keyboard offers "Copy" as a word, and the reader would close it. */
const KEYBOARD = /inputmethod|keyboard|honeyboard|swiftkey/;
const BUTTON = /\.(Image)?Button$/;
/** The text of these is the user's own, or the name of a setting. */
const FIELD_OR_OPTION = /EditText|AutoComplete|Switch|Check|Radio|Toggle/;
/** The charging animation and the status bar also open a window with one text. */
const PERCENTAGE_OR_TIME = /^(%\d+|\d+\s?%|\d\d?:\d\d(\s?[AP]M)?)$/;

function readTap({ pkg, className, texts, description }: CopySignal, traits: SystemTraits): Clue {
  const isButton = BUTTON.test(className);
  const saysCopy = (text: string): boolean =>
    isCopyLabel(text) || isSameLabel(text, traits.copyLabel) || isSameLabel(text, traits.cutLabel);

  if (KEYBOARD.test(pkg) || FIELD_OR_OPTION.test(className)) return 'otherTapped';
  if (saysCopy(description) || (isButton && texts.some(saysCopy))) return 'copyButtonTapped';
  if (pkg === SYSTEM_UI) return 'systemUiUsed';
  return texts[0] !== undefined && saysCopy(texts[0]) ? 'copyTextTapped' : 'otherTapped';
}

function readWindow({ pkg, className, texts }: CopySignal, traits: SystemTraits): Clue | null {
  if (className !== POPUP) return null;
  if (pkg === SYSTEM_UI) {
    // The overlay has no name of its own. Its only text is the preview of the clip.
    const [preview, ...others] = texts;
    const isOverlay = preview !== undefined && others.length === 0 && !PERCENTAGE_OR_TIME.test(preview);
    return isOverlay && traits.confirmsCopies ? 'overlayOpened' : null;
  }
  const offers = (label: string): boolean => texts.some((text) => isSameLabel(text, label));
  return offers(traits.copyLabel) && !offers(traits.cutLabel) ? 'readOnlyToolbarOpened' : null;
}

export function readClue(signal: CopySignal, traits: () => SystemTraits): Clue | null {
  switch (signal.kind) {
    case 'click':
      return readTap(signal, traits());
    case 'windowOpened':
      return readWindow(signal, traits());
    case 'windowClosed':
      return 'windowClosed';
    case 'toast':
      // The system's notice that we have read the clipboard names us, and in some wordings says "copied".
      return signal.texts.some((text) => saysCopied(text) && !text.includes(APP_NAME)) ? 'copiedToast' : null;
    case 'announcement':
      // Apps also announce incoming messages, which may say anything.
      if (signal.pkg !== SYSTEM_UI) return null;
      return signal.texts.some(saysCopied) ? 'copiedAnnouncement' : 'systemUiUsed';
  }
}
