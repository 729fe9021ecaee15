import type { Notice, Presence } from '@hitherly/core';
import power from '../modules/power';
import native from '../modules/presence';
import { log } from './log';
import { locate } from './receivedFile';

async function post({ tag, title, text, file }: Notice): Promise<void> {
  if (!file) return native.postProblem(tag, title, text);
  const found = await locate(file.uri, file.mimeType);
  return native.postFile(tag, title, text, file.uri, found?.viewable ? found.mimeType : null);
}

export const presence: Presence = {
  stayRunning: (title, text) => native.stayRunning(title, text),
  standDown: () => native.standDown(),
  keepAwake: (awake) => power.keepAwake(awake),
  toast: (text) => native.toast(text),
  post: (notice) => void post(notice).catch(() => log('could not post a notice')),
};
