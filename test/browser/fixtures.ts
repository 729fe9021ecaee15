import { test as base, expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase, type ScratchDatabase } from '../../dev/database';
import { startCloud } from '../../dev/launcher/cloud';
import { listenOnLoopback, openDesk, type Desk } from '../../dev/launcher/desk';
import type { Mailbox } from '../../dev/mailbox';
import { MAC_NAME, macOn } from './support/mac';
import { phoneOn } from './support/phone';
import { NO_DATABASE } from './support/setup';
import { tapServer } from './support/tap';

export { fileOf, MB, openedHash } from './support/files';
export { buttonIn } from './support/phone';
export { expect, MAC_NAME };

type Phone = ReturnType<typeof phoneOn>;
type Mac = ReturnType<typeof macOn>;

interface Fixtures {
  /** With `test.use({ withServer: true })`, each test also gets the real server, a mailbox and an empty schema. */
  withServer: boolean;
  server: {
    serverUrl: string;
    mailbox: Mailbox;
    database: ScratchDatabase;
    seen: Awaited<ReturnType<typeof tapServer>>['seen'];
  };
  desk: Desk;
  /** A fresh install, on the open dev page. */
  phone: Phone;
  mac: Mac;
}

export const test = base.extend<Fixtures>({
  withServer: [false, { option: true }],

  async server({ withServer }, provide) {
    if (!withServer) return provide(null);
    base.skip(!process.env.DATABASE_URL, NO_DATABASE);
    const database = await createScratchDatabase(process.env.DATABASE_URL);
    const cloud = await startCloud(database.url);
    const tap = await tapServer(cloud.serverUrl);
    await provide({ serverUrl: tap.url, mailbox: cloud.mailbox, database, seen: tap.seen });
    tap.close();
    await cloud.close();
    await database.drop();
  },

  async desk({ server }, provide) {
    const home = await mkdtemp(join(tmpdir(), 'hitherly-desk-'));
    const options = { home, build: process.env.WEB_BUILD, cloud: server, macName: MAC_NAME };
    const desk = await openDesk(await listenOnLoopback(0), options);
    await provide(desk);
    await desk.close();
    await rm(home, { recursive: true, maxRetries: 3 });
  },

  async phone({ page, desk }, provide) {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    await page.goto(desk.url);
    await provide(phoneOn(page));
    expect(uncaught).toEqual([]);
  },

  mac: ({ page, phone: _opened }, provide) => provide(macOn(page)),
});

export const EMAIL = 'owner@example.com';

/** From any tab to the second step of Sign-in. Returns the code that was mailed. */
export async function requestCode(phone: Phone, mac: Mac, email = EMAIL) {
  await phone.openTab('Settings');
  await phone.switch('Cloud sync').click();
  await phone.screen.getByRole('textbox', { name: 'Email' }).fill(email);
  return mac.mailedCode(() => phone.tap('Send code'));
}

export async function enterCode(phone: Phone, code: string) {
  await phone.screen.getByRole('textbox', { name: 'Code' }).fill(code);
  await phone.tap('Sign in');
}

/** From any tab to Settings, with cloud sync on. */
export async function signInOnPhone(phone: Phone, mac: Mac) {
  await enterCode(phone, await requestCode(phone, mac));
  await expect(phone.switch('Cloud sync')).toBeChecked();
}
