import { startHitherly } from '@hitherly/core';
import type { BleLink, Clock, Crypto, Hitherly, Lan, NetworkState, Server, Transfer } from '@hitherly/core';
import { createPhoneStandIns } from '@hitherly/dev/device/standIns';
import { startMac, type RunningMac } from '@hitherly/dev/mac/mac';
import { createStore } from 'zustand/vanilla';
import { Disk } from './disk';
import { Life } from './life';
import type { Attach } from './medium';

/** A device whose program can crash and start again, while its disk and its system stay. */
abstract class Device<App extends Pick<Hitherly, 'history' | 'sendFiles'>> {
  readonly disk = new Disk();
  readonly logs: string[] = [];
  app!: App;
  running = false;
  protected life = new Life();

  constructor(
    protected readonly clock: Clock,
    private readonly crypto: Crypto,
    private readonly server: Server,
  ) {}

  /** From the first moment of a start, where `running` is from its end. */
  get alive(): boolean {
    return this.life.alive;
  }

  /** Never resolves if it crashes while starting. */
  async start(): Promise<void> {
    const life = (this.life = new Life());
    this.app = await this.launch(life);
    this.running = life.alive;
  }

  crash(): void {
    this.running = false;
    this.life.end();
  }

  async restart(): Promise<void> {
    this.crash();
    await this.start();
  }

  async sendFile(name: string, bytes: Uint8Array): Promise<Transfer> {
    return (await this.app.sendFiles([this.disk.file(name, bytes)]))[0]!;
  }

  /** Newest first. */
  async transfers(): Promise<readonly Transfer[]> {
    return (await this.app.history.page(null, Infinity)).transfers;
  }

  /** How the transfer stands now. */
  now({ id }: Pick<Transfer, 'id'>): Transfer | undefined {
    return this.app.history.find(id);
  }

  protected abstract launch(life: Life): Promise<App>;

  protected basics(life: Life) {
    const { storage, secrets, sources, downloads } = this.disk;
    const { now, elapsed, after } = this.clock;
    const log = (phrase: string) => void this.logs.push(phrase);
    return {
      ...life.bind({ storage, secrets, sources, downloads, log, server: this.server }),
      clock: { now, elapsed, after: (ms: number, task: () => void) => after(ms, () => life.alive && task()) },
      crypto: this.crypto,
    };
  }
}

export const APPS = [
  { packageName: 'com.chat', label: 'Chat' },
  { packageName: 'com.bank', label: 'Bank' },
];

export class VirtualPhone extends Device<Hitherly> {
  /** The stand-ins for Android: clipboard, shade, inbox, screen and so on. */
  readonly system = createPhoneStandIns(this.clock, APPS);
  readonly network = createStore<NetworkState>(() => ({ localId: 'home', internet: true }));
  /** Every text that the app wrote to the clipboard. */
  readonly clips: string[] = [];
  readonly toasts: string[] = [];

  constructor(
    clock: Clock,
    crypto: Crypto,
    server: Server,
    private readonly radios: { lan: Lan; ble: BleLink },
  ) {
    super(clock, crypto, server);
    this.system.clipboard.onWrite((text) => this.clips.push(text));
    this.system.presence.onToast((text) => this.toasts.push(text));
  }

  copy(text: string, sensitive = false): void {
    this.system.copy({ kind: 'text', text, sensitive });
  }

  /** Copies the text and taps Send clipboard. */
  async sendClip(text: string, sensitive = false): Promise<Transfer> {
    this.system.clipboard.put({ kind: 'text', text, sensitive });
    return (await this.app.sendClipboard())[0]!;
  }

  protected launch(life: Life): Promise<Hitherly> {
    const surroundings = life.bind({ ...this.system, ...this.radios, network: this.network });
    return startHitherly({ ...this.basics(life), ...surroundings, deviceName: 'Test phone' });
  }
}

export class VirtualMac extends Device<RunningMac> {
  /** A name in the virtual network only. Nothing is ever dialled for real. */
  address = 'mac-1:47830';
  features = ['binary'];
  /** Every clip that it took from the phone. */
  readonly clips: string[] = [];

  async sendClip(text: string, sensitive = false): Promise<Transfer> {
    return (await this.app.copy(text, sensitive))!;
  }

  answer(route: 'wifi' | 'bluetooth', attach: Attach): void {
    if (this.running) this.app.links.accept(route, this.life.bind({ attach }).attach);
  }

  protected launch(life: Life): Promise<RunningMac> {
    return startMac({
      ...this.basics(life),
      ...life.bind({ onClip: (text: string) => void this.clips.push(text) }),
      name: 'Studio Mac',
      features: this.features,
      lanAddress: () => this.address,
    });
  }
}
