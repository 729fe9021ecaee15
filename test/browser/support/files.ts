import type { Locator } from '@playwright/test';
import { createHash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

export const MB = 2 ** 20;

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

export function fileOf(name: string, size: number, mimeType = 'application/octet-stream') {
  const buffer = randomBytes(size);
  return { name, mimeType, buffer, sha256: sha256(buffer) };
}

export type TestFile = ReturnType<typeof fileOf>;

/** Clicks something that opens the file picker, and picks these. */
export async function pick(opener: Locator, files: TestFile[]) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files.map(({ name, mimeType, buffer }) => ({ name, mimeType, buffer })));
}

/** Clicks something that opens a file, and returns the SHA-256 of what the browser was given. */
export async function openedHash(opener: Locator) {
  const [download] = await Promise.all([opener.page().waitForEvent('download'), opener.click()]);
  return sha256(await readFile(await download.path()));
}
