import { canCancel } from '@hitherly/core';
import { CHUNK_BYTES } from '@hitherly/core/protocol/limits';
import { APPS } from '../support/devices';
import type { Weighted } from './dice';
import { SIDES, type Story } from './story';

const NOTIFICATIONS = APPS.flatMap(({ packageName: pkg }) =>
  [1, 2].map((number) => ({ pkg, key: `${pkg}/${number}` })),
);

/** What the user does. Any of it may be refused, or cut short by a crash. */
export const USES: Weighted<(story: Story) => unknown> = {
  'send a clip': [
    10,
    (story) => {
      const item = story.item('clip', story.dice.pick(SIDES));
      return story.track(item, story.world[item.from].sendClip(item.label, story.dice.chance(0.1)));
    },
  ],
  'copy in another app': [
    4,
    (story) => {
      const { phone } = story.world;
      const item = story.item('clip', 'phone');
      item.mustStay = story.dice.chance(0.2);
      phone.copy(item.label, item.mustStay);
    },
  ],
  'send a file': [
    5,
    (story) => {
      const { dice, world } = story;
      const item = story.item('file', dice.pick(SIDES));
      const size = dice.chance(0.15) ? dice.scale(CHUNK_BYTES, 3 * CHUNK_BYTES) : dice.scale(1, 4000) - 1;
      item.bytes = Buffer.alloc(size, Buffer.concat([Buffer.from(item.label), world.bytes(257 - item.label.length)]));
      return story.track(item, world[item.from].sendFile(item.label, item.bytes));
    },
  ],
  'get a notification': [
    6,
    (story) =>
      story.world.phone.system.shade.post({ ...story.dice.pick(NOTIFICATIONS), text: story.label(), canReply: true }),
  ],
  'dismiss a notification': [2, ({ world, dice }) => world.phone.system.shade.dismiss(dice.pick(NOTIFICATIONS).key)],
  reply: [
    3,
    (story) => {
      const { app } = story.world.mac;
      const item = story.item('reply', 'mac');
      const { key } = story.dice.pick(app.state.getState().notifications) ?? story.dice.pick(NOTIFICATIONS);
      return story.track(item, app.reply(key, item.label));
    },
  ],
  cancel: [
    2,
    async ({ world, dice }) => {
      const device = world[dice.pick(SIDES)];
      const transfer = dice.pick((await device.transfers()).filter(canCancel));
      if (transfer) await device.app.history.cancel(transfer.id);
    },
  ],
  retry: [
    2,
    async ({ world, dice, items }) => {
      const device = world[dice.pick(SIDES)];
      const transfer = dice.pick((await device.transfers()).filter(({ canRetry }) => canRetry));
      if (!transfer) return;
      items.get(transfer.textPreview ?? transfer.fileName!)!.retried = true;
      await device.app.history.retry(transfer.id);
    },
  ],
  'change a setting': [
    3,
    ({ world: { phone }, dice }) => {
      const { settings, account, mirroring, autoCopy } = phone.app;
      const on = dice.chance(0.6);
      return dice.pick([
        () => settings.change({ preferWifi: on }),
        () => settings.change({ mirroringEnabled: on }),
        () => account.setCloudEnabled(on),
        () => mirroring.setAppEnabled(dice.pick(APPS), on),
        () => (on ? autoCopy.agree().then(() => phone.system.copyWatcher.setRunning(true)) : autoCopy.turnOff()),
        () => phone.system.screenOn.setState(on),
      ])();
    },
  ],
  unpair: [0.2, ({ world, dice }) => (dice.chance(0.7) ? world.phone.app.pairing : world.mac.app).unpair()],
  'pair if unpaired': [
    4,
    async ({ world: { phone, mac } }) => {
      const { pairing } = phone.app;
      if (pairing.state.getState().step === 'unpaired') await pairing.scan(mac.app.newCode());
      await pairing.confirm();
    },
  ],
};
