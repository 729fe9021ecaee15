import { expect, it } from 'vitest';
import { sendOutcome } from './sendOutcome';

it.each([
  [[], true, 'idle'],
  [['queued'], true, 'sending'],
  [['queued'], false, 'waiting'],
  [['sending'], false, 'waiting'],
  [['done', 'sending'], true, 'sending'],
  [['done', 'failed'], true, 'failed'],
  [['done', 'cancelled'], true, 'idle'],
  [['done', 'done'], false, 'sent'],
])('shows a tap whose items are %j (online: %s) as %s', (states, online, outcome) => {
  const transfers = states.map((state) => ({ state }));
  expect(sendOutcome(transfers, online)).toBe(outcome);
});
