import { isUnfinished, ROUTE_NAMES, type Transfer } from '@hitherly/core';
import type { Mac, MacState } from '../mac/api';

export type Print = (text: string) => void;

/** Text from the phone stays text: a control character could otherwise drive the terminal. */
const plain = (line: string): string => line.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');

function outcomeOf({ kind, fileName, state, route, error }: Transfer): string {
  const what = fileName ?? `the ${kind}`;
  return state === 'done' && route ? `Sent ${what} by ${ROUTE_NAMES[route]}.` : `Did not send ${what}. ${error ?? ''}`;
}

/** Prints what the Mac's menu and banners would show. */
export class Narrator {
  /** A notification's number is its place here, from 1. */
  private readonly keys: string[] = [];
  private readonly followed = new Set<string>();

  constructor(
    private readonly mac: Mac,
    private readonly print: Print,
  ) {
    mac.state.subscribe((now, before) => this.tellChanges(now, before));
    mac.history.revision.subscribe(() => this.tellOutcomes());
  }

  say(line: string): void {
    this.print(plain(line));
  }

  /** Tells how each one ends. */
  follow(transfers: readonly Transfer[]): void {
    for (const { id } of transfers) this.followed.add(id);
    const waits = transfers.some(isUnfinished) && this.mac.state.getState().linksUp.length === 0;
    if (waits) this.say('Waiting for the phone.');
    this.tellOutcomes();
  }

  notificationKey(number: number): string | undefined {
    return this.keys[number - 1];
  }

  private tellOutcomes(): void {
    for (const id of this.followed) {
      const transfer = this.mac.history.find(id);
      if (transfer && isUnfinished(transfer)) continue;
      this.followed.delete(id);
      if (transfer) this.say(outcomeOf(transfer));
    }
  }

  private tellChanges(now: MacState, before: MacState): void {
    const { checkCode, phoneName, linksUp, email } = now;
    if (checkCode && checkCode !== before.checkCode) {
      this.say(
        `Check code: ${checkCode.slice(0, 3)} ${checkCode.slice(3)}. Confirm on the phone if it shows the same.`,
      );
    }
    if (phoneName !== before.phoneName) {
      this.say(phoneName === null ? 'Unpaired. Type "code" to pair again.' : `Paired with ${phoneName}.`);
    }
    if (linksUp.join() !== before.linksUp.join()) {
      this.say(`Link: ${linksUp.map((route) => ROUTE_NAMES[route]).join(', ') || 'none'}.`);
    }
    if (email !== before.email) this.say(email ? `Signed in as ${email}.` : 'Signed out.');
    for (const { uri } of now.downloads.slice(before.downloads.length)) this.say(`Received ${uri}`);
    this.tellNotifications(now, before);
  }

  private tellNotifications({ notifications: now }: MacState, { notifications: before }: MacState): void {
    const numberOf = (key: string): number => this.keys.indexOf(key) + 1 || this.keys.push(key);
    for (const { key, pkg, title, text, canReply } of now.filter((shown) => !before.includes(shown))) {
      this.say(`[${numberOf(key)}] ${pkg} · ${title}: ${text}${canReply ? ` (reply ${numberOf(key)} TEXT)` : ''}`);
    }
    for (const { key } of before) {
      if (!now.some((shown) => shown.key === key)) this.say(`[${numberOf(key)}] dismissed`);
    }
  }
}
