import type { PushChannel } from '@hitherly/core';
import { Signal } from '@hitherly/core/util/signal';

export interface PushStandIn extends PushChannel {
  /** Reaches the app only once it has registered. */
  wake(): void;
}

export function createPushStandIn(): PushStandIn {
  const woken = new Signal();
  let registered = false;
  return {
    register: async () => void (registered = true),
    onWake: woken.listen,
    wake() {
      if (registered) woken.emit();
    },
  };
}
