import { pino, type LevelWithSilent, type Logger } from 'pino';

/**
 * PostgreSQL, SMTP servers and JSON.parse all quote their input in their messages. So an error is logged by
 * its kind, its codes and where it was thrown, and never by its words.
 */
function withoutWords(error: Error & { code?: string; responseCode?: number }): object {
  return {
    type: error.constructor.name,
    code: error.code,
    responseCode: error.responseCode,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  };
}

export const createLog = (level: LevelWithSilent = 'info'): Logger =>
  pino({ level, serializers: { err: withoutWords } });
