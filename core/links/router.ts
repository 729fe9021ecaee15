import type { Clock } from '../platform';
import { Signal } from '../util/signal';
import { chooseRoute, type Situation } from './chooseRoute';
import type { Session } from './session';
import type { Route } from './status';

export type RoutePreferences = Pick<Situation, 'preferWifi' | 'cloudEnabled'>;

/** Holds each route's session, and is all that delivery knows of links. */
export class Router {
  /** A session has changed state, or a preference has changed. */
  readonly changed = new Signal();
  /** There is a new item, so closed links are worth another try. */
  readonly wanted = new Signal();
  readonly sessions = new Map<Route, Session>();

  constructor(
    private readonly clock: Clock,
    private readonly preferences: () => RoutePreferences,
  ) {}

  /** Announces a new item, and returns the `wantedAt` to pick its route with. */
  want(): number {
    this.wanted.emit();
    this.sessions.get('cloud')?.callAgain();
    return this.clock.elapsed();
  }

  isUp(route: Route): boolean {
    return this.sessions.get(route)?.state === 'up';
  }

  /** An item waits for the Wi-Fi handshake that was under way at `wantedAt`, and for no later one. */
  pick(sizeBytes: number, wantedAt = -Infinity, avoid?: ReadonlySet<Route>): Session | null {
    const usable = (route: Route): boolean => this.isUp(route) && !avoid?.has(route);
    const wifi = this.sessions.get('wifi');
    const handshaking = wifi?.handshaking && wifi.dialledAt <= wantedAt;
    const { preferWifi, cloudEnabled } = this.preferences();
    const choice = chooseRoute({
      wifi: usable('wifi') ? 'up' : handshaking ? 'handshaking' : 'down',
      bluetoothUp: usable('bluetooth'),
      cloudUp: usable('cloud'),
      preferWifi,
      cloudEnabled,
      sizeBytes,
    });
    return choice === 'wait' || choice === 'queue' ? null : (this.sessions.get(choice) ?? null);
  }
}
