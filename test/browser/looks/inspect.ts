import axe from 'axe-core';
import { test as base, expect } from '../fixtures';
import { layoutFaults, scaleText } from './measure';

/** The app's window, and its dialogs, which the web build puts beside it. */
const APP = '.app-window, [aria-modal="true"]';

// This rule wants a row's second line in its name too. On Android that line is the hint, so layoutFaults holds the
// name to the first line instead.
const RULES = { 'label-content-name-mismatch': { enabled: false } };

async function accessFaults({ roots, rules }) {
  const { violations } = await window.axe.run(roots, { rules, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** `inspect` waits for a text at 320 dp, then checks access and fit: dark with 200% text, and light with 100%. */
export const test = base.extend<{ inspect(state: string): Promise<void> }>({
  async inspect({ page, phone }, provide) {
    await phone.resize(320, 640);

    await provide((state) =>
      base.step(state, async () => {
        await expect(phone.text(state).first()).toBeVisible();
        const display = page.frames()[1];
        if (!(await display.evaluate(() => 'axe' in window))) await display.evaluate(axe.source);

        for (const [colorScheme, textFactor] of [
          ['dark', 2],
          ['light', 1 / 2],
        ] as const) {
          await page.emulateMedia({ colorScheme });
          await display.evaluate(scaleText, textFactor);
          await display.evaluate(
            () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
          );
          await expect.poll(() => display.evaluate(layoutFaults, APP)).toEqual([]);
          await expect.poll(() => display.evaluate(accessFaults, { roots: APP, rules: RULES })).toEqual([]);
        }
      }),
    );
  },
});
