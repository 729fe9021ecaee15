import { isUnfinished, type Frame, type Transfer } from '@hitherly/core';
import { REASONS } from '@hitherly/core/delivery/reasons';
import type { Side } from '../support/medium';
import { MARK, numberIn, otherSide, SIDES, type Item, type Story } from './story';

// Base64 hides nothing. It writes the mark in one of three ways, depending on where the mark starts.
const DISGUISES = [MARK, ...[0, 1, 2].map((skip) => Buffer.from(MARK.slice(skip)).toString('base64').slice(0, 10))];

function reveals(data: Frame): boolean {
  if (typeof data === 'string') return DISGUISES.some((disguise) => data.includes(disguise));
  return Buffer.from(data.buffer, data.byteOffset, data.length).includes(MARK);
}

/** Looks at every frame and every stored record as it is made. */
export function watchForLeaks(story: Story): void {
  const { wire, phone } = story.world;
  wire.sent.listen(({ route, from, type }, frame) => {
    story.count(`${route} frames`);
    story.insist(!reveals(frame), `plaintext reached a link in a ${type}`);
    if (route !== 'cloud' || from !== 'phone' || !phone.running) return;
    const { wifi, bluetooth } = phone.app.connection.state.getState().links;
    story.insist(phone.app.settings.state.getState().cloudEnabled, 'the relay was used while cloud sync was off');
    story.insist(wifi.state !== 'up' && bluetooth.state !== 'up', 'the relay was used while a local link was up');
  });
  for (const side of SIDES) {
    const { storage } = story.world[side].disk;
    const { set } = storage;
    storage.set = (key, value) => {
      story.insist(!reveals(key + value), 'plaintext reached storage');
      return set(key, value);
    };
  }
}

/** For each start of the Mac, whose banners are in memory. */
export function watchBanners(story: Story): void {
  const newest = new Map<string, number>();
  story.world.mac.app.state.subscribe(({ notifications }, before) => {
    if (notifications === before.notifications) return;
    story.count('notification changes');
    for (const { key, text } of notifications) {
      story.insist(numberIn(text) >= (newest.get(key) ?? 0), `notification ${text} arrived out of order`);
      newest.set(key, numberIn(text));
    }
  });
}

export function checkBanners(story: Story): void {
  const { phone, mac } = story.world;
  const { active } = phone.system.shade.state.getState();
  for (const { key, text } of mac.app.state.getState().notifications) {
    story.insist(
      active.some((shown) => shown.key === key && (shown.text === text || story.mayHaveExpired)),
      `notification ${text} is stale on the Mac`,
    );
  }
}

/**
 * No clipboard can be written in one step with a record of the write. So the very last clip before a crash may be
 * written once more as the very first after it, which leaves the clipboard as it was. Nothing else may repeat.
 */
function clipsTakenBy(story: Story, side: Side): string[] {
  const { clips } = story.world[side];
  const taken = clips.filter((text, index) => text !== clips[index - 1] || !story.clipsAtCrash[side].has(index));
  story.count('clips rewritten after a crash', clips.length - taken.length);
  return taken;
}

/** A retried clip takes a new turn. One that reached its 24-hour end while on a link has lost its turn. */
function checkOrder(story: Story, clips: string[], transferOf: (item: Item) => Transfer | undefined): void {
  const inTurn = clips.filter((text) => {
    const item = story.items.get(text)!;
    return !item.retried && transferOf(item)?.error !== REASONS.expired;
  });
  inTurn.forEach((text, index) => {
    story.insist(index === 0 || numberIn(text) >= numberIn(inTurn[index - 1]!), `clip ${text} arrived out of order`);
  });
}

export async function checkItemsFrom(story: Story, from: Side): Promise<void> {
  const { world } = story;
  const { downloaded } = world[otherSide(from)].disk;
  const clips = clipsTakenBy(story, otherSide(from));
  const replies = from === 'mac' ? world.phone.system.shade.state.getState().replies.map(({ reply }) => reply) : [];
  const applied = [...clips, ...replies, ...[...downloaded.keys()].map((name) => name.split(' ')[0])];
  const transfers = await world[from].transfers();
  const transferOf = (item: Item) =>
    transfers.find(({ id, textPreview }) => id === item.id || textPreview === item.label);

  checkOrder(story, clips, transferOf);
  for (const item of story.items.values()) {
    if (item.from !== from) continue;
    const name = `${item.kind} ${item.label}`;
    const times = applied.filter((label) => label === item.label).length;
    const transfer = transferOf(item);
    story.count(`${item.kind} ${transfer?.state ?? 'not accepted'}`);
    story.insist(times <= 1, `${name} was applied twice`);
    story.insist(times === 0 || !item.mustStay, `password ${item.label} was sent by Auto-copy`);
    story.insist(transfer || !item.id, `${name} was accepted and vanished`);
    story.insist(transfer?.state !== 'done' || times > 0, `${name} is done but was never applied`);
    story.insist(downloaded.get(item.label)?.equals(item.bytes!) ?? true, `${name} differs from the original`);
  }
  for (const transfer of transfers) {
    story.insist(!isUnfinished(transfer), `${transfer.id} never ended`);
    story.insist(transfer.state !== 'failed' || transfer.error, `${transfer.id} failed with no reason`);
  }
  story.insist(!reveals(world[from].logs.join()), 'plaintext reached a log');
}
