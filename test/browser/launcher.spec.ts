import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { join } from 'node:path';
import { expect, test } from './fixtures';

/** Runs what `npm run dev` runs. */
function launch(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/launcher/main.ts'], {
    cwd: join(import.meta.dirname, '../..'),
    env: { ...process.env, DATABASE_URL: '', PORT: '0', ...env },
    timeout: test.info().timeout,
  });
  const run = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  return run;
}

test('npm run dev prints one loopback address, and Ctrl-C stops the page and the Mac', async ({ request }) => {
  const run = launch({});
  await expect.poll(() => run.output, { timeout: test.info().timeout }).toContain('Ctrl-C');
  const addresses = run.output.match(/\w+:\/\/\S+/g);
  expect(addresses).toEqual([expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+$/)]);
  await expect(await request.get(addresses[0])).toBeOK();
  const { address } = await (await request.get(`${addresses[0]}/desk/advert`)).json();
  expect(address).toMatch(/^127\./);

  run.child.kill('SIGINT');
  expect(await run.exitCode).toBe(0);
  for (const url of [addresses[0], `http://${address}`]) await expect(request.get(url)).rejects.toThrow('ECONNREFUSED');
});

test('a busy port, a bad port and a database that is not there each get a clear message', async ({ desk }) => {
  const { port } = new URL(desk.url);
  const cases = [
    [launch({ PORT: port }), `Port ${port} is in use.`],
    [launch({ PORT: 'eighty' }), 'PORT must be a number'],
    [launch({ DATABASE_URL: `postgres://127.0.0.1:${port}/none` }), 'The server did not start.'],
  ] as const;
  for (const [run, message] of cases) {
    expect(await run.exitCode).toBe(1);
    expect(run.output).toContain(message);
    expect(run.output).not.toMatch(/^\s+at /m);
  }
});

test.describe('with the server behind the page', () => {
  test.use({ withServer: true });

  test('a request under another host name is refused', async ({ desk }) => {
    const { port } = new URL(desk.url);
    async function statusAs(host: string) {
      const [response] = await once(get(`${desk.url}/desk/code.png`, { headers: { host } }), 'response');
      return response.resume().statusCode;
    }
    expect(await statusAs(`localhost:${port}`)).toBe(200);
    expect(await statusAs(`other.test:${port}`)).toBe(403);
  });

  test('another web page cannot command the Mac, see its code, open its sockets or frame the page', async ({
    context,
    desk,
    phone,
    mac,
    server,
    request,
  }) => {
    await expect(phone.button('Pair with Mac')).toBeVisible();
    const site = createServer((_request, response) => response.setHeader('Content-Type', 'text/html').end('<p>Other'));
    await once(site.listen(0, '127.0.0.1').unref(), 'listening');
    const other = await context.newPage();
    await other.goto(`http://127.0.0.1:${site.address().port}`);
    site.close();

    const { bluetoothUrl } = await (await request.get(`${desk.url}/desk/wiring`)).json();
    const { address } = await (await request.get(`${desk.url}/desk/advert`)).json();
    const relay = `${desk.url.replace('http', 'ws')}/server/socket.io/?EIO=4&transport=websocket`;

    const outcomes = await other.evaluate(
      async ({ url, sockets }) => {
        await fetch(`${url}/desk/files?name=planted.txt&type=`, { method: 'POST', mode: 'no-cors', body: 'x' });
        await fetch(`${url}/server/auth/code`, { method: 'POST', mode: 'no-cors', body: '{}' });
        const frame = document.body.appendChild(Object.assign(document.createElement('iframe'), { src: url }));
        await new Promise((resolve) => (frame.onload = resolve));
        const picture = Object.assign(new Image(), { src: `${url}/desk/code.png` });
        return Promise.all(
          [picture, ...sockets.map((socket) => new WebSocket(socket))].map(
            (attempt) =>
              new Promise((resolve) => {
                for (const event of ['load', 'open', 'error']) attempt.addEventListener(event, () => resolve(event));
              }),
          ),
        );
      },
      { url: desk.url, sockets: [bluetoothUrl, `ws://${address}/`, relay] },
    );
    expect(outcomes).toEqual(['error', 'error', 'error', 'error']);
    expect(await other.frames()[1].locator('#root').count()).toBe(0);
    expect(server.seen.connections).toBe(0);

    const command = { data: { do: 'copy', text: 'planted' }, headers: { origin: new URL(other.url()).origin } };
    expect((await request.post(`${desk.url}/desk/commands`, command)).status()).toBe(403);
    await expect(mac.clipboard).toBeEmpty();
  });
});
