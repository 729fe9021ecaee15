import type { Session } from '../../links/session';
import type { FeatureContext } from '../context';

/** Keeps the processor awake while a transfer moves, from the Wi-Fi handshake that it begins with, and never otherwise. */
export function startWakeLock({ platform, queue, router }: FeatureContext): void {
  const moving = new Set<string>();
  let awaitedDial: Session | undefined;
  let held = false;

  function review(): void {
    const needed = moving.size > 0 || (awaitedDial?.handshaking ?? false);
    if (needed !== held) platform.presence.keepAwake(needed);
    held = needed;
  }

  queue.changed.listen(({ transfer: { id, state, route } }) => {
    if (state === 'sending') moving.add(id);
    else moving.delete(id);
    if (state === 'queued' && route === null) awaitedDial = router.sessions.get('wifi');
    review();
  });
  router.changed.listen(review);
}
