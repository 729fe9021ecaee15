import { expect, test } from 'vitest';
import { OTHER_EMAIL, prepareCloud, startCloud, tally } from './support/cloud';
import { describeWithDatabase } from './support/services';

const retryAfter = ({ headers }) => Number(headers.get('Retry-After'));
const callFrom = (server, forwardedFor) => server.post('/auth/code', {}, { 'X-Forwarded-For': forwardedFor });

describeWithDatabase('limits', () => {
  test('an address gets five codes an hour, across instances and however it is written', async () => {
    const { start, mailbox, database } = await prepareCloud();
    const [one, two] = await Promise.all([start(), start()]);
    const ask = (index) => (index % 2 ? one.requestCode() : two.requestCode(' OWNER@hitherly.test'));
    expect(await tally(20, ask)).toEqual({ 204: 5, 429: 15 });
    expect(mailbox.mails).toHaveLength(5);
    expect(retryAfter(await one.requestCode()) / 3600).toBeCloseTo(1, 1);
    expect((await one.requestCode(OTHER_EMAIL)).status).toBe(204);

    await database.query('UPDATE rate_limits SET expire = expire - 3600 * 1000');
    expect((await one.requestCode()).status).toBe(204);
  });

  test('an address gets twenty wrong tries a day, and a right one is not among them', async () => {
    const { server } = await startCloud();
    await server.signIn();
    expect(await tally(30, () => server.verify('000000'))).toEqual({ 400: 20, 429: 10 });

    const refused = await server.verify(await server.newCode());
    expect(refused.status).toBe(429);
    expect(retryAfter(refused) / 3600).toBeCloseTo(24, 1);
    expect(await server.signIn(OTHER_EMAIL)).toHaveProperty('sessionToken');
  });

  test('a client gets 120 calls a minute, and by default cannot pose as another', async () => {
    const { server } = await startCloud();
    expect(await tally(130, (index) => callFrom(server, `127.0.1.${index}`))).toEqual({ 400: 120, 429: 10 });
    expect(retryAfter(await server.requestCode())).toBeGreaterThan(0);
    expect(await server.health()).toBe(200);
  });

  test.each([[1], [['127.0.0.1']]])(
    'with the proxy %j trusted, only the address it adds counts',
    async (trustProxy) => {
      const { server } = await startCloud({ trustProxy });
      expect(await tally(121, (index) => callFrom(server, `127.0.1.${index}, 127.0.2.1`))).toEqual({
        400: 120,
        429: 1,
      });
      expect((await callFrom(server, '127.0.2.2')).status).toBe(400);
    },
  );

  test('all of an IPv6 /64 is one client', async () => {
    const { server } = await startCloud({ trustProxy: 1 });
    expect(await tally(121, (index) => callFrom(server, `2001:db8:0:1::${index}`))).toEqual({ 400: 120, 429: 1 });
    expect((await callFrom(server, '2001:db8:0:2::1')).status).toBe(400);
  });
});
