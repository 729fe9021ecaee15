import type { Clipboard, ClipContent } from '@hitherly/core';
import type { ClipboardStandIn } from '../device/clipboard';
import type { PhoneStandIns } from '../device/standIns';
import { holdFiles } from './sources';

export interface BrowserClipboard extends Clipboard, Pick<ClipboardStandIn, 'content' | 'text'> {
  /** These two are the Copy of another app, with the signals that the Accessibility Service gets from one. */
  copyText(text: string, sensitive: boolean): void;
  copyFile(file: File): void;
}

/** The phone's own clipboard. The computer's real one is never read or written. */
export function createBrowserClipboard({ clipboard, copy }: PhoneStandIns): BrowserClipboard {
  let copiedFiles: File[] = [];

  // The core releases a file once it has sent it, so each read needs a copy of its own.
  const withOwnCopies = async (content: ClipContent): Promise<ClipContent> =>
    content.kind === 'files' ? { kind: 'files', files: await holdFiles(copiedFiles) } : content;

  return {
    ...clipboard,
    read: () => clipboard.read().then(withOwnCopies),
    readFresh: (notBefore) => clipboard.readFresh(notBefore).then(withOwnCopies),
    copyText: (text, sensitive) => copy({ kind: 'text', text, sensitive }),
    copyFile(file) {
      copiedFiles = [file];
      copy({ kind: 'files', files: [{ uri: 'clipboard:', name: file.name, mimeType: file.type }] });
    },
  };
}
