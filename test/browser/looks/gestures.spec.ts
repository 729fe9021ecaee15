import { expect, fileOf, openedHash, test } from '../fixtures';

async function drag(target, right, down) {
  // A trial click waits until the target has stopped moving.
  await target.click({ trial: true });
  const { mouse } = target.page();
  const { x, y, width, height } = await target.boundingBox();
  await mouse.move(x + width * 0.8, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.8 + right, y + height / 2 + down, { steps: 10 });
  await mouse.up();
}

test.beforeEach(({ phone }) => phone.pair());

test('swiping a received file away does not open it, and after Undo a tap does', async ({ page, phone, mac }) => {
  const file = fileOf('a.pdf', 100);
  const row = phone.rows(/a\.pdf, Received/);
  let opened = 0;
  page.on('download', () => opened++);
  await phone.openTab('History');
  await mac.sendFiles(file);

  await drag(row, -220, 0);
  await phone.tap('Undo');
  expect(await openedHash(row)).toBe(file.sha256);
  expect(opened).toBe(1);
});

test('the Connection sheet closes when it is dragged down', async ({ phone }) => {
  await phone.tap(/^Connection: /);
  await drag(phone.screen.getByRole('heading', { name: 'Connection' }), 0, 160);
  await expect(phone.button('Copy diagnostics')).toBeHidden();
  await expect(phone.button('Send clipboard')).toBeVisible();
});
