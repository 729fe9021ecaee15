import { createStore } from 'zustand/vanilla';
import type { ConnectionApi, ConnectionState } from '../../api';
import { MacLinks } from '../../links/macLinks';
import type { SessionContext } from '../../links/session';
import type { LinkStatus, Route } from '../../links/status';
import { Sealer } from '../../protocol/envelope';
import { bluetoothServiceOf, relayChannelOf } from '../../protocol/keys';
import type { AccountFeature } from '../account';
import type { FeatureContext } from '../context';
import type { PairingFeature } from '../pairing';
import type { Pairing } from '../pairing/pairingStore';
import { recordDiagnostics } from './diagnostics';

const UNANSWERED_BEFORE_DOUBT = 3;

/** Keeps the links open for as long as there is a pairing, and tells the screens how they are. */
export function startConnection(
  context: FeatureContext,
  pairing: PairingFeature,
  account: AccountFeature,
): ConnectionApi {
  const { platform, router, receiver, queue, ids } = context;
  const { clock, crypto, log, screenOn, push } = platform;
  let mac: MacLinks | null = null;

  function describe(): ConnectionState {
    const status = (route: Route): LinkStatus => mac?.links[route].status ?? { state: 'connecting' };
    const isIgnored = (route: Route): boolean => (mac?.links[route].unanswered ?? 0) >= UNANSWERED_BEFORE_DOUBT;
    const current = router.pick(0)?.route ?? 'offline';
    return {
      current,
      links: { wifi: status('wifi'), bluetooth: status('bluetooth'), cloud: status('cloud') },
      lanAddress: lanAddress(),
      mayBeForgotten: current === 'offline' && (isIgnored('wifi') || isIgnored('bluetooth')),
    };
  }

  function lanAddress(): string | null {
    return pairing.current.getState()?.lanAddress ?? null;
  }

  function connect({ peerId, peerPublicKey, sharedKey }: Pairing): MacLinks {
    const relayChannel = relayChannelOf(crypto, sharedKey);
    const sessions: SessionContext = {
      clock,
      log,
      screenOn,
      ids,
      sealer: new Sealer(crypto, sharedKey),
      hasItems: queue.hasOutgoing,
      greeting: () => ({ features: ['binary'] }),
      isNews: ({ lan, name }) =>
        Boolean((lan && lan !== lanAddress()) || (name && name !== pairing.current.getState()?.peerName)),
      onGreeted: ({ lan, name }) => pairing.revise({ lanAddress: lan, peerName: name }),
      onMessage(message, session) {
        // The links outlive the pairing for a moment, to tell the Mac of its end.
        if (queue.pairingId !== null) void receiver.receive(message, session);
      },
    };
    const whereabouts = {
      id: peerId,
      bluetoothService: bluetoothServiceOf(crypto, crypto.toBytes(peerPublicKey, 'base64')),
      lanAddress,
      onFoundAt: (address: string) => pairing.revise({ lanAddress: address }),
      relay: () => account.relay(relayChannel),
    };
    return new MacLinks(platform, router, whereabouts, sessions);
  }

  function followPairing(now: Pairing | null, before: Pairing | null): void {
    if (now?.id !== before?.id) {
      mac?.stop();
      mac = now && connect(now);
      mac?.review();
    } else if (now?.lanAddress !== before?.lanAddress) {
      mac?.tryNewAddress();
    }
  }

  const state = createStore(describe);
  const diagnostics = recordDiagnostics(context, state);
  router.changed.listen(() => {
    const next = describe();
    if (JSON.stringify(next) !== JSON.stringify(state.getState())) state.setState(next, true);
  });
  context.settings.state.subscribe(() => mac?.review());
  account.state.subscribe(() => {
    mac?.links.cloud.reset();
    mac?.review();
  });
  pairing.current.subscribe(followPairing);
  followPairing(pairing.current.getState(), null);

  push?.onWake(() => mac?.freshen());
  push?.register().catch(() => log('could not register for wake-ups'));

  return { state, diagnostics, retry: () => mac?.redial() };
}
