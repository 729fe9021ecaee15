import { startServer } from '@hitherly/server';
import { startMailbox, type Mailbox } from '../mailbox';
import { LOOPBACK } from './guard';

export interface Cloud {
  serverUrl: string;
  mailbox: Mailbox;
  close(): Promise<void>;
}

/** The real accounts and relay server, with a mailbox that catches its mail. */
export async function startCloud(databaseUrl: string): Promise<Cloud> {
  const mailbox = await startMailbox();
  const server = await startServer({
    databaseUrl,
    smtpUrl: mailbox.smtpUrl,
    mailFrom: 'Hitherly <hello@hitherly.test>',
    host: LOOPBACK,
    port: 0,
    logLevel: 'warn',
  });
  return {
    serverUrl: server.url,
    mailbox,
    async close() {
      await server.close();
      await mailbox.close();
    },
  };
}
