import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

const root = new URL('../../..', import.meta.url);

/** The server as a process of its own, with only the given variables. */
export function spawnServer(
  variables: Record<string, string>,
  [command, ...args] = [process.execPath, '--import', 'tsx', 'server/main.ts'],
) {
  const child = spawn(command, args, { cwd: root, env: { PATH: process.env.PATH, ...variables } });
  const exited = once(child, 'close').then(([code]) => code);
  let output = '';

  const listening = new Promise<string | undefined>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        const url = output.match(/"url":"(.+?)"/)?.[1];
        if (url) resolve(url);
      });
    }
    void exited.then(() => resolve(undefined));
  });

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return exited;
  }
  onTestFinished(() => stop('SIGTERM'));

  return { listening, exited, stop, output: () => output };
}
