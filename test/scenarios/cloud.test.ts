import { MINUTE, SECOND } from '@hitherly/core/util/time';
import { describe, expect, it } from 'vitest';
import { SIGN_IN_CODE } from '../support/virtualRelay';
import { World } from '../support/world';

const standing = ({ app }) => [app.account.state.getState().step, app.settings.state.getState().cloudEnabled];

async function apart() {
  const world = await World.paired({ cloud: true });
  world.phone.network.setState({ localId: null });
  await world.clock.advance(SECOND);
  return world;
}

describe('the cloud link', () => {
  it('is never opened while a local link is up, not even at a start', async () => {
    const { phone, relay, clock } = await World.paired({ cloud: true });
    await phone.restart();
    await clock.advance(MINUTE);
    expect(relay.paths.phone.dials).toBe(0);
  });

  it('closes when a local link appears', async () => {
    const { phone, relay, clock, link } = await apart();
    expect([link(), relay.holds('phone')]).toEqual(['cloud', true]);
    phone.network.setState({ localId: 'home' });
    await clock.advance(SECOND);
    expect([link(), relay.holds('phone')]).toEqual(['wifi', false]);
  });

  it('stays up, with the phone awake, while a new item gives Wi-Fi another try', async () => {
    const { phone, wifi, clock, link, ended } = await apart();
    const isAwake = () => phone.system.presence.state.getState().awake;
    wifi.goSilent();
    phone.network.setState({ localId: 'office' });
    await clock.advance(MINUTE);
    phone.app.connection.retry();
    const clip = await phone.sendClip('hello');
    expect([link(), clip.state, isAwake()]).toEqual(['cloud', 'queued', true]);
    expect([(await ended(clip)).route, isAwake()]).toEqual(['cloud', false]);
  });

  it('is not used while cloud sync is off', async () => {
    const { phone, relay, clock } = await apart();
    await phone.app.account.setCloudEnabled(false);
    const clip = await phone.sendClip('waiting');
    await clock.advance(MINUTE);
    expect([phone.now(clip).state, relay.holds('phone'), relay.paths.phone.dials]).toEqual(['queued', false, 1]);
  });

  it('waits in an empty room as offline, and delivers as soon as the Mac joins', async () => {
    const { phone, mac, relay, clock, link } = await apart();
    mac.crash();
    await phone.sendClip('waiting');
    await clock.advance(10 * MINUTE);
    expect([link(), relay.holds('phone')]).toEqual(['offline', true]);
    await mac.start();
    await clock.advance(500);
    expect([link(), mac.clips]).toEqual(['cloud', ['waiting']]);
  });

  it('backs off from 1 s to 30 s while the server is down', async () => {
    const { relay, clock } = await apart();
    const waits = [];
    relay.paths.phone.refuse();
    while (waits.length < 7) {
      const [dials, since] = [relay.paths.phone.dials, clock.elapsed()];
      await clock.until(() => relay.paths.phone.dials > dials);
      waits.push(Math.round((clock.elapsed() - since) / SECOND));
    }
    expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('signs out when the token is refused', async () => {
    const { phone, relay, clock } = await apart();
    relay.tokens.clear();
    relay.paths.phone.disconnect();
    await clock.advance(MINUTE);
    expect([...standing(phone), phone.disk.keystore.has('account')]).toEqual(['signedOut', false, false]);
  });
});

describe('the account', () => {
  it('takes an address and a code as people type them', async () => {
    const { phone } = await World.paired();
    await phone.app.account.signIn('  Owner@Hitherly.TEST\n', ` ${SIGN_IN_CODE.replace(/.../, '$& ')} `);
    await phone.restart();
    expect(phone.app.account.state.getState()).toEqual({ step: 'signedIn', email: 'owner@hitherly.test' });
  });

  it('names a bad address, a wrong code and a limit', async () => {
    const { phone, relay } = await World.paired();
    const { account } = phone.app;
    await expect(account.requestCode('owner')).rejects.toThrow('email address');
    await expect(account.signIn('owner@hitherly.test', '000000')).rejects.toThrow('Code not valid');
    relay.http = 429;
    await expect(account.requestCode('owner@hitherly.test')).rejects.toThrow('10 minutes');
    expect(standing(phone)).toEqual(['signedOut', false]);
  });

  it.each(['hanging', 503])('turns cloud off but stays signed in when deleting gets %s', async (answer) => {
    const { phone, relay, clock } = await apart();
    relay.http = answer;
    await expect(clock.finish(phone.app.account.deleteAccount(), 10 * SECOND)).rejects.toThrow('Try again');
    expect(standing(phone)).toEqual(['signedIn', false]);
    relay.http = 'working';
    await phone.app.account.deleteAccount();
    expect([...standing(phone), relay.tokens.size]).toEqual(['signedOut', false, 0]);
  });

  it('signs out on a 401 without claiming that the account was deleted', async () => {
    const { phone, relay } = await apart();
    relay.http = 401;
    await expect(phone.app.account.deleteAccount()).rejects.toThrow('signed out');
    expect(standing(phone)).toEqual(['signedOut', false]);
  });
});
