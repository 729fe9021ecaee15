import { once } from 'node:events';
import { startServer } from './index';
import { readSettings, SettingsError } from './settings';

try {
  const stopAsked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await startServer(readSettings(process.env));
  // Under npm, one Ctrl-C arrives twice: from the terminal and from npm. The second must not cut the shutdown short.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => {});
  await stopAsked;
  await server.close();
  // A connection to a database that has gone silent would keep the process alive.
  process.exit(0);
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exit(1);
}
