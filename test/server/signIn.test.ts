import { expect, test } from 'vitest';
import { EMAIL, OTHER_EMAIL, otherThan, prepareCloud, startCloud, tally } from './support/cloud';
import { startProxy } from './support/proxy';
import { describeWithDatabase } from './support/services';

describeWithDatabase('signing in', () => {
  test('a mailed code gives a session, and a second sign-in finds the same account', async () => {
    const { server, mailbox } = await startCloud();
    expect((await server.requestCode()).status).toBe(204);
    expect(mailbox.mails).toMatchObject([{ to: [EMAIL], code: expect.stringMatching(/^\d{6}$/) }]);

    const first = await (await server.verify(mailbox.codeFor(EMAIL))).json();
    expect(first).toEqual({ userId: expect.any(String), sessionToken: expect.any(String) });
    const second = await server.signIn();
    expect(second.userId).toBe(first.userId);
    expect(second.sessionToken).not.toBe(first.sessionToken);
    expect((await server.signIn(OTHER_EMAIL)).userId).not.toBe(first.userId);
  });

  test('case and spaces in the address, and spaces in the code, change nothing', async () => {
    const { server, mailbox } = await startCloud();
    const { userId } = await server.signIn();
    await server.requestCode('  Owner@Hitherly.TEST\r\n');
    const typed = mailbox.codeFor(EMAIL)?.replace(/(...)(...)/, ' $1\u00a0 $2\n');
    expect(await (await server.verify(typed, 'OWNER@hitherly.test ')).json()).toMatchObject({ userId });
  });

  test('a domain with accents is one domain, however it is spelt', async () => {
    const { server, mailbox } = await startCloud();
    await server.requestCode("o'clock+tag@Bu\u0308cher.test");
    expect((await server.verify(mailbox.mails[0].code, "o'clock+tag@xn--bcher-kva.test")).status).toBe(200);
  });

  test('an address that is malformed, or would add a header or a recipient, is refused unmailed', async () => {
    const { server, mailbox } = await startCloud();
    for (const email of [
      '',
      'owner',
      'owner@hitherly',
      `${EMAIL},${OTHER_EMAIL}`,
      `${EMAIL} ${OTHER_EMAIL}`,
      `${EMAIL}\r\nBcc: ${OTHER_EMAIL}`,
      `${EMAIL}\u0000`,
      `"${EMAIL}" <${OTHER_EMAIL}>`,
      `${'a'.repeat(300)}@hitherly.test`,
      [EMAIL, OTHER_EMAIL],
      { address: EMAIL },
      null,
    ]) {
      const answer = await server.requestCode(email);
      expect([email, answer.status, await answer.json()]).toEqual([email, 400, { error: 'bad_email' }]);
    }
    expect(mailbox.mails).toEqual([]);
  });

  test('a broken or oversized request is refused by name', async () => {
    const { server } = await startCloud();
    const reason = async (path, body) => (await (await server.post(path, body)).json()).error;
    expect(await reason('/auth/code', '{"email":')).toBe('bad_request');
    expect(await reason('/auth/code', '[]')).toBe('bad_request');
    expect(await reason('/auth/code', { email: 'a'.repeat(10_000) })).toBe('too_large');
    expect(await reason('/auth/verify', { email: EMAIL, code: '12345' })).toBe('bad_code');
    expect(await reason('/elsewhere', {})).toBe('not_found');
  });

  test('a code works once, even when it is tried five times at once', async () => {
    const { server } = await startCloud();
    const code = await server.newCode();
    expect(await tally(5, () => server.verify(code))).toEqual({ 200: 1, 400: 4 });
  });

  test("a code opens nobody else's account", async () => {
    const { server } = await startCloud();
    expect((await server.verify(await server.newCode(), OTHER_EMAIL)).status).toBe(400);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
    const { server } = await startCloud();
    const code = await server.newCode();
    expect(await tally(tries, () => server.verify(otherThan(code)))).toEqual({ 400: tries });
    expect((await server.verify(code)).status).toBe(status);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes, the right code gets %i', async (minutes, status) => {
    const { server, database } = await startCloud();
    const code = await server.newCode();
    await database.query('UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => $1)', [minutes]);
    expect((await server.verify(code)).status).toBe(status);
  });

  test('a new code replaces the one before it for good', async () => {
    const { server } = await startCloud();
    const [older, newer] = [await server.newCode(), await server.newCode()];
    expect((await server.verify(older)).status).toBe(400);
    expect((await server.verify(newer)).status).toBe(200);
    expect((await server.verify(older)).status).toBe(400);
  });

  test('mail that is not accepted gives 503, and costs neither the earlier code nor the allowance', async () => {
    const cloud = await prepareCloud();
    const smtp = await startProxy(cloud.mailbox.smtpUrl);
    const server = await cloud.start({ smtpUrl: smtp.url });
    const earlier = await server.newCode();

    smtp.cut();
    for (let attempt = 0; attempt < 6; attempt++) expect((await server.requestCode()).status).toBe(503);
    smtp.restore();
    expect((await server.verify(earlier)).status).toBe(200);
    expect(await tally(5, () => server.requestCode())).toEqual({ 204: 4, 429: 1 });
  });
});
