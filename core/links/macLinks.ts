import type { NetworkState, Platform, Stop } from '../platform';
import { backoff, MINUTE, SECOND } from '../util/time';
import { bluetoothTransport } from './bluetooth';
import { cloudRetryMs } from './cloud';
import { Link, type LinkPolicy } from './link';
import { MacFinder } from './macFinder';
import type { Router } from './router';
import type { SessionContext } from './session';
import { ROUTES, type Route } from './status';
import type { Transport } from './transport';
import { wifiTransport } from './wifi';

const RADIO_OBSTACLES = { ready: null, off: 'radio_off', denied: 'radio_denied' } as const;

export interface MacWhereabouts {
  id: string;
  bluetoothService: string;
  lanAddress(): string | null;
  /** The Mac has answered at this address. */
  onFoundAt(address: string): void;
  /** Null while cloud sync is off. */
  relay(): Transport | null;
}

/** The phone's three links to its Mac, and what each event of the device means for them. */
export class MacLinks {
  readonly links: Record<Route, Link>;
  private readonly finder: MacFinder;
  private subscriptions: Stop[];

  constructor(
    private readonly platform: Platform,
    private readonly router: Router,
    private readonly mac: MacWhereabouts,
    context: SessionContext,
  ) {
    const link = (policy: LinkPolicy): Link => new Link(context, router, policy, () => this.review());
    this.finder = new MacFinder(platform.lan, platform.clock, mac.id, mac.lanAddress, () => this.tryNewAddress());
    this.links = { wifi: link(this.wifi()), bluetooth: link(this.bluetooth()), cloud: link(this.cloud()) };
    this.subscriptions = [
      router.wanted.listen(() => this.hurry('wifi', 'bluetooth')),
      platform.network.subscribe((now, before) => this.followNetwork(now, before)),
      platform.ble.radio.subscribe(() => this.review()),
      platform.screenOn.subscribe((on) => on && this.freshen()),
    ];
  }

  /** The relay is closed before delivery hears of a local link, so nothing more can go there. */
  review(): void {
    if (this.subscriptions.length === 0) return;
    for (const route of ROUTES) this.links[route].review();
    this.router.changed.emit();
  }

  freshen(): void {
    for (const route of ROUTES) this.links[route].freshen();
    this.review();
  }

  /** A quiet link is not worth waiting for once the Mac is heard of elsewhere. */
  tryNewAddress(): void {
    const wifi = this.router.sessions.get('wifi');
    if (wifi?.state === 'up') return wifi.probe();
    if (wifi?.state === 'quiet') wifi.close('quiet');
    this.hurry('wifi');
  }

  /** Gives up on what each link that is not up is waiting for, and dials anew. */
  redial(): void {
    for (const route of ROUTES) this.links[route].redial();
    this.review();
  }

  stop(): void {
    for (const stop of this.subscriptions) stop();
    this.subscriptions = [];
    this.finder.stop();
    for (const route of ROUTES) this.links[route].reset();
    this.router.sessions.clear();
    this.router.changed.emit();
  }

  private hurry(...routes: Route[]): void {
    for (const route of routes) {
      this.links[route].skipWait();
      this.links[route].review();
    }
  }

  private followNetwork(now: NetworkState, before: NetworkState): void {
    // A socket does not outlive the network that it was opened on.
    if (now.localId !== before.localId || !this.router.isUp('wifi')) this.links.wifi.reset();
    if (this.router.sessions.get('bluetooth')?.state === 'quiet') this.links.bluetooth.reset();
    this.links.cloud.reset();
    this.freshen();
  }

  private readonly localRetryMs = (failures: number): number =>
    backoff(failures, 250, this.platform.screenOn.getState() ? 5 * SECOND : 5 * MINUTE);

  private wifi(): LinkPolicy {
    const { network, lan } = this.platform;
    let address: string | null = null;
    return {
      obstacle: () => (network.getState().localId === null ? 'no_network' : null),
      transport: () => {
        address = this.finder.nextAddress();
        return address ? wifiTransport(lan, address) : null;
      },
      retryMs: this.localRetryMs,
      onUp: () => {
        this.finder.stop();
        if (address) this.mac.onFoundAt(address);
      },
      onTrouble: () => {
        const isQuiet = this.router.sessions.get('wifi')?.state === 'quiet';
        if (isQuiet && address !== this.mac.lanAddress()) this.tryNewAddress();
        else this.finder.search();
      },
    };
  }

  private bluetooth(): LinkPolicy {
    const { ble, crypto } = this.platform;
    return {
      obstacle: () => RADIO_OBSTACLES[ble.radio.getState()],
      transport: () => bluetoothTransport(ble, crypto, this.mac.bluetoothService),
      retryMs: this.localRetryMs,
      mayRest: () => this.links.cloud.status.state !== 'down',
    };
  }

  private cloud(): LinkPolicy {
    return {
      obstacle: () => {
        if (!this.mac.relay()) return 'cloud_off';
        // Wi-Fi's first try takes at most 1.5 s, and at home it spares the server a visit.
        const awaitsWifi = this.links.wifi.status.state === 'connecting' && !this.router.isUp('cloud');
        if (awaitsWifi || this.router.isUp('wifi') || this.router.isUp('bluetooth')) return 'not_needed';
        return this.platform.network.getState().internet ? null : 'no_network';
      },
      transport: () => this.mac.relay(),
      retryMs: cloudRetryMs,
    };
  }
}
