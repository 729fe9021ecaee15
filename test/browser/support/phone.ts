import { expect, type Locator, type Page } from '@playwright/test';
import { pick, type TestFile } from './files';

export const buttonIn = (scope: Pick<Locator, 'getByRole'>, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** The phone, as someone at the dev page uses it. */
export function phoneOn(page: Page) {
  const frame = page.locator('iframe[title="Phone"]');
  const screen = frame.contentFrame();
  const card = (name: string) => page.getByRole('region', { name, exact: true });
  const notes = card('Notes app');
  const system = card('System');

  const phone = {
    /** The frame's element, for screenshots. */
    frame,
    /** All that the phone's display shows. */
    screen,
    notes,
    note: notes.getByRole('textbox'),
    clipboard: page.getByLabel('On the phone’s clipboard'),
    downloads: card('Phone’s Downloads'),
    toast: screen.getByLabel('Toast'),
    shade: screen.getByRole('dialog', { name: 'Shade' }),
    androidSettings: screen.getByRole('dialog', { name: 'Android settings' }),

    button: (name: string | RegExp) => buttonIn(screen, name),
    switch: (name: string) => screen.getByRole('switch', { name }),
    text: (text: string | RegExp) => screen.getByText(text).and(screen.locator(':not([aria-hidden="true"] *)')),
    /** Transfer rows by their labels, such as "Clipboard, hello, Sent, 5 B, Wi-Fi, 14:05". */
    rows: (name = /^(Clipboard|File|Notification|Reply), /) =>
      screen.getByRole('group', { name }).or(screen.getByRole('button', { name })),
    /** The controls of one of the apps that notify. */
    notifier: (name: string) => card('Apps that notify').getByRole('group', { name }),

    tap: (name: string | RegExp) => phone.button(name).click(),
    openTab: (name: 'Home' | 'History' | 'Settings') => screen.getByRole('tab', { name }).click(),
    /** Answers one of the app's own dialogs. */
    answer: (name: string) => buttonIn(screen.getByRole('dialog'), name).click(),
    expectLink: (link: string) => expect(phone.button(/^Connection: /)).toHaveAccessibleName(`Connection: ${link}`),

    async turn(state: 'on' | 'off', ...names: ('Wi-Fi' | 'Bluetooth' | 'Internet' | 'Screen')[]) {
      for (const name of names) await system.getByRole('switch', { name }).setChecked(state === 'on');
    },
    toggleShade: () => buttonIn(system, 'Shade and tile').click(),
    restart: () => buttonIn(system, 'Restart').click(),

    /** Flips the one switch, or the named one, on the system screen that the app opened, and goes back. */
    async flipAndGoBack(name?: string) {
      await phone.androidSettings.getByRole('switch', { name }).click();
      await buttonIn(phone.androidSettings, 'Back').click();
    },
    /** The same, behind the app's back. */
    async flipInAndroidSettings(systemScreen: string, name?: string) {
      await buttonIn(system, 'Android settings').click();
      await buttonIn(phone.androidSettings, systemScreen).click();
      await phone.flipAndGoBack(name);
      await buttonIn(phone.androidSettings, 'Back').click();
    },

    /** Types the text in the Notes app, and then uses one of its buttons. */
    async inNotes(action: string, text?: string) {
      if (text !== undefined) await phone.note.fill(text);
      await buttonIn(notes, action).click();
    },
    async sendClip(text: string) {
      await phone.inNotes('Copy', text);
      await phone.tap('Send clipboard');
    },
    sendFiles: (...files: TestFile[]) => pick(phone.button(/^Send file/), files),
    shareFiles: (...files: TestFile[]) => pick(buttonIn(notes, 'Share files'), files),
    notify: (app: 'Chat' | 'Mail' | 'Podcasts', action: 'Post' | 'Update' | 'Dismiss' = 'Post') =>
      buttonIn(phone.notifier(app), action).click(),

    async openCamera() {
      await phone.tap('Pair with Mac');
      await phone.tap('Allow');
    },
    scan: () => phone.tap('Point the camera at the code'),
    /** From Welcome, on a fresh install, to the handshake. */
    async beginPairing() {
      await phone.openCamera();
      await phone.scan();
      await phone.tap('Continue');
      await phone.tap('Allow');
    },
    /** From Welcome, on a fresh install, to Home with a link up. */
    async pair() {
      await phone.beginPairing();
      await phone.tap('Confirm');
      await expect(phone.button(/^Connection: (Wi-Fi|Bluetooth)/)).toBeVisible();
    },
    /** From Home or Settings. */
    async turnOnAutoCopy() {
      await phone.switch('Auto-copy').click();
      await phone.tap('I agree');
      await phone.flipAndGoBack();
      await expect(phone.switch('Auto-copy')).toBeChecked();
    },
    /** Timers of one document fire in order, so after this one Auto-copy has done whatever it was going to. */
    outwaitAutoCopy: () => screen.locator('body').evaluate(() => new Promise((resolve) => setTimeout(resolve, 1000))),

    /** Gives the display this size, with square corners, and moves it clear of the panels. */
    async resize(width: number, height: number) {
      await page.setViewportSize({ width: 1440 + width, height: Math.max(900, height) });
      await page.addStyleTag({
        content: `body { padding-left: ${width}px }
          iframe[title="Phone"][src] { position: fixed; inset: 0; width: ${width}px; height: ${height}px; border-radius: 0 }`,
      });
    },
  };
  return phone;
}
