import type { IncomingMessage } from 'node:http';

export const LOOPBACK = '127.0.0.1';

export const ownOrigins = (port: number): string[] =>
  [LOOPBACK, 'localhost'].map((host) => new URL(`http://${host}:${port}`).origin);

/**
 * Any page in the same browser can reach a loopback port. Host stops one that has pointed its own name at us, Origin
 * stops scripts, forms and sockets, and Sec-Fetch-Site stops embedding, which sends no Origin. A link may lead here.
 */
export function isOwnRequest({ headers, socket }: IncomingMessage): boolean {
  const origin = `http://${headers.host}`;
  const site = headers['sec-fetch-site'] ?? 'same-origin';
  return (
    ownOrigins(socket.localPort ?? 0).includes(origin) &&
    (headers.origin ?? origin) === origin &&
    (site === 'same-origin' || headers['sec-fetch-dest'] === 'document')
  );
}
