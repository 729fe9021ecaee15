import { expect, MAC_NAME, test } from './fixtures';

const INVALID = 'This code is not valid, show a new one on your Mac.';

test('check 1: a fresh install shows Welcome, and Home cannot be reached', async ({ phone }) => {
  await expect(phone.button('Pair with Mac')).toBeVisible();
  await expect(phone.screen.getByRole('tab', { includeHidden: true })).toHaveCount(0);

  await phone.openCamera();
  await phone.tap('Back');
  await expect(phone.button('Pair with Mac')).toBeVisible();
  await expect(phone.button('Send clipboard')).toBeHidden();
});

test('check 2: with the camera denied, Pair explains and opens the settings', async ({ phone }) => {
  await phone.tap('Pair with Mac');
  await phone.tap('Don’t allow');
  await expect(phone.text('Camera permission is off')).toBeVisible();

  await phone.tap('Open settings');
  await phone.flipAndGoBack('Camera');
  await expect(phone.button('Point the camera at the code')).toBeVisible();
});

test('check 3: a valid code pairs, with the same check code on both sides', async ({ phone, mac }) => {
  await phone.beginPairing();
  await expect(mac.checkCode).toHaveText(/^\d{3} \d{3}$/);
  await expect(phone.screen.getByTestId('check-code')).toHaveText(await mac.checkCode.innerText());

  await phone.tap('Confirm');
  await expect(phone.text('Nothing sent yet.')).toBeVisible();
  await expect(phone.screen.getByRole('heading', { name: MAC_NAME })).toBeVisible();
  await expect(mac.panel).toContainText('Paired with Browser phone');
});

test('check 4: an expired code is refused, and no pairing is stored', async ({ page, phone, mac }) => {
  await mac.show('An expired code');
  await phone.openCamera();
  const stored = () => page.context().storageState({ indexedDB: true });
  const before = await stored();
  const dialled = [];
  page.on('websocket', (socket) => dialled.push(socket.url()));

  await phone.scan();
  await expect(phone.text(INVALID)).toBeVisible();
  expect(await stored()).toEqual(before);
  expect(dialled).toEqual([]);
});

test('some other QR code is refused, and the right one then works', async ({ phone, mac }) => {
  await mac.show('Some other QR code');
  await phone.openCamera();
  await phone.scan();
  await expect(phone.text(INVALID)).toBeVisible();

  await mac.show('A valid code');
  await phone.scan();
  await phone.tap('Skip');
  await phone.tap('Confirm');
  await phone.expectLink('Wi-Fi');
});

test('an unreachable Mac is not a bad code, and the same code pairs over Bluetooth alone', async ({ phone }) => {
  await phone.turn('off', 'Wi-Fi', 'Bluetooth', 'Internet');
  await phone.beginPairing();
  await expect(phone.text(`Could not reach ${MAC_NAME}`)).toBeVisible();

  await phone.turn('on', 'Bluetooth');
  await phone.tap('Try again');
  await phone.tap('Confirm');
  await phone.expectLink('Bluetooth');
});

test('codes that do not match pair nothing, and a new scan can follow', async ({ phone, mac }) => {
  await phone.beginPairing();
  await phone.tap("Codes don't match");
  await expect(phone.text('Nothing was paired')).toBeVisible();
  await expect(mac.panel).not.toContainText('Paired with');

  await phone.tap('Scan again');
  await phone.scan();
  await phone.tap('Confirm');
  await expect(mac.panel).toContainText('Paired with');
});

test('unpairing on either side ends the pairing on both', async ({ phone, mac }) => {
  await phone.pair();
  await phone.openTab('Settings');
  await phone.tap(/^Unpair/);
  await phone.answer('Unpair');
  await expect(mac.panel.getByRole('img', { name: 'A valid code' })).toBeVisible();

  await phone.tap('Pair with Mac');
  await phone.scan();
  await phone.tap('Confirm');
  await expect(mac.links).toHaveText(/Wi-Fi/);
  await mac.click('Unpair');
  await expect(phone.button('Pair with Mac')).toBeVisible();
});
