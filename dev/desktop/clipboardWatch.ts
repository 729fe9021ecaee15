import { Turns } from '@hitherly/core/util/turns';

const POLL_MS = 300;
const READ_LIMIT_MS = 3000;
const MOST_STUCK_READS = 10;

export interface SystemClipboard {
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

/** Tells the user's copies from what the phone has put on the clipboard. Node hears of neither, so it polls. */
export class ClipboardWatch {
  private readonly turns = new Turns();
  /** Null until the first look: what was copied before the start is not sent. */
  private known: string | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private watching = false;
  private unanswered = 0;

  constructor(private readonly clipboard: SystemClipboard) {}

  /** Rejects when this computer's clipboard cannot be read. */
  async start(onCopy: (text: string) => void): Promise<void> {
    const poll = (): void => {
      if (!this.watching) return;
      // Some systems refuse a read while the clipboard holds no text.
      this.timer = setTimeout(() => void this.look(onCopy).then(poll, poll), POLL_MS);
    };
    this.watching = true;
    try {
      await this.look(onCopy);
    } finally {
      this.known ??= '';
      poll();
    }
  }

  write(text: string): Promise<void> {
    return this.turns.take('clipboard', async () => {
      await this.clipboard.write(text);
      // The system may keep it in another form, with other line ends for one, and that must not go back as a copy.
      this.known = await this.read().catch(() => text);
      if (text.includes('\0') && !this.known.includes('\0')) throw new Error('This clipboard cut the text at a NUL.');
    });
  }

  stop(): void {
    this.watching = false;
    clearTimeout(this.timer);
  }

  /** X11 has the program that copied a text hand it over, and that may never finish. Each stuck read is a process. */
  private read(): Promise<string> {
    return new Promise((resolve, reject) => {
      const giveUp = (): void => reject(new Error('The clipboard does not answer.'));
      if (this.unanswered >= MOST_STUCK_READS) return giveUp();
      const limit = setTimeout(giveUp, READ_LIMIT_MS);
      this.unanswered++;
      void this.clipboard
        .read()
        .then(resolve, reject)
        .finally(() => {
          clearTimeout(limit);
          this.unanswered--;
        });
    });
  }

  private look(onCopy: (text: string) => void): Promise<void> {
    return this.turns.take('clipboard', async () => {
      const before = this.known;
      const text = (this.known = await this.read());
      if (before !== null && text !== before && text !== '') onCopy(text);
    });
  }
}
