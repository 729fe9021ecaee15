import { enterCode, fileOf, MB, requestCode } from '../fixtures';
import { test } from './inspect';

const LONG_TEXT = 'https://example.com/a/link/with/no/spaces/that/is/far/wider/than/any/phone';
const LONG_NAME = 'Quarterly report with every appendix, final (really final) version.pdf';

test('Welcome and each step of Pair are accessible and fit', async ({ phone, mac, inspect }) => {
  await inspect('Welcome to');
  await phone.tap('Pair with Mac');
  await phone.tap('Don’t allow');
  await inspect('Camera permission is off');

  await phone.tap('Open settings');
  await phone.flipAndGoBack('Camera');
  await mac.show('An expired code');
  await phone.scan();
  await inspect('This code is not valid');

  await phone.turn('off', 'Wi-Fi');
  await mac.show('A valid code');
  await phone.scan();
  await inspect('Allow Nearby devices');
  await phone.tap('Skip');
  await inspect('Could not reach');

  await phone.turn('on', 'Wi-Fi');
  await phone.tap('Try again');
  await inspect('Does your Mac show the same code?');

  await phone.turn('off', 'Wi-Fi');
  await phone.tap('Confirm');
  await inspect('Waiting for your Mac…');
  await phone.turn('on', 'Wi-Fi');
  await phone.expectLink('Wi-Fi');
  await mac.click('Unpair');
  await inspect('unpaired from this phone');
});

test('Home, Connection, Send file and History are accessible and fit', async ({ phone, mac, inspect }) => {
  await phone.pair();
  await inspect('Nothing sent yet.');
  await phone.openTab('History');
  await inspect('No history');

  await phone.openTab('Home');
  await phone.sendClip(LONG_TEXT);
  await mac.sendFiles(fileOf(LONG_NAME, 1000, 'application/pdf'));
  await phone.rows(/, Received,/).waitFor();
  await phone.turn('off', 'Wi-Fi');
  await phone.sendFiles(fileOf(LONG_NAME, 32 * MB));
  await inspect(' left');
  await phone.turn('off', 'Bluetooth');
  await phone.tap('Back');
  await phone.tap('Send clipboard');
  await inspect('Waiting for');

  await phone.tap('Connection: Offline');
  await inspect('Open Bluetooth settings');
  await phone.tap('Close');
  await phone.openTab('History');
  await inspect('Today');
  await phone.tap('Clear all');
  await inspect('Clear all history?');
});

test('Settings and the screens behind it are accessible and fit', async ({ phone, inspect }) => {
  await phone.pair();
  await phone.switch('Auto-copy').click();
  await inspect('What it watches');
  await phone.tap('I agree');
  await phone.androidSettings.getByRole('button', { name: 'Back' }).click();
  await phone.tap(/Restricted setting/);
  await inspect('One step left');
  await phone.tap('Open accessibility settings');
  await phone.flipAndGoBack();
  await phone.flipInAndroidSettings('Accessibility');
  await inspect('Auto-copy has stopped');

  await phone.openTab('Settings');
  await inspect('Prefer Wi-Fi over Bluetooth');
  await phone.tap('Notification mirroring');
  await inspect('Grant access');
  await phone.screen.getByRole('textbox').fill(LONG_TEXT);
  await inspect('No apps found');
  await phone.tap('Back');

  await phone.tap('About Hitherly');
  await inspect('Version');
  await phone.tap('Privacy');
  await inspect('Encrypted end to end');
});

test.describe('with a server', () => {
  test.use({ withServer: true });

  test('Sign-in and the cloud settings are accessible and fit', async ({ phone, mac, inspect }) => {
    await phone.pair();
    await requestCode(phone, mac, 'someone.with.a.very.long.address@mail.example.com');
    await enterCode(phone, '12');
    await inspect('Code not valid');
    await phone.tap('Change email');
    await inspect('Sync from anywhere');

    await enterCode(phone, await mac.mailedCode(() => phone.tap('Send code')));
    await inspect('Sign out');
    await phone.tap('Delete account and data');
    await inspect('Delete your account?');
  });
});
