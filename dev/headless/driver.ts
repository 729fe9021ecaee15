import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { z } from 'zod';
import type { command, PhoneState } from './commands';

const ENTRY = fileURLToPath(new URL('main.ts', import.meta.url));

export interface HeadlessOptions {
  home: string;
  server?: string;
  bluetooth?: string;
  /** The command that runs the phone, up to its own flags. Default: this Node, on the source. */
  launch?: readonly [program: string, ...args: string[]];
}

type Answer = { id: number; ok: boolean; message?: string; event?: string; text?: string } & Record<string, unknown>;

/** The headless phone as a child process. Emits `clipboard` with each text that the app writes. */
export class HeadlessPhone extends EventEmitter<{ clipboard: [string] }> {
  log = '';
  readonly child: ChildProcessWithoutNullStreams;
  private readonly waiting = new Map<number, (answer: Answer) => void>();
  private readonly exited: Promise<unknown>;
  private lastId = 0;

  constructor({ launch = [process.execPath, '--import', 'tsx', ENTRY], ...flags }: HeadlessOptions) {
    super();
    const [program, ...args] = launch;
    const given = Object.entries(flags).flatMap(([name, value]) => (value ? [`--${name}`, value] : []));
    this.child = spawn(program, [...args, ...given]);
    this.exited = once(this.child, 'close');
    this.child.stdin.on('error', () => this.failWaiting());
    this.child.on('close', () => this.failWaiting());
    this.child.stderr.on('data', (text) => (this.log += text));
    createInterface({ input: this.child.stdout }).on('line', (line) => {
      if (this.child.killed) return;
      const answer = JSON.parse(line) as Answer;
      if (answer.event === 'clipboard') this.emit('clipboard', answer.text ?? '');
      else this.waiting.get(answer.id)?.(answer);
    });
  }

  /** Rejects with what the screen would say. */
  async do(order: z.input<typeof command>): Promise<Record<string, unknown>> {
    const id = ++this.lastId;
    const answer = await new Promise<Answer>((answered) => {
      this.waiting.set(id, answered);
      this.child.stdin.write(`${JSON.stringify({ id, ...order })}\n`, (error) => error && this.failWaiting());
    });
    this.waiting.delete(id);
    if (!answer.ok) throw new Error(answer.message);
    return answer;
  }

  async state(): Promise<PhoneState> {
    return (await this.do({ do: 'state' })) as unknown as PhoneState;
  }

  async pair(code: string): Promise<void> {
    await this.do({ do: 'scan', code });
    await this.do({ do: 'confirm' });
  }

  async sendClip(text: string): Promise<void> {
    await this.do({ do: 'copy', text });
    await this.do({ do: 'sendClipboard' });
  }

  /** Ends it as a crash would. */
  async kill(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.exited;
  }

  private failWaiting(): void {
    for (const [id, answered] of this.waiting) answered({ id, ok: false, message: `The phone exited: ${this.log}` });
  }
}
