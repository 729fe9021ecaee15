import { expect, type Page } from '@playwright/test';
import { pick, type TestFile } from './files';
import { buttonIn } from './phone';

export const MAC_NAME = 'Studio Mac';

/** The Mac's panel on the dev page. */
export function macOn(page: Page) {
  const panel = page.getByRole('region', { name: 'Mac', exact: true });
  const mails = panel.getByRole('region', { name: 'Mailbox' }).getByRole('code');

  const mac = {
    panel,
    links: panel.getByLabel('Links'),
    checkCode: panel.getByLabel('Check code'),
    clipboard: panel.getByLabel('On the Mac’s clipboard'),
    lastCopy: panel.getByLabel('Last copy'),
    lastReply: panel.getByLabel('Last reply'),
    sentFiles: panel.getByLabel('Sent files'),
    downloads: panel.getByLabel('Mac’s Downloads').getByRole('link'),
    banners: panel.getByRole('article'),

    click: (name: string) => buttonIn(panel, name).click(),
    async submit(field: string, text: string) {
      const box = panel.getByRole('textbox', { name: field, exact: true });
      await box.fill(text);
      await box.press('Enter');
    },
    async show(name: 'A valid code' | 'An expired code' | 'Some other QR code') {
      await panel.getByLabel('Code to show').selectOption(name);
      await expect(panel.getByRole('img', { name })).toBeVisible();
    },
    async copy(text: string) {
      await panel.getByLabel('Text to copy').fill(text);
      await mac.click('Copy');
    },
    sendFiles: (...files: TestFile[]) => pick(buttonIn(panel, 'Drop or choose files to send'), files),

    /** The sign-in code that comes to the mailbox when `ask` is done. */
    async mailedCode(ask: () => Promise<void>) {
      const before = await mails.count();
      await ask();
      await expect(mails).toHaveCount(before + 1);
      return mails.first().innerText();
    },
    async signIn(email: string) {
      await mac.submit('Code', await mac.mailedCode(() => mac.submit('Email', email)));
      await expect(panel.getByText(`Signed in as ${email}`)).toBeVisible();
    },
  };
  return mac;
}
