import type { FeatureContext } from '../context';

/** Keeps the processor awake while a transfer moves, and never otherwise. */
export function startWakeLock({ platform, queue }: FeatureContext): void {
  const moving = new Set<string>();
  queue.changed.listen(({ transfer: { id, state } }) => {
    const wasMoving = moving.size > 0;
    if (state === 'sending') moving.add(id);
    else moving.delete(id);
    if (wasMoving !== moving.size > 0) platform.presence.keepAwake(!wasMoving);
  });
}
