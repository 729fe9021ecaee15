import axe from 'axe-core';
import { expect, test } from './fixtures';
import { phoneOn } from './support/phone';

test('the guide leads a newcomer through pairing and a clip each way', async ({ page, phone, mac }) => {
  const guide = page.getByLabel('What to try next');
  await expect(guide).toContainText('Step 1 of 3');
  await expect(mac.panel.getByRole('region', { name: 'Cloud sync' })).toContainText('DATABASE_URL');
  await phone.pair();
  await expect(guide).toContainText('Step 2 of 3');
  await phone.inNotes('Copy');
  await phone.tap('Send clipboard');
  await expect(guide).toContainText('Step 3 of 3');
  await mac.click('Copy');
  await expect(guide).toContainText('Drop a file on the Mac');

  const dataTransfer = await page.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File(['hello'], 'dropped.txt'));
    return dragged;
  });
  await mac.panel.getByText('Drop or choose files').dispatchEvent('drop', { dataTransfer });
  await expect(phone.downloads).toContainText('dropped.txt');
});

test('the page is accessible in light and dark, fits 1440 × 900, and never scrolls sideways', async ({
  page,
  phone,
}) => {
  await expect(phone.button('Pair with Mac')).toBeVisible();
  await page.addScriptTag({ content: axe.source });
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
    expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
  }

  expect(await page.evaluate(() => document.documentElement.scrollHeight)).toBe(900);
  await expect(phone.downloads).toBeInViewport();
  for (const width of [1440, 1140, 780, 360]) {
    await page.setViewportSize({ width, height: 900 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  }
});

test('the phone’s document works alone, in one tab at a time', async ({ page, phone, desk }) => {
  await expect(phone.button('Pair with Mac')).toBeVisible();
  const alone = await page.context().newPage();
  await alone.setViewportSize({ width: 320, height: 640 });
  await alone.goto(`${desk.url}/phone`);
  await expect(alone.getByText('open in another tab')).toBeVisible();

  await page.close();
  await expect(alone.getByRole('button', { name: 'Pair with Mac' })).toBeVisible();
});

test('a fresh install in another browser pairs with the Mac that the first one left paired', async ({
  browser,
  desk,
  phone,
  mac,
}) => {
  await phone.pair();
  const elsewhere = await browser.newPage();
  await elsewhere.goto(desk.url);
  const second = phoneOn(elsewhere);
  await second.pair();
  await second.sendClip('from the second');
  await expect(mac.clipboard).toHaveText('from the second');
  await elsewhere.close();
});
