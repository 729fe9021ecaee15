import { buttonIn, expect, MAC_NAME, test } from './fixtures';

test('check 12: Auto-copy asks for consent, and is on only while its service runs', async ({ phone, mac }) => {
  await phone.pair();
  await phone.openTab('Settings');
  await phone.switch('Auto-copy').click();
  await expect(phone.button('I agree')).toBeVisible();
  await expect(phone.androidSettings).toBeHidden();

  await test.step('consent alone does not turn it on', async () => {
    await phone.tap('I agree');
    await buttonIn(phone.androidSettings, 'Back').click();
    await phone.tap('Back');
    await expect(phone.switch('Auto-copy')).not.toBeChecked();
    await phone.inNotes('Copy', 'too early');
  });

  await test.step('with the service running, a copy needs no tap', async () => {
    await phone.switch('Auto-copy').click();
    await phone.tap('Open accessibility settings');
    await phone.flipAndGoBack();
    await expect(phone.switch('Auto-copy')).toBeChecked();
    await phone.openTab('Home');
    await phone.inNotes('Copy', 'no tap');
    await expect(mac.clipboard).toHaveText('no tap');
    await expect(phone.rows()).toHaveAccessibleName(/no tap, Sent/);
  });

  await test.step('when the system stops the service, the switch goes off and Home says so', async () => {
    await phone.flipInAndroidSettings('Accessibility');
    await expect(phone.text('Auto-copy has stopped')).toBeVisible();
    await expect(phone.switch('Auto-copy')).not.toBeChecked();
  });
});

test('a password is never auto-sent, and leaves no preview when sent by hand', async ({ phone, mac }) => {
  await phone.pair();
  await phone.turnOnAutoCopy();
  await phone.inNotes('Copy as password', 'correct horse');
  await phone.outwaitAutoCopy();
  await expect(mac.clipboard).toBeEmpty();

  await phone.tap('Send clipboard');
  await expect(mac.clipboard).toHaveText('correct horse');
  await expect(phone.rows()).toHaveAccessibleName(/, Sent/);
  await expect(phone.screen.getByText('correct horse')).toHaveCount(0);
});

test('the tile is unavailable with no pairing, and then sends with one tap', async ({ phone, mac }) => {
  const tile = buttonIn(phone.shade.getByRole('group', { name: 'Quick Settings' }), /^Send clipboard/);
  await phone.toggleShade();
  await phone.tap(/^Add a tile/);
  await expect(tile).toBeDisabled();
  await phone.toggleShade();

  await phone.pair();
  await phone.toggleShade();
  await tile.click();
  await expect(phone.toast).toContainText('Clipboard is empty');

  await phone.inNotes('Copy', 'from the tile');
  await phone.toggleShade();
  await tile.click();
  await expect(phone.toast).toHaveText('Sent to Mac');
  await expect(mac.clipboard).toHaveText('from the tile');
});

test('with the app closed, clips arrive, and the share, the selection menu and the notice send', async ({
  phone,
  mac,
}) => {
  await phone.pair();
  await phone.tap('Leave the app');
  await phone.turn('off', 'Screen');
  await mac.copy('into a pocket');
  await expect(phone.clipboard).toHaveText('into a pocket');
  await phone.turn('on', 'Screen');

  for (const action of ['Share', 'Send to Mac']) {
    await phone.inNotes(action, `by ${action}`);
    await expect(mac.clipboard).toHaveText(`by ${action}`);
    await expect(phone.toast).toHaveText('Sent to Mac');
  }

  await phone.inNotes('Copy', 'by the notice');
  await phone.toggleShade();
  await phone.tap('Show them');
  await buttonIn(phone.shade.getByRole('article', { name: `Connected to ${MAC_NAME}` }), 'Send clipboard').click();
  await expect(mac.clipboard).toHaveText('by the notice');

  await test.step('with no link, neither the toast nor the notice claims otherwise', async () => {
    await phone.turn('off', 'Wi-Fi', 'Bluetooth');
    await phone.inNotes('Share', 'not yet');
    await expect(phone.toast).toHaveText(`Waiting for ${MAC_NAME}`);
    await phone.toggleShade();
    await expect(phone.shade.getByRole('article')).not.toContainText('Connected to');
  });
});
