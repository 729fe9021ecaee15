import type { ConnectionState } from '../../api';
import { ROUTE_NAMES, ROUTES, type LinkStatus } from '../../links/status';
import type { Watchable } from '../../platform';
import type { FeatureContext } from '../context';

const CHANGES_KEPT = 40;

const describe = (status: LinkStatus): string => (status.state === 'down' ? `down (${status.reason})` : status.state);

/** Returns a function that writes the report. Only fixed words, counts and times go into it. */
export function recordDiagnostics(context: FeatureContext, connection: Watchable<ConnectionState>): () => string {
  const { clock, network, ble } = context.platform;
  const stamp = (): string => new Date(clock.now()).toISOString();
  let changes: string[] = [];

  connection.subscribe(({ links }, before) => {
    const moved = ROUTES.filter((route) => describe(links[route]) !== describe(before.links[route]));
    const lines = moved.map((route) => `${stamp()} ${ROUTE_NAMES[route]} ${describe(links[route])}`);
    changes = [...changes, ...lines].slice(-CHANGES_KEPT);
  });

  return () => {
    const { current, links } = connection.getState();
    const { localId, internet } = network.getState();
    const { preferWifi, cloudEnabled } = context.settings.state.getState();
    return [
      `Hitherly diagnostics, ${stamp()}`,
      `Route: ${current}`,
      ...ROUTES.map((route) => `${ROUTE_NAMES[route]}: ${describe(links[route])}`),
      `Local network: ${localId !== null}, internet: ${internet}, Bluetooth radio: ${ble.radio.getState()}`,
      `Prefer Wi-Fi: ${preferWifi}, cloud sync: ${cloudEnabled}`,
      `Unfinished transfers: ${context.queue.all().length}`,
      '',
      ...changes,
    ].join('\n');
  };
}
