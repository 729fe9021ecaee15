import { Alarm } from '../util/alarm';
import { backoff, MINUTE, SECOND } from '../util/time';
import type { Router } from './router';
import { Session, type SessionContext } from './session';
import type { DownReason, LinkStatus } from './status';
import type { Transport } from './transport';

/** A session that ends sooner after coming up is a flap. */
const STEADY_MS = 30 * SECOND;
const FLAPS_BEFORE_REST = 2;
const FLAPS_BEFORE_BACKOFF = 4;

export interface LinkPolicy {
  /** Why the route must stay closed now, if it must. */
  obstacle(): DownReason | null;
  /** Null when there is nowhere to dial, which counts as a failed try. */
  transport(): Transport | null;
  retryMs(earlierFailures: number): number;
  /** Whether another link can carry on while this one rests from flapping. */
  mayRest?(): boolean;
  onUp?(): void;
  /** A try has failed, or the link has gone quiet. */
  onTrouble?(): void;
}

/** Keeps one route connected: it dials, backs off, and says why it is down. */
export class Link {
  /** Connections in a row that opened and were never answered. */
  unanswered = 0;

  private readonly alarm: Alarm;
  private session: Session | null = null;
  private lastFailure: DownReason | null = null;
  private upSince: number | null = null;
  private failures = 0;
  private flaps = 0;
  private dialAt = -Infinity;
  private restUntil = -Infinity;

  constructor(
    private readonly context: SessionContext,
    private readonly router: Router,
    private readonly policy: LinkPolicy,
    private readonly onChange: () => void,
  ) {
    this.alarm = new Alarm(context.clock, onChange);
  }

  get status(): LinkStatus {
    const state = this.session?.state;
    if (state === 'up') return { state };
    const reason = this.policy.obstacle() ?? (this.resting ? 'unsteady' : this.lastFailure);
    return reason ? { state: 'down', reason } : { state: 'connecting' };
  }

  /** Closes or dials, as the policy and the backoff now ask. */
  review(): void {
    if (this.policy.obstacle()) return this.reset();
    if (this.session) return;
    const dueAt = this.resting ? this.restUntil : this.dialAt;
    if (dueAt <= this.now) this.dial();
    else this.alarm.ringBy(dueAt);
  }

  /** Makes the next review dial, if the link is closed. */
  skipWait(): void {
    this.dialAt = -Infinity;
  }

  /** Something has changed for the better: checks an open link, and starts the backoff of a closed one anew. */
  freshen(): void {
    this.failures = 0;
    this.skipWait();
    this.session?.probe();
  }

  /** The user has asked for another try, which also ends a rest. */
  redial(): void {
    this.restUntil = -Infinity;
    if (this.session?.state !== 'up') this.reset();
  }

  /** Drops the session without counting that against the route. */
  reset(): void {
    const { session } = this;
    this.session = this.upSince = this.lastFailure = null;
    this.failures = this.unanswered = 0;
    this.skipWait();
    this.alarm.cancel();
    session?.close('not_needed');
  }

  private get now(): number {
    return this.context.clock.elapsed();
  }

  private get resting(): boolean {
    return !this.session && this.now < this.restUntil && (this.policy.mayRest?.() ?? false);
  }

  private dial(): void {
    this.alarm.cancel();
    const transport = this.policy.transport();
    if (!transport) return this.noteFailure('unreachable');
    const session: Session = new Session(this.context, transport, () => {
      if (session !== this.session) return;
      this.follow(session);
      this.onChange();
    });
    this.session = session;
    this.router.sessions.set(transport.route, session);
  }

  private follow({ state, closeReason }: Session): void {
    if (state === 'closed') this.noteFailure(closeReason);
    else if (state === 'quiet') this.lastFailure = 'quiet';
    else if (state === 'vacant') this.lastFailure = 'no_answer';
    if (state === 'quiet') this.policy.onTrouble?.();
    if (state === 'up' || state === 'vacant') this.upSince ??= this.now;
    if (state === 'up') {
      this.unanswered = 0;
      this.policy.onUp?.();
    }
  }

  private noteFailure(reason: DownReason): void {
    if (this.upSince !== null) {
      this.flaps = this.now - this.upSince < STEADY_MS ? this.flaps + 1 : 0;
      this.failures = Math.max(0, this.flaps - FLAPS_BEFORE_BACKOFF);
      const rests = this.flaps - FLAPS_BEFORE_REST;
      if (rests >= 0) this.restUntil = this.now + backoff(rests, STEADY_MS, 5 * MINUTE);
    }
    this.session = this.upSince = null;
    this.lastFailure = reason;
    this.unanswered = reason === 'no_answer' ? this.unanswered + 1 : 0;
    this.dialAt = this.now + this.policy.retryMs(this.failures++);
    this.alarm.ringBy(this.dialAt);
    this.policy.onTrouble?.();
  }
}
