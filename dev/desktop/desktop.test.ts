import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { HeadlessPhone } from '../headless/driver';
import { startDesktop } from './desktop';
import { readOptions } from './options';

const eventually = (look) => expect.poll(look, { timeout: 30_000 });

function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'hitherly-desktop-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  const at = (...names) => join(folder, ...names);
  return { at, flags: ['--port', '0', '--home', at('mac'), '--downloads', at('Downloads'), '--name', 'Desk'] };
}

/** As some real ones do, it rewrites line ends and ends a text at a NUL. */
const memoryClipboard = (text) => ({
  text,
  reads: 0,
  async read() {
    this.reads++;
    return this.text;
  },
  async write(next) {
    this.text = next.split('\0')[0].replace(/\r?\n/g, '\r\n');
  },
});

async function pairedDesk() {
  const { at, flags } = scratch();
  const lines = [];
  const clipboard = memoryClipboard('copied before the start');
  const desktop = await startDesktop(readOptions(flags), clipboard, (line) => lines.push(line));
  onTestFinished(() => desktop.close());
  const phone = new HeadlessPhone({ home: at('phone') });
  onTestFinished(() => phone.kill());
  const arrivals = [];
  phone.on('clipboard', (text) => arrivals.push(text));

  const { checkCode } = await phone.do({ do: 'scan', code: lines.find((line) => line.startsWith('{')) });
  await phone.do({ do: 'confirm' });
  return { at, desktop, clipboard, phone, arrivals, checkCode, screen: () => lines.join('\n') };
}

describe('with a phone', () => {
  it('shows the same check code, and unpairs both sides', async () => {
    const { desktop, phone, checkCode, screen } = await pairedDesk();
    expect(screen()).toContain(`Check code: ${checkCode.slice(0, 3)} ${checkCode.slice(3)}`);
    await eventually(screen).toContain('Link: Wi-Fi');
    await desktop.obey('  UNPAIR ');
    await eventually(() => phone.state()).toMatchObject({ macName: null });
    expect(screen()).toContain('Unpaired');
  });

  it('carries copies both ways, and sends neither an echo nor what was copied before the start', async () => {
    const { clipboard, phone, arrivals, screen } = await pairedDesk();
    await phone.sendClip('from the\nphone');
    await eventually(() => clipboard.text).toBe('from the\r\nphone');
    const { reads } = clipboard;
    await eventually(() => clipboard.reads).toBeGreaterThan(reads + 2);

    clipboard.text = 'from the desk';
    await eventually(screen).toContain('Sent the clipboard by Wi-Fi');
    await eventually(() => arrivals).toEqual(['from the desk']);
    expect(screen()).not.toMatch(/from the\s+(desk|phone$)/m);
  });

  it('goes on watching after a read of the clipboard that never ends', async () => {
    const { clipboard, arrivals } = await pairedDesk();
    vi.spyOn(clipboard, 'read').mockReturnValueOnce(new Promise(() => {}));
    clipboard.text = 'copied meanwhile';
    await eventually(() => arrivals).toEqual(['copied meanwhile']);
  });

  it('does not tell the phone that a clip arrived when the clipboard cut it', async () => {
    const { phone, screen } = await pairedDesk();
    await phone.sendClip('before\0after');
    await eventually(() => phone.state()).toMatchObject({ transfers: [{ state: 'failed' }] });
    expect(screen()).toContain('cut the text at a NUL');
  });

  it('sends typed and dropped paths, names the one that is missing, and saves what arrives', async () => {
    const { at, desktop, phone, screen } = await pairedDesk();
    const names = ['a b.txt', 'c d.txt', "it's mine.txt"];
    for (const name of names) writeFileSync(at(name), name);
    await desktop.obey(`send ${at("it's mine.txt")}`);
    await desktop.obey(`send ${at('a\\ b.txt')} ${at('missing.txt')} '${at('c d.txt')}' `);
    await eventually(() => readdirSync(at('phone', 'Downloads')).sort()).toEqual(names);
    expect(screen()).toContain('Did not send missing.txt. This file could not be read');
    await desktop.obey(`send ${at()}`);
    expect(screen()).toContain('is a folder');

    await phone.do({ do: 'sendFiles', paths: [at('a b.txt')] });
    await eventually(screen).toContain(`Received ${at('Downloads', 'a b.txt')}`);
    expect(readFileSync(at('Downloads', 'a b.txt'), 'utf8')).toBe('a b.txt');
  });

  it('prints a notification as plain text, and replies to it by its number', async () => {
    const { desktop, phone, screen } = await pairedDesk();
    await phone.do({ do: 'set', mirroringEnabled: true, apps: ['com.chat'] });
    await phone.do({ do: 'notify', key: 'k', pkg: 'com.chat', title: 'Team', text: 'a\n\x1b[2Jb', canReply: true });
    await eventually(screen).toContain('[1] com.chat · Team: a [2Jb');

    await desktop.obey("reply 1 I'm  on my way");
    await eventually(() => phone.state()).toMatchObject({ replies: [{ key: 'k', reply: "I'm  on my way" }] });
    await desktop.obey('reply 2 hello');
    expect(screen()).toContain('No notification has the number 2');
    await phone.do({ do: 'dismiss', key: 'k' });
    await eventually(screen).toContain('[1] dismissed');
  });
});

describe('alone', () => {
  it('stays on loopback, and says what is wrong with a command', async () => {
    const lines = [];
    const desktop = await startDesktop(readOptions(scratch().flags), memoryClipboard(''), (line) => lines.push(line));
    onTestFinished(() => desktop.close());
    expect(lines[0]).toMatch(/^Desk is at 127\.0\.0\.1:\d+/);

    for (const [typed, told] of [
      ['constructor', 'is not a command'],
      ['reply 1', 'Usage: reply NUMBER TEXT'],
      ['send a.pdf', 'No phone is paired'],
      ['verify 123456', 'and your email first'],
      ['signin someone@example.com', '--server'],
    ]) {
      await desktop.obey(typed);
      expect(lines.at(-1)).toContain(told);
    }
  });

  it('refuses a bad option with the usage', async () => {
    const main = join(import.meta.dirname, 'main.ts');
    const child = spawn(process.execPath, ['--import', 'tsx', main, '--port', '70000']);
    const [told, [status]] = await Promise.all([child.stderr.toArray(), once(child, 'close')]);
    expect(status).toBe(1);
    expect(told.join('')).toMatch(/port[^]*Usage: npm run mac/);
  });
});
