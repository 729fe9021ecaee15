import { expect, test } from './fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.pair();
  await phone.openTab('Settings');
  await phone.tap(/^Notification mirroring/);
  await phone.tap('Grant access');
  await phone.flipAndGoBack();
  await phone.switch('Notification mirroring').click();
  await phone.switch('Chat').click();
  await expect(phone.screen.getByRole('switch', { checked: true })).toHaveCount(2);
});

test('check 10: only the enabled app’s notifications reach the Mac, with updates and removals', async ({
  phone,
  mac,
}) => {
  await phone.notify('Mail');
  await phone.notify('Chat');
  await expect(mac.banners).toHaveText([/Noodles at one\?/]);

  await phone.notify('Chat', 'Update');
  await expect(mac.banners).toHaveText([/Or half past\?/]);
  await phone.notify('Chat', 'Dismiss');
  await expect(mac.banners).toHaveCount(0);
});

test('check 11: a reply from the Mac is posted to the app, and acked', async ({ phone, mac }) => {
  await phone.notify('Chat');
  await mac.submit('Reply', 'On my way');
  await expect(phone.notifier('Chat')).toContainText('Reply from the Mac: On my way');
  await expect(mac.lastReply).toContainText('Sent over');
});

test('the app list is searched without case or accents, and notices lost access', async ({ phone }) => {
  const search = phone.screen.getByRole('textbox', { name: 'Search apps' });
  await search.fill(' CAFE');
  await expect(phone.switch('Chat')).toBeHidden();
  await expect(phone.switch('Café Finder')).toBeVisible();

  await search.clear();
  await phone.flipInAndroidSettings('Notification access');
  await expect(phone.button('Grant access')).toBeVisible();
});
