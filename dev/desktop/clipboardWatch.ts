import { Turns } from '@hitherly/core/util/turns';

const POLL_MS = 300;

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
      this.known = await this.clipboard.read().catch(() => text);
    });
  }

  stop(): void {
    this.watching = false;
    clearTimeout(this.timer);
  }

  private look(onCopy: (text: string) => void): Promise<void> {
    return this.turns.take('clipboard', async () => {
      const before = this.known;
      const text = (this.known = await this.clipboard.read());
      if (before !== null && text !== before && text !== '') onCopy(text);
    });
  }
}
