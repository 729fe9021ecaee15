import type { Transfer } from '@hitherly/core';
import { ROUTE_NAMES } from '@hitherly/core/links/status';

export function outcomeOf({ state, route, error }: Transfer): string {
  const over = route ? ` over ${ROUTE_NAMES[route]}` : '';
  const outcomes: Record<Transfer['state'], string> = {
    queued: 'Waiting for the phone',
    sending: `Sending${over}…`,
    done: `Sent${over}`,
    failed: error ?? 'Failed',
    cancelled: 'Cancelled',
  };
  return outcomes[state];
}
