import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { startCloud } from './cloud';
import { listenOnLoopback, openDesk, portOf } from './desk';
import { CACHE, digestSources, ensureWebBuild } from './webBuild';

const DEFAULT_PORT = 4783;

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

// The Mac, the server and the mailbox end with this process and survive any stop. Only the bundler is a child.
const exiting = new AbortController();
process.on('exit', () => exiting.abort());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

const port =
  z.coerce
    .number()
    .pipe(z.int().min(0).max(65_535))
    .safeParse(process.env.PORT?.trim() || DEFAULT_PORT).data ?? fail('PORT must be a number from 0 to 65535.');

const http = await listenOnLoopback(port).catch(({ code, message }: NodeJS.ErrnoException) =>
  fail(
    code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop the program that has it, or choose another: PORT=0 npm run dev takes a free one.`
      : `Cannot listen on port ${port}: ${message}`,
  ),
);

const databaseUrl = process.env.DATABASE_URL?.trim();
const cloud = databaseUrl
  ? await startCloud(databaseUrl).catch(({ message }: Error) =>
      fail(`The server did not start. ${message}\nWithout DATABASE_URL the page runs with local sync only.`),
    )
  : null;

const build = (news: string): Promise<string> =>
  ensureWebBuild({ signal: exiting.signal, onMiss: () => console.log(news) });

let built = await digestSources();
const desk = await openDesk(http, {
  // The browser keeps one phone for each port, so each port has its own Mac.
  home: join(CACHE, `mac-${portOf(http)}`),
  build: await build('Building the app for the browser. The first time takes about a minute.').catch(
    ({ message }: Error) => fail(message),
  ),
  cloud,
});
console.log(`\nHitherly is running at ${desk.url}\n`);
console.log(`${cloud ? 'Cloud sync is ready.' : 'Set DATABASE_URL to try cloud sync too.'} Ctrl-C stops everything.`);

for (;;) {
  await sleep(1000);
  const digest = await digestSources();
  if (digest === built) continue;
  built = digest;
  await build('The sources changed. The page reloads when they are built.').then(desk.serve, ({ message }: Error) =>
    console.error(message),
  );
}
