import type { Locator } from '@playwright/test';
import { expect, fileOf, test } from './fixtures';

async function swipeAway(row: Locator) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + 40, y + height / 2, { steps: 12 });
  await mouse.up();
}

test('History filters, deletes by a swipe with Undo, and clears without touching Downloads', async ({ phone, mac }) => {
  await phone.pair();
  await phone.sendClip('a clip');
  await mac.sendFiles(fileOf('ticket.pdf', 2000));
  await phone.openTab('History');
  await expect(phone.rows(/, (Sent|Received),/)).toHaveCount(2);
  const show = (name: string) => phone.screen.getByRole('radio', { name }).click();

  await show('Files');
  await expect(phone.rows()).toHaveAccessibleName(/^File, ticket\.pdf/);
  await show('Clipboard');
  await expect(phone.rows()).toHaveAccessibleName(/^Clipboard, a clip/);
  await show('Notifications');
  await expect(phone.text('No notifications')).toBeVisible();
  await show('All');

  await swipeAway(phone.rows(/a clip/));
  await expect(phone.rows()).toHaveCount(1);
  await phone.tap('Undo');
  await expect(phone.rows()).toHaveCount(2);

  await swipeAway(phone.rows(/a clip/));
  await expect(phone.rows()).toHaveCount(1);
  await expect(phone.button('Undo')).toBeHidden();
  await phone.openTab('Home');
  await expect(phone.rows()).toHaveCount(1);

  await phone.openTab('History');
  await phone.tap('Clear all');
  await phone.answer('Clear all');
  await expect(phone.text('History cleared')).toBeVisible();
  await phone.restart();
  await expect(phone.text('Nothing sent yet.')).toBeVisible();
  await expect(phone.downloads).toContainText('ticket.pdf');
});
