import clipboard from 'clipboardy';
import { mkdir } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { lock } from 'proper-lockfile';
import { startDesktop } from './desktop';
import { readOptions, USAGE, type Options } from './options';

const ADVICE: Record<string, string> = {
  EADDRINUSE: 'That port is in use. Choose another with --port.',
  ELOCKED: 'A Mac stand-in is running from that folder, or was killed in the last 10 seconds. See --home.',
};

async function serve(options: Options): Promise<void> {
  const desktop = await startDesktop(options, clipboard, console.log);
  const lines = createInterface({ input: process.stdin });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => lines.close());
  for await (const line of lines) await desktop.obey(line);
  await desktop.close();
}

async function run(): Promise<void> {
  const options = readOptions(process.argv.slice(2));
  if (options.help) return console.log(USAGE);
  await mkdir(options.home, { recursive: true, mode: 0o700 });
  const unlock = await lock(options.home);
  await serve(options).finally(unlock);
}

try {
  await run();
  process.exit(0);
} catch (error) {
  const { code = '', message } = error as NodeJS.ErrnoException;
  console.error(ADVICE[code] ?? `${message}\n\n${USAGE}`);
  process.exit(1);
}
