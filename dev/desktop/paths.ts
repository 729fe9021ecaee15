import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { split } from 'shlex';
import untildify from 'untildify';

/** npm runs a script in the repository's root, and keeps the folder that the user was in as INIT_CWD. */
export const typedPath = (text: string): string => resolve(process.env.INIT_CWD ?? '', untildify(text));

/** One path typed as it is, spaces and all, or several quoted as a terminal quotes the files dropped on it. */
export function typedPaths(text: string): string[] {
  if (existsSync(typedPath(text))) return [typedPath(text)];
  try {
    return split(text).map(typedPath);
  } catch {
    throw new Error('There is no such file, or a quote is left open.');
  }
}
