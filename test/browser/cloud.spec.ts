import { EMAIL, enterCode, expect, fileOf, MB, openedHash, requestCode, signInOnPhone, test } from './fixtures';

test.use({ withServer: true });
test.beforeEach(({ phone }) => phone.pair());

test('check 8: with no local link and cloud sync off, a clip waits and the server hears nothing', async ({
  phone,
  mac,
  server,
}) => {
  await phone.turn('off', 'Wi-Fi', 'Bluetooth');
  await phone.sendClip('signed out');
  await expect(phone.rows(/signed out, Waiting/)).toBeVisible();
  await phone.turn('on', 'Wi-Fi');
  await expect(phone.rows(/signed out, Sent, .*Wi-Fi/)).toBeVisible();
  expect(server.seen.connections).toBe(0);

  await test.step('the same holds for someone who is signed in', async () => {
    await signInOnPhone(phone, mac);
    await phone.switch('Cloud sync').click();
    await expect(phone.switch('Cloud sync')).not.toBeChecked();
    const before = structuredClone(server.seen);

    await phone.turn('off', 'Wi-Fi');
    await phone.openTab('Home');
    await phone.sendClip('signed in');
    await expect(phone.rows(/signed in, Waiting/)).toBeVisible();
    await phone.expectLink('Offline');
    expect(server.seen).toEqual({ ...before, openRelaySockets: 0, relay: [] });
  });
});

test('check 9: with no local link and cloud sync on, the relay carries only ciphertext', async ({
  phone,
  mac,
  server,
}) => {
  const secret = 'the safe opens with 4-8-15';
  await mac.signIn(EMAIL);
  await signInOnPhone(phone, mac);
  await phone.openTab('Home');
  await phone.turn('off', 'Wi-Fi', 'Bluetooth');
  await phone.expectLink('Cloud');
  await phone.sendClip(secret);
  await expect(mac.clipboard).toHaveText(secret);
  await expect(phone.rows()).toHaveAccessibleName(/, Sent, .*Cloud/);

  // In Socket.IO's framing, an event starts with 42.
  const events = server.seen.relay.filter((frame) => frame.startsWith('42')).map((frame) => JSON.parse(frame.slice(2)));
  expect(events.filter(([, { type }]) => type === 'clip')).toHaveLength(1);
  for (const [name, envelope] of events) {
    expect(name).toBe('envelope');
    expect(Object.keys(envelope).sort()).toEqual(['ciphertext', 'id', 'nonce', 'seq', 'type', 'v']);
    expect(atob(envelope.ciphertext)).not.toContain(secret);
  }
  expect(JSON.stringify(server.seen)).not.toContain(secret);

  await test.step('a file crosses it too', async () => {
    const file = fileOf('contract.pdf', MB / 2 + 1);
    await mac.sendFiles(file);
    expect(await openedHash(phone.rows(/contract\.pdf, Received, .*Cloud/))).toBe(file.sha256);
    expect(JSON.stringify(server.seen)).not.toContain(file.name);
  });

  await test.step('the relay follows the internet, and is left when a local link returns', async () => {
    await phone.turn('off', 'Internet');
    await phone.expectLink('Offline');
    await phone.turn('on', 'Internet');
    await phone.expectLink('Cloud');
    await phone.turn('on', 'Wi-Fi');
    await phone.expectLink('Wi-Fi');
    await expect.poll(() => server.seen.openRelaySockets).toBeLessThan(2);
  });
});

test('a wrong code is refused, the right one signs in, and Sign out ends the session', async ({
  phone,
  mac,
  server,
}) => {
  const sessions = () => server.database.query('SELECT FROM sessions');
  const code = await requestCode(phone, mac, ` ${EMAIL.toUpperCase()} `);
  await enterCode(phone, code === '000000' ? '111111' : '000000');
  await expect(phone.text('Code not valid')).toBeVisible();

  await enterCode(phone, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(phone.switch('Cloud sync')).toBeChecked();
  expect(await sessions()).toHaveLength(1);

  await phone.tap(/^Sign out/);
  await phone.answer('Sign out');
  await expect(phone.switch('Cloud sync')).not.toBeChecked();
  await expect.poll(sessions).toHaveLength(0);
});

test('deleting the account never pretends: it fails offline, and works once the server answers', async ({
  phone,
  mac,
  server,
}) => {
  const users = () => server.database.query('SELECT FROM users');
  async function deleteAccount() {
    await phone.tap(/^Delete account and data/);
    await phone.answer('Delete');
  }
  await signInOnPhone(phone, mac);

  await phone.turn('off', 'Internet');
  await deleteAccount();
  await expect(phone.text(/Try again/).first()).toBeVisible();
  await expect(phone.switch('Cloud sync')).not.toBeChecked();
  expect(await users()).toHaveLength(1);

  await phone.turn('on', 'Internet');
  await deleteAccount();
  await expect.poll(users).toHaveLength(0);
  await expect(phone.button(/^Sign out/)).toBeHidden();
});
