import { homedir, hostname, networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { typedPath } from './paths';

export const USAGE = `Usage: npm run mac -- [options]

  --lan              Listen on the local network and announce by mDNS (default: loopback only)
  --interface NAME   With --lan: the interface whose address goes into the QR code
  --port NUMBER      Default: 47830
  --name TEXT        What the phone calls this Mac (default: the host name)
  --downloads DIR    Default: ~/Downloads
  --home DIR         Where its keys and queue are kept (default: dev/.cache/mac)
  --server URL       The accounts and relay server, for cloud sync`;

const DEFAULT_HOME = fileURLToPath(new URL('../.cache/mac', import.meta.url));

const folder = z.string().min(1).transform(typedPath);
const isUp = (name: string): boolean => Object.hasOwn(networkInterfaces(), name);

const options = z
  .object({
    help: z.boolean().default(false),
    lan: z.boolean().default(false),
    interface: z.string().refine(isUp, 'No interface of that name is up').optional(),
    port: z.coerce.number().int().min(0).max(65_535).default(47_830),
    name: z
      .string()
      .trim()
      .min(1)
      .max(64)
      .default(hostname().replace(/\.local$/, '')),
    downloads: folder.default(join(homedir(), 'Downloads')),
    home: folder.default(DEFAULT_HOME),
    server: z.url({ protocol: /^https?$/ }).optional(),
  })
  .refine((given) => given.lan || !given.interface, '--interface needs --lan');

export type Options = z.output<typeof options>;

export function readOptions(args: string[]): Options {
  const flag = { type: 'boolean' } as const;
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    args,
    options: {
      help: flag,
      lan: flag,
      interface: text,
      port: text,
      name: text,
      downloads: text,
      home: text,
      server: text,
    },
  });
  const read = options.safeParse(values);
  if (!read.success) throw new Error(z.prettifyError(read.error));
  return read.data;
}
