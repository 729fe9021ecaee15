import { describe, test } from 'vitest';

export const DATABASE_URL = process.env.DATABASE_URL ?? '';
export const REDIS_URL = process.env.REDIS_URL ?? '';

const needing =
  (...variables: string[]) =>
  (name: string, tests: () => void) => {
    const missing = variables.find((variable) => !process.env[variable]);
    if (!missing) return describe(name, tests);
    if (process.env.CI) {
      return test(name, () => {
        throw new Error(`${missing} is not set, and CI may not skip the server's tests.`);
      });
    }
    process.stderr.write(`Skipped the server's tests of ${name}: ${missing} is not set.\n`);
    return describe.skip(name, tests);
  };

export const describeWithDatabase = needing('DATABASE_URL');
export const describeWithRedis = needing('DATABASE_URL', 'REDIS_URL');
