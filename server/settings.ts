import addressparser from 'nodemailer/lib/addressparser';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  redisUrl?: string;
  /** How many proxies stand in front, or their addresses. Without it, X-Forwarded-For is ignored. */
  trustProxy?: number | string[];
  logLevel?: LevelWithSilent;
}

/** Names a setting for the operator to fix. It never repeats the value, which may hold a password. */
export class SettingsError extends Error {}

const wholeNumber = z.string().regex(/^\d+$/).transform(Number);

const sender = z.string().refine((text) => {
  const [first, ...others] = addressparser(text, { flatten: true });
  return others.length === 0 && z.regexes.html5Email.test(first?.address ?? '');
});

const proxyAddresses = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0'))));

const variables = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).describe('a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }).describe('an smtp:// or smtps:// URL'),
  MAIL_FROM: sender.describe('one mail address, alone or as Name <address>'),
  HOST: z.union([z.ipv6(), z.hostname()]).default('127.0.0.1').describe('an IP address or a host name'),
  PORT: wholeNumber.pipe(z.number().max(65_535)).default(4000).describe('a number from 0 to 65535'),
  REDIS_URL: z
    .url({ protocol: /^rediss?$/, hostname: /./ })
    .optional()
    .describe('a redis:// or rediss:// URL'),
  TRUST_PROXY: z
    .union([wholeNumber, proxyAddresses])
    .optional()
    .describe('the number of proxies, or their addresses or subnets with commas between'),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).optional().describe('info, warn, error or silent'),
});

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const names = variables.keyof().options;
  const given = Object.fromEntries(names.map((name) => [name, environment[name]?.trim() || undefined]));
  const { data, error } = variables.safeParse(given);
  if (error) {
    const complaints = names
      .filter((name) => error.issues.some(({ path }) => path[0] === name))
      .map((name) => `${name} is ${given[name] ? 'not valid' : 'not set'}: give ${variables.shape[name].description}.`);
    throw new SettingsError(complaints.join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    host: data.HOST,
    port: data.PORT,
    redisUrl: data.REDIS_URL,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}
