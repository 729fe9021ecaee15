import type { PairingState, Transfer } from '@hitherly/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDesk } from './desk';
import { usePhone } from './phoneContext';

type Advice = [heading: string, text: string];

function nextStep({ step }: PairingState, recent: readonly Transfer[]): Advice {
  if (step === 'unpaired') return ['Step 1 of 3', 'On the phone, tap Pair with Mac and point the camera at the code.'];
  if (step !== 'paired') return ['Step 1 of 3', 'See that both show the same check code, then tap Confirm.'];

  const moved = recent.filter(({ state }) => state === 'done');
  if (moved.every(({ kind }) => kind === 'clipboard')) {
    const went = (way: Transfer['direction']): boolean => moved.some(({ direction }) => direction === way);
    if (!went('out')) return ['Step 2 of 3', 'Click Copy in the Notes app, then tap Send clipboard on the phone.'];
    if (!went('in')) return ['Step 3 of 3', 'Click Copy on the Mac. The text is on the phone’s clipboard at once.'];
  }
  return ['Explore', 'Drop a file on the Mac, switch off a link, or turn on Auto-copy and mirroring in Settings.'];
}

/** Tells a newcomer what to try next. */
export function Guide(): ReactElement {
  const { core } = usePhone();
  const pairing = useStore(core.pairing.state);
  const recent = useStore(core.history.recent);
  const launcherStopped = useDesk((desk) => desk.launcherStopped);
  const [heading, text] = launcherStopped
    ? ['Stopped', 'The Mac is gone. Start npm run dev again, and this page carries on.']
    : nextStep(pairing, recent);

  return (
    <output aria-label="What to try next">
      <strong>{heading}</strong> {text}
    </output>
  );
}
