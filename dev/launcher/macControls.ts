import { isUnfinished, type Stop } from '@hitherly/core';
import { Signal } from '@hitherly/core/util/signal';
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { systemClock } from '../device/clock';
import type { NodeMac } from '../mac/nodeMac';
import type { Advert, CodeKind, MacCommand, MacView } from './contract';

const CODE_LIFETIME_S = 600;
const FOREIGN_CODE = 'WIFI:T:WPA;S:Corner cafe;P:espresso;;';

/** The Mac as someone sitting at it finds it: a code on its screen, a lid, and a place to drop files. */
export class MacControls {
  readonly changed = new Signal();
  private code = { kind: 'fresh' as CodeKind, text: '', serial: 0 };
  private asleep = false;
  private stopRenewal?: Stop;
  /** The copy of each dropped file, by the transfer that reads it. */
  private readonly dropped = new Map<string, string>();
  private readonly stops: Stop[];

  constructor(
    private readonly mac: NodeMac,
    private readonly dropFolder: string,
  ) {
    this.showCode('fresh');
    this.stops = [
      mac.state.subscribe((state, previous) => {
        // A code is good for one scan, and the check code changes with each scan and each unpairing.
        if (state.checkCode === previous.checkCode) this.changed.emit();
        else this.showCode('fresh');
      }),
      mac.history.recent.subscribe(() => {
        this.removeSentCopies();
        this.changed.emit();
      }),
    ];
  }

  view(): MacView {
    return {
      ...this.mac.state.getState(),
      asleep: this.asleep,
      address: this.mac.lanAddress(),
      downloadsFolder: this.mac.downloadsFolder,
      code: { kind: this.code.kind, serial: this.code.serial },
      sent: this.mac.history.recent.getState().filter(({ direction }) => direction === 'out'),
    };
  }

  codeOnScreen(): string {
    return this.code.text;
  }

  advert(): Advert | null {
    const address = this.mac.lanAddress();
    return address && !this.asleep ? { id: this.mac.id, address } : null;
  }

  async run(command: MacCommand): Promise<unknown> {
    switch (command.do) {
      case 'showCode':
        return this.showCode(command.kind);
      case 'copy':
        return this.mac.copy(command.text);
      case 'cancel':
        return this.mac.history.cancel(command.transfer);
      case 'reply':
        return this.mac.reply(command.key, command.text);
      case 'requestCode':
        return this.mac.requestCode(command.email);
      case 'signIn':
        return this.mac.signIn(command.email, command.code);
      case 'signOut':
      case 'unpair':
        return this.mac[command.do]();
      case 'sleep':
      case 'wake':
      case 'changeAddress':
        await this.mac[command.do]();
        if (command.do !== 'changeAddress') this.asleep = command.do === 'sleep';
        // The code holds the address.
        return this.showCode(this.code.kind);
    }
  }

  async drop(name: string, mimeType: string | null, content: Readable): Promise<void> {
    const path = join(this.dropFolder, randomUUID());
    await mkdir(this.dropFolder, { recursive: true });
    try {
      await writeFile(path, content);
      for (const { id } of await this.mac.sendFiles([{ uri: path, name, mimeType }])) this.dropped.set(id, path);
    } catch (error) {
      await rm(path, { force: true });
      throw error;
    }
  }

  close(): void {
    this.stopRenewal?.();
    for (const stop of this.stops) stop();
  }

  private showCode(kind: CodeKind): void {
    const text = kind === 'foreign' ? FOREIGN_CODE : this.mac.newCode(CODE_LIFETIME_S * (kind === 'fresh' ? 1 : -1));
    this.code = { kind, text, serial: this.code.serial + 1 };
    this.stopRenewal?.();
    this.stopRenewal = systemClock.after((CODE_LIFETIME_S / 2) * 1000, () => this.showCode(kind));
    this.changed.emit();
  }

  private removeSentCopies(): void {
    for (const [id, path] of this.dropped) {
      const transfer = this.mac.history.find(id);
      if (transfer && isUnfinished(transfer)) continue;
      this.dropped.delete(id);
      void rm(path, { force: true });
    }
  }
}
