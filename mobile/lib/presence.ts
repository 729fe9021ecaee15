import type { Presence } from '@hitherly/core';
import power from '../modules/power';
import native from '../modules/presence';

export const presence: Presence = {
  stayRunning: (title, text) => native.stayRunning(title, text),
  standDown: () => native.standDown(),
  keepAwake: (awake) => power.keepAwake(awake),
  toast: (text) => native.toast(text),
  post: (notice) => native.post(notice),
};
