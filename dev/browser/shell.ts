import manifest from '@hitherly/mobile/package.json';
import type { Shell } from '@hitherly/mobile/shell';
import type { BrowserPhone } from './phone';
import { Scanner } from './Scanner';
import { chooseFiles, holdFiles } from './sources';
import { select } from './system';

export const createShell = ({ system, downloads, clipboard }: BrowserPhone): Shell => ({
  version: manifest.version,
  Scanner,
  grants: select(system.settings, ({ grants }) => grants),
  ask: system.ask,
  openSystemScreen: system.open,
  pickFiles: () => chooseFiles().then(holdFiles),
  openFile: downloads.open,
  copyText: async (text) => void (await clipboard.write(text, false)),
  // A browser has neither a vibration motor nor a splash screen.
  vibrate() {},
  hideSplash() {},
});
