import { startCloud } from './cloud';
import { join } from './device';

/** One server, and two devices of one account in one room. */
export async function startPair() {
  const { server } = await startCloud();
  const { sessionToken: token } = await server.signIn();
  return { server, token, phone: await join(server, token), mac: await join(server, token) };
}
