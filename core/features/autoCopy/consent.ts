import { createStore } from 'zustand/vanilla';
import type { AutoCopyApi, AutoCopyState } from '../../api';
import { SECOND } from '../../util/time';
import type { FeatureContext } from '../context';

/** After a boot or an update, Android binds the service a moment after the core has started. */
const BINDING_MS = 10 * SECOND;

/** The switch: on only while there is consent and the service runs. */
export function followConsent({ platform, settings }: FeatureContext): AutoCopyApi {
  const { copyWatcher, clock } = platform;
  let mayYetBind = !copyWatcher.running.getState();

  function current(): AutoCopyState {
    const { autoCopy: wasOn, autoCopyConsentAt, autoCopyStopped } = settings.state.getState();
    if (autoCopyConsentAt === null) return 'off';
    if (copyWatcher.running.getState()) return 'on';
    return autoCopyStopped || (wasOn && !mayYetBind) ? 'stopped' : 'awaitingService';
  }

  const state = createStore<AutoCopyState>(current);

  function review(): void {
    const next = current();
    state.setState(next);
    const autoCopy = next === 'on';
    if (next === 'awaitingService' || autoCopy === settings.state.getState().autoCopy) return;
    // The settings go on trying to store a change that they refuse.
    settings.change({ autoCopy, autoCopyStopped: next === 'stopped' }).catch(() => undefined);
  }

  function stopWaiting(): void {
    mayYetBind = false;
    review();
  }

  copyWatcher.running.subscribe(stopWaiting);
  settings.state.subscribe(review);
  if (mayYetBind && settings.state.getState().autoCopy) clock.after(BINDING_MS, stopWaiting);
  review();

  return {
    state,
    agree: () =>
      settings.change({
        autoCopy: copyWatcher.running.getState(),
        autoCopyConsentAt: clock.now(),
        autoCopyStopped: false,
      }),
    turnOff() {
      const stored = settings.change({ autoCopy: false, autoCopyConsentAt: null, autoCopyStopped: false });
      copyWatcher.disable();
      return stored;
    },
  };
}
