import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { CODE_MINUTES } from './codes';

/** A phone waits 10 s for its answer. */
const TIMEOUT_MS = 8000;

/** Resolves to whether the SMTP server accepted the mail. */
export type MailCode = (email: string, code: string) => Promise<boolean>;

export function createMailer({ smtpUrl, mailFrom }: Settings, log: Logger): MailCode {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return async (email, code) => {
    try {
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: email },
        subject: `${code} is your Hitherly code`,
        headers: { 'Auto-Submitted': 'auto-generated' },
        text: [
          'Enter this code in Hitherly to turn on cloud sync:',
          code,
          `It works once, for ${CODE_MINUTES} minutes, and replaces any earlier code.`,
          'If you did not ask for it, you can ignore this mail.',
        ].join('\n\n'),
      });
      return true;
    } catch (err) {
      log.error({ err }, 'the mail server did not accept a code');
      return false;
    }
  };
}
