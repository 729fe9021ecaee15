import { buttonIn, expect, fileOf, MB, openedHash, test } from './fixtures';

test('check 7: with Wi-Fi off, a shared 3 MB file crosses Bluetooth in 12 chunks', async ({ page, phone, mac }) => {
  const FIRST_OF_BULK_FRAME = 0x01 | 0x04;
  let chunks = 0;
  page.on('websocket', (radio) =>
    radio.on('framesent', ({ payload }) => {
      if (Buffer.isBuffer(payload) && (payload[0] & FIRST_OF_BULK_FRAME) === FIRST_OF_BULK_FRAME) chunks++;
    }),
  );
  await phone.turn('off', 'Wi-Fi');
  await phone.pair();

  const file = fileOf('recording.bin', 3 * MB);
  await phone.shareFiles(file);
  await expect(phone.toast).toHaveText('Sent to Mac');
  await expect(phone.rows()).toHaveAccessibleName(/^File, recording\.bin, Sent, 3\sMB, Bluetooth/);
  expect(await openedHash(mac.downloads)).toBe(file.sha256);
  expect(chunks).toBe(12);
});

test('picked files and a copied image reach the Mac’s Downloads', async ({ phone, mac }) => {
  await phone.pair();
  const files = [fileOf('résumé 100%.pdf', MB + 1), fileOf('empty.txt', 0)];
  await phone.sendFiles(...files);
  await expect(phone.rows(/, Sent,/)).toHaveCount(2);
  for (const { name, sha256 } of files) expect(await openedHash(mac.downloads.filter({ hasText: name }))).toBe(sha256);

  await phone.tap('Back');
  await phone.inNotes('Copy an image');
  for (const name of ['sketch.svg', 'sketch (1).svg']) {
    await phone.tap('Send clipboard');
    await expect(mac.downloads.filter({ hasText: name })).toBeVisible();
  }
});

test('files from the Mac land in Downloads under free names, and open from History', async ({ phone, mac }) => {
  await phone.pair();
  const [first, second] = [fileOf('a.pdf', MB + 1), fileOf('a.pdf', 0)];
  await mac.sendFiles(first);
  expect(await openedHash(buttonIn(phone.downloads, 'a.pdf'))).toBe(first.sha256);

  await mac.sendFiles(second);
  await phone.openTab('History');
  expect(await openedHash(phone.rows(/a \(1\)\.pdf, Received/))).toBe(second.sha256);
});

test('Cancel stops a moving file in either direction, and nothing reaches Downloads', async ({ phone, mac }) => {
  await phone.turn('off', 'Wi-Fi');
  await phone.pair();

  await phone.sendFiles(fileOf('outgoing.bin', 16 * MB));
  await expect(phone.rows(/outgoing\.bin, Sending/)).toBeVisible();
  await phone.tap('Cancel');
  await expect(phone.rows(/outgoing\.bin, Cancelled/)).toBeVisible();
  await phone.tap('Back');

  await mac.sendFiles(fileOf('incoming.bin', 16 * MB));
  await expect(phone.rows(/incoming\.bin, Receiving/)).toBeVisible();
  await phone.tap('Cancel');
  await expect(phone.rows(/incoming\.bin, Cancelled/)).toBeVisible();
  await expect(mac.sentFiles).toHaveText('incoming.bin: Cancelled');

  await expect(mac.downloads).toHaveCount(0);
  await expect(phone.downloads.getByRole('listitem')).toHaveCount(0);
});
