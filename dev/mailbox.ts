import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  /** The recipients that the sender gave over SMTP, whatever the headers say. */
  to: string[];
  subject: string;
  text: string;
  code: string | null;
  receivedAt: number;
}

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. A mail is here before its sender hears that it was accepted. */
  mails: Mail[];
  /** The code in the newest mail to that address. */
  codeFor(email: string): string | undefined;
  /** A listener that throws makes the server refuse the mail. */
  onMail(listener: (mail: Mail) => void): () => void;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps every mail and passes none on. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: Mail[] = [];
  const listeners = new Set<(mail: Mail) => void>();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => {
          const mail = { to, subject, text, code: text.match(/\b\d{6}\b/)?.[0] ?? null, receivedAt: Date.now() };
          mails.push(mail);
          for (const listener of listeners) listener(mail);
        })
        .then(() => done(), done);
    },
  });
  // A sender that is killed in the middle of a mail resets its connection, which harms nothing here.
  smtp.on('error', () => {});
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    codeFor: (email) => mails.findLast(({ to }) => to.includes(email))?.code ?? undefined,
    onMail(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
