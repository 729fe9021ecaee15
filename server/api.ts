import express, { type Express, type Request } from 'express';
import helmet from 'helmet';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createAccounts } from './accounts';
import { createLimits } from './accounts/limits';
import { createMailer } from './accounts/mailer';
import { endSession, findSession, type Session } from './accounts/sessions';
import { answerErrors, limitCalls, logRequests } from './middlewares';
import { Refusal } from './refusal';
import type { Relay } from './relay';
import { codeRequest, parseBody, verifyRequest } from './schema';
import type { Settings } from './settings';

export function createApi(settings: Settings, database: Pool, relay: Relay, log: Logger): Express {
  const limits = createLimits(database);
  const accounts = createAccounts(database, limits, createMailer(settings, log));

  async function requireSession(request: Request): Promise<Session> {
    const session = await findSession(database, request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1]);
    if (!session) throw new Refusal('unauthorized', { 'WWW-Authenticate': 'Bearer' });
    return session;
  }

  const app = express();
  app.set('trust proxy', settings.trustProxy ?? false);
  app.set('etag', false);
  app.use(helmet());

  app.get('/healthz', async (_request, response) => {
    await database.query('SELECT 1');
    response.json({ ok: true });
  });

  app.use(logRequests(log));
  app.use('/auth', limitCalls(limits), express.json({ limit: '2kb' }));

  app.post('/auth/code', async (request, response) => {
    await accounts.sendCode(parseBody(codeRequest, request.body).email);
    response.sendStatus(204);
  });

  app.post('/auth/verify', async (request, response) => {
    const { email, code } = parseBody(verifyRequest, request.body);
    response.set('Cache-Control', 'no-store').json(await accounts.signIn(email, code));
  });

  app.delete('/session', async (request, response) => {
    const session = await requireSession(request);
    await endSession(database, session);
    relay.revoke(session);
    response.sendStatus(204);
  });

  app.delete('/account', async (request, response) => {
    const { userId } = await requireSession(request);
    await accounts.delete(userId);
    relay.revoke({ userId });
    response.sendStatus(204);
  });

  app.use((_request, _response, next) => next(new Refusal('not_found')));
  app.use(answerErrors(log));
  return app;
}
