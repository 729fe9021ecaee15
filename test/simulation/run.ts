import { isUnfinished, Refusal } from '@hitherly/core';
import { DAY, HOUR, MINUTE } from '@hitherly/core/util/time';
import { APPS } from '../support/devices';
import { World } from '../support/world';
import { checkBanners, checkItemsFrom, watchBanners, watchForLeaks } from './checks';
import { exposeDisks, stopFaults, strike } from './faults';
import { SIDES, Story } from './story';
import { USES } from './uses';

const SITTINGS = 4;
const STEPS_IN_A_SITTING = 14;

async function setUp(seed: number): Promise<Story> {
  const world = await World.paired({ seed, bluetooth: true, cloud: true, binary: seed % 4 > 0 });
  const { app, system } = world.phone;
  const story = new Story(world);
  system.shade.setAccess(true);
  await app.settings.change({ mirroringEnabled: true, preferWifi: story.dice.chance(0.5) });
  await app.mirroring.setAppEnabled(APPS[0]!, true);
  await app.autoCopy.agree();
  system.copyWatcher.setRunning(true);
  watchForLeaks(story);
  watchBanners(story);
  exposeDisks(story);
  return story;
}

function act(story: Story): void {
  const [name, perform] = story.dice.weighted(USES);
  story.tell(name);
  Promise.resolve(perform(story)).catch((error) =>
    story.insist(error instanceof Refusal, `${name} threw ${error.stack}`),
  );
}

async function live(story: Story): Promise<void> {
  const { dice, world } = story;
  for (let sitting = 0; sitting < SITTINGS; sitting++) {
    world.phone.system.screenOn.setState(dice.chance(0.7));
    for (let step = 0; step < STEPS_IN_A_SITTING; step++) {
      (dice.chance(0.3) ? strike : act)(story);
      await world.clock.advance(dice.scale(1, 10_000) - 1);
    }
    world.phone.system.screenOn.setState(false);
    await world.clock.advance(dice.scale(5 * HOUR, 30 * HOUR));
  }
}

async function calmDown(story: Story): Promise<void> {
  const { phone, mac, clock, wire, pair } = story.world;
  stopFaults(story);
  await clock.advance(10 * MINUTE);
  if (phone.app.pairing.state.getState().step !== 'paired' || !mac.app.state.getState().phoneName) {
    await clock.finish(phone.app.pairing.unpair());
    await pair();
  }

  await clock.advance(HOUR);
  for (const device of [phone, mac]) {
    const stuck = (await device.transfers()).find((transfer) => transfer.direction === 'out' && isUnfinished(transfer));
    story.insist(!stuck, `the queue did not empty: ${stuck?.id}`);
  }
  checkBanners(story);

  const frames = wire.sightings.length;
  await clock.advance(HOUR);
  story.insist(wire.sightings.length === frames, `the traffic did not stop: ${wire.sightings.at(-1)?.type}`);
  story.insist(!phone.system.presence.state.getState().awake, 'the wake lock is still held');
  // Long enough for a file that its sender gave up on to be deleted, even if it began under a clock set ahead.
  if (story.breaches.length === 0) await clock.advance(5 * DAY);
  story.insist(phone.disk.drafts.size + mac.disk.drafts.size === 0, 'an unfinished file was left');
}

/** Days of random use under random faults. The same seed gives the same run. */
export async function simulate(seed: number, traceFrames = false): Promise<Story> {
  const story = await setUp(seed);
  const { world } = story;
  if (traceFrames)
    world.wire.sent.listen(({ from, route, type, id, seq }) => story.tell(`  ${from} ${route} ${type} ${id} ${seq}`));
  await live(story);
  story.count('days of use', world.clock.elapsed() / DAY);
  await calmDown(story);
  // What counts is what was stored.
  await Promise.all(SIDES.map((side) => world[side].restart()));
  await world.clock.advance(MINUTE);
  for (const side of SIDES) await checkItemsFrom(story, side);
  return story;
}
