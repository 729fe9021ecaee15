import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { Logger } from 'pino';
import type { Limits } from './accounts/limits';
import { Refusal } from './refusal';

/** One IPv6 subscriber holds a whole /64, so all of it counts as one client. */
function clientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export const limitCalls =
  (limits: Limits): RequestHandler =>
  async (request, _response, next) => {
    await limits.calls.spend(clientAddress(request));
    next();
  };

/** Logs the route that matched and not the URL, which holds whatever a client put there. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.info({ method: request.method, route: request.route?.path, status: response.statusCode, ms }, 'request');
    });
    next();
  };

export const answerErrors = (log: Logger): ErrorRequestHandler => {
  function asRefusal(err: Error & { status?: number }): Refusal {
    if (err instanceof Refusal) return err;
    // Express and its body parser mark what is the client's fault with a status.
    if (err.status && err.status < 500) return new Refusal(err.status === 413 ? 'too_large' : 'bad_request');
    log.error({ err }, 'a request failed');
    return new Refusal('unavailable');
  }

  return (error, _request, response, _next) => {
    const { status, headers, reason } = asRefusal(error);
    response.status(status).set(headers).json({ error: reason });
  };
};
