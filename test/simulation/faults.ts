import { HOUR, MINUTE } from '@hitherly/core/util/time';
import type { Medium, Side } from '../support/medium';
import { watchBanners } from './checks';
import type { Weighted } from './dice';
import { SIDES, type Story } from './story';

type Remedy = () => void;

const anyMedium = ({ world, dice }: Story): Medium =>
  dice.pick([world.wifi, world.wifi, world.ble.medium, world.relay.paths.phone, world.relay.paths.mac]);

const held = new WeakMap<object, Set<string>>();

/** Sets fields, and returns what sets them back. Does nothing while another fault holds them. */
function override<Target extends object>(target: Target, changes: Partial<Target>): Remedy {
  const fields = held.get(target) ?? new Set();
  const name = Object.keys(changes).join();
  if (fields.has(name)) return () => undefined;
  held.set(target, fields.add(name));
  const before = Object.fromEntries(Object.keys(changes).map((key) => [key, target[key as keyof Target]]));
  Object.assign(target, changes);
  return () => {
    Object.assign(target, before);
    fields.delete(name);
  };
}

function lasting(story: Story, name: string, remedy: Remedy): void {
  const { dice, world, remedies } = story;
  const ms = dice.chance(0.05) ? dice.scale(HOUR, 40 * HOUR) : dice.scale(20, 5 * MINUTE);
  story.mayHaveExpired ||= ms > 4 * HOUR;
  story.count('faults');
  story.tell(`${name} for ${ms} ms`);
  remedies.add(remedy);
  world.clock.after(ms, () => remedies.delete(remedy) && remedy());
}

function crash(story: Story, side: Side): void {
  const device = story.world[side];
  if (!device.alive) return;
  device.crash();
  if (side === 'phone') story.world.phone.system.presence.keepAwake(false);
  story.clipsAtCrash[side].add(device.clips.length);
  story.count('crashes');
  lasting(story, `the ${side} is down`, () => {
    device.start().then(
      () => side === 'mac' && watchBanners(story),
      (error) => story.insist(false, `the ${side} did not start: ${error}`),
    );
  });
}

const FAULTS: Weighted<(story: Story) => Remedy | void> = {
  'frames are lost and repeated': [
    3,
    (story) => {
      const { dice, world } = story;
      const medium = anyMedium(story);
      if (medium === world.ble.medium) return override(world.ble.chances, { loss: 0.05, disconnect: 0.01 });
      return override(medium, { fate: () => dice.pick(['pass', 'pass', 'pass', 'lose', 'repeat'] as const) });
    },
  ],
  'a link lags': [2, (story) => override(anyMedium(story), { latencyMs: story.dice.scale(50, 4000) })],
  'a link is silent or refuses': [
    6,
    (story) => {
      const medium = anyMedium(story);
      medium[story.dice.pick(['goSilent', 'refuse'] as const)]();
      return () => medium.work();
    },
  ],
  'a link flaps': [
    2,
    (story) => {
      const medium = anyMedium(story);
      const stops = [1, 2, 3, 4].map(() =>
        story.world.clock.after(story.dice.scale(1, 20_000), () => medium.disconnect()),
      );
      return () => stops.forEach((stop) => stop());
    },
  ],
  'the phone is away': [
    4,
    ({ world: { phone, ble }, dice }) => {
      phone.network.setState({ localId: null, internet: dice.chance(0.6) });
      ble.link.setRadio(dice.chance(0.8) ? 'off' : 'ready');
      return () => {
        phone.network.setState({ localId: 'home', internet: true });
        ble.link.setRadio('ready');
      };
    },
  ],
  'the Mac sleeps': [
    1,
    ({ world }) => {
      const media = [world.wifi, world.ble.medium, world.relay.paths.mac];
      for (const medium of media) medium.goSilent();
      return () => media.forEach((medium) => medium.work());
    },
  ],
  'the clock jumps': [
    0.5,
    (story) => {
      const ms = story.dice.pick([1, -1]) * story.dice.scale(1000, 30 * HOUR);
      story.mayHaveExpired = true;
      story.world.clock.jump(ms);
      return () => story.world.clock.jump(-ms);
    },
  ],
  'a disk is full': [
    1,
    ({ world, dice }) => override(world[dice.pick(SIDES)].disk, { freeBytes: dice.scale(1, 400_000) }),
  ],
  'storage fails': [
    1.5,
    (story) => {
      const side = story.dice.pick(SIDES);
      story.tell(`of the ${side}:`);
      return override(story.hazards[side], { failureChance: story.dice.pick([0.3, 1]) });
    },
  ],
  'a crash now': [1, (story) => crash(story, story.dice.pick(SIDES))],
  'a crash between two writes': [
    3,
    ({ hazards, dice }) => void (hazards[dice.pick(SIDES)].writesBeforeCrash = dice.scale(1, 16)),
  ],
};

export function exposeDisks(story: Story): void {
  for (const side of SIDES) {
    const hazard = story.hazards[side];
    story.world[side].disk.beforeWrite = () => {
      if (--hazard.writesBeforeCrash === 0) crash(story, side);
      if (story.dice.chance(hazard.failureChance)) throw new Error('The disk failed');
    };
  }
}

export function strike(story: Story): void {
  const [name, fault] = story.dice.weighted(FAULTS);
  const remedy = fault(story);
  if (remedy) lasting(story, name, remedy);
}

export function stopFaults(story: Story): void {
  for (const side of SIDES) story.hazards[side].writesBeforeCrash = Infinity;
  for (const remedy of story.remedies) remedy();
  story.remedies.clear();
  story.tell('the faults stop');
}
