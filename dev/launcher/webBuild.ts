import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import lockfile from 'proper-lockfile';
import { glob } from 'tinyglobby';

const DEV = join(import.meta.dirname, '..');
const ROOT = join(DEV, '..');
export const CACHE = join(DEV, '.cache');
const BUILDS = join(CACHE, 'web');
const KEEP_MS = 60 * 60_000;

const SOURCES = [
  'package-lock.json',
  '{core,mobile}/**',
  'dev/{index.ts,*.json}',
  'dev/{browser,device,page,public}/**',
];
const NOT_BUNDLED = ['**/node_modules', '**/*.test.ts', 'mobile/{android,dist,lib,modules,plugins}'];

/** These keep Expo's command line off the network. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_UNSTABLE_BONJOUR: '0' };

export async function digestSources(): Promise<string> {
  const hash = createHash('sha256');
  for (const path of (await glob(SOURCES, { cwd: ROOT, ignore: NOT_BUNDLED })).sort()) {
    // An editor's temporary file may be gone by now.
    hash.update(path).update(await readFile(join(ROOT, path)).catch(() => ''));
  }
  return hash.digest('hex').slice(0, 16);
}

interface BuildOptions {
  signal?: AbortSignal;
  /** Called when there is no build of these sources yet, so that it will take a while. */
  onMiss?(): void;
}

/** Returns the folder with the web build of the sources as they are now. Several processes may call this at once. */
export async function ensureWebBuild({ signal, onMiss }: BuildOptions = {}): Promise<string> {
  const ready = await cached(await digestSources());
  if (ready) return ready;

  onMiss?.();
  await mkdir(BUILDS, { recursive: true });
  const unlock = await lockfile.lock(BUILDS, { stale: 30_000, retries: { retries: 1200, factor: 1, minTimeout: 500 } });
  try {
    const digest = await digestSources();
    return (await cached(digest)) ?? (await build(digest, signal));
  } finally {
    await unlock();
  }
}

async function cached(digest: string): Promise<string | null> {
  const folder = join(BUILDS, digest);
  if (!existsSync(folder)) return null;
  await utimes(folder, new Date(), new Date());
  return folder;
}

async function build(digest: string, signal?: AbortSignal): Promise<string> {
  const draft = join(BUILDS, randomUUID());
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', draft], {
    cwd: DEV,
    env: { ...process.env, ...OFFLINE },
    signal,
  });
  await removeUnused();

  // With an edit made meanwhile, nobody can tell which version was bundled: serve it, but never find it again.
  if ((await digestSources()) !== digest) return draft;
  await rename(draft, join(BUILDS, digest));
  return join(BUILDS, digest);
}

async function removeUnused(): Promise<void> {
  for (const name of await readdir(BUILDS)) {
    const folder = join(BUILDS, name);
    if ((await stat(folder)).mtimeMs < Date.now() - KEEP_MS) await rm(folder, { recursive: true });
  }
}
