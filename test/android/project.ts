import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { afterAll } from 'vitest';

export const ROOT = resolve(import.meta.dirname, '../..');
export const MOBILE = join(ROOT, 'mobile');

export const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
export const find = (cwd: string, pattern: string) => globSync(pattern, { cwd, absolute: true }).sort();

/** Our own Gradle projects. */
export const MODULES = find(MOBILE, 'modules/*/expo-module.config.json').map((config) => {
  const folder = dirname(config);
  const classes: string[] = JSON.parse(read(config)).android?.modules ?? [];
  return { name: basename(folder), folder, main: join(folder, 'android/src/main'), classes };
});

/** Those that JavaScript talks to. */
export const BRIDGED = MODULES.filter(({ folder }) => existsSync(join(folder, 'index.ts')));

/** The Kotlin files below a folder, without their comments. */
export const kotlinIn = (folder: string) =>
  find(folder, '**/*.kt').map((path) => {
    const code = read(path).replace(/^\s*(\/\*[^]*?\*\/|\/\/.*)/gm, '');
    return { path, code, pkg: /^package ([\w.]+)/m.exec(code)?.[1] };
  });

/** The first group of every match. */
export const captured = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);

/** Removed after the test file that asks for it. */
export function scratchFolder() {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'hitherly-android-')));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs one of Expo's commands offline, and returns what it printed. */
export async function runExpo(cwd: string, command: string, ...args: string[]) {
  const offline = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  const env = { ...process.env, ...offline, NODE_ENV: 'production' };
  const { stdout } = await promisify(execFile)(join(ROOT, 'node_modules/.bin', command), args, { cwd, env });
  return stdout;
}
