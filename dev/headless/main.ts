import { messageOf, startHitherly } from '@hitherly/core';
import { parseJson } from '@hitherly/core/protocol/json';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { command, perform } from './commands';
import { createHeadlessDevice } from './device';

/** How long `confirm` holds up later commands. The Mac may take much longer, and the user can look meanwhile. */
const CONFIRM_TURN_MS = 1000;

const option = { type: 'string' } as const;
const options = {
  home: option,
  server: option,
  bluetooth: option,
  'write-delay': option,
  mdns: { type: 'boolean' },
} as const;
const { home, server, bluetooth, mdns, 'write-delay': writeDelay = '0' } = parseArgs({ options }).values;
const writeDelayMs = Number(writeDelay);
if (!home || !(writeDelayMs >= 0)) {
  console.error('Usage: npm run -s phone -- --home DIR [--server URL] [--bluetooth URL] [--mdns] [--write-delay MS]');
  process.exit(2);
}

const print = (line: object): void => void process.stdout.write(`${JSON.stringify(line)}\n`);

const device = createHeadlessDevice({ home, serverUrl: server, bluetoothUrl: bluetooth, mdns, writeDelayMs });
device.clipboard.onWrite((text) => print({ event: 'clipboard', text }));
device.shade.setAccess(true);
const app = await startHitherly(device);
// Android binds an enabled Accessibility Service again after a restart.
device.copyWatcher.setRunning(app.settings.state.getState().autoCopy);

const anyRequest = z.looseObject({});

async function answer(id: unknown, outcome: Promise<object | void>): Promise<void> {
  try {
    print({ id, ok: true, ...(await outcome) });
  } catch (error) {
    print({ id, ok: false, message: messageOf(error) });
  }
}

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (!line.trim()) continue;
  const request = parseJson(anyRequest, line.trim());
  const id = request?.id ?? null;
  const order = command.safeParse(request);
  if (!order.success) {
    print({ id, ok: false, message: `Not a command: ${z.prettifyError(order.error)}` });
    continue;
  }
  const answered = answer(id, perform(app, device, order.data));
  if (order.data.do !== 'confirm') await answered;
  else await Promise.race([answered, new Promise((moveOn) => setTimeout(moveOn, CONFIRM_TURN_MS))]);
}
process.stdout.write('', () => process.exit(0));
