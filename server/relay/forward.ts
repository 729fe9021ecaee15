import type { Cluster } from './cluster';
import { readHeader, type RelaySocket } from './wire';

/** Passes an envelope on at once, which keeps a sender's order, and then tells the sender whether anyone was there. */
export function forward(sender: RelaySocket, envelope: unknown, cluster: Cluster | undefined): void {
  const header = readHeader(envelope);
  if (!header) return;
  const answer = (delivered: boolean): boolean => sender.emit('ack', { ...header, delivered });

  const { room } = sender.data;
  const socketsHere = [...(sender.nsp.adapter.rooms.get(room) ?? [])];
  const peerIsHere = socketsHere.length > 1;
  for (const id of socketsHere) {
    if (id !== sender.id) sender.nsp.sockets.get(id)?.emit('envelope', envelope);
  }

  if (peerIsHere || !cluster) {
    answer(peerIsHere);
    // The socket here may be a dead one of the sender's own, with the real peer on another instance.
    if (cluster?.mayShare(room)) void cluster.forward(room, envelope, socketsHere);
  } else {
    void cluster.forward(room, envelope, socketsHere).then(answer);
  }
}
