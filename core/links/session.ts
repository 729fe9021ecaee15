import type { Clock, Frame, Log, Stop, Watchable } from '../platform';
import type { Sealer } from '../protocol/envelope';
import type { Ids } from '../protocol/ids';
import { KB, MAX_FRAME_BYTES, SMALL_ITEM_BYTES } from '../protocol/limits';
import { BODIES, OK, parseAck, refused, type Ack, type Body, type Message } from '../protocol/messages';
import { Alarm } from '../util/alarm';
import { backoff, MINUTE, SECOND } from '../util/time';
import { Flights, type FlightEvents } from './flights';
import type { DownReason, Route } from './status';
import type { Transport, Wire } from './transport';

const ACK_DUE_SILENCE_MS = 500;
const IDLE_SILENCE_MS = 25 * SECOND;
const QUIET_GRACE_MS = 30 * SECOND;
const SLOWEST_BYTES_PER_MS = (60 * KB) / SECOND;
const HELLOS_REMEMBERED = 8;
const IDLE_CALLS = 3;

/** `vacant` is an open connection with no peer on it, and `quiet` one whose peer has stopped answering. */
export type SessionState = 'dialling' | 'greeting' | 'vacant' | 'up' | 'quiet' | 'closed';

export interface SessionContext {
  clock: Clock;
  log: Log;
  screenOn: Pick<Watchable<boolean>, 'getState'>;
  ids: Ids;
  sealer: Sealer;
  /** Whether anything is waiting for the peer. */
  hasItems(): boolean;
  greeting(): Body<'hello'>;
  /** Whether the peer's own `hello` tells something new, which only an ack can confirm. */
  isNews(hello: Body<'hello'>): boolean;
  onGreeted(ack: Ack): void;
  onMessage(message: Message, session: Session): void;
}

/** One connection's sealed conversation: who has answered, what is unacked, and whether the peer is still there. */
export class Session {
  readonly route: Route;
  readonly dialledAt: number;
  state: SessionState = 'dialling';
  closeReason: DownReason = 'unreachable';
  /** The shortest seen. */
  roundTripMs = Infinity;

  private readonly wire: Wire;
  private readonly alarm: Alarm;
  private readonly flights = new Flights();
  /** Unanswered, oldest first. All but the last have been given up on, though a late ack still counts. */
  private hellos: { id: string; sentAt: number; behind: number; prompted: boolean }[] = [];
  private binary = false;
  private enteredAt: number;
  private silentSince: number;

  constructor(
    private readonly context: SessionContext,
    private readonly transport: Transport,
    private readonly onChange: () => void,
  ) {
    this.route = transport.route;
    this.dialledAt = this.enteredAt = this.silentSince = this.now;
    this.alarm = new Alarm(context.clock, () => this.review());
    this.wire = transport.dial({
      onOpen: () => {
        this.enter('greeting');
        this.probe();
      },
      onFrame: (frame) => this.receive(frame),
      onTrickle: () => void (this.silentSince = this.now),
      onVacant: () => this.enter(this.state === 'up' || this.state === 'quiet' ? 'quiet' : 'vacant'),
      onClose: (reason) => this.close(this.state === 'greeting' ? 'no_answer' : reason),
    });
    this.schedule();
  }

  get handshaking(): boolean {
    return this.state === 'dialling' || this.state === 'greeting';
  }

  /** Neither event fires once the session has closed. */
  send(message: Message, events: FlightEvents): Stop {
    const { id, seq, body } = message;
    const { sealer } = this.context;
    const isChunk = body instanceof Uint8Array;
    const frame = isChunk && this.binary ? sealer.sealBinaryChunk(id, seq, body) : sealer.seal(message);
    if (this.flights.size === 0 && this.hellos.length === 0) this.silentSince = this.now;
    const flight = this.flights.add(message, frame.length, events);
    const lane = isChunk || frame.length >= SMALL_ITEM_BYTES ? 'bulk' : 'urgent';
    this.wire.send(frame, lane, () => {
      this.flights.markSent(flight, this.now);
      this.schedule();
    });
    this.alarm.ringWithin(ACK_DUE_SILENCE_MS);
    return () => void (flight.events = null);
  }

  answer({ id, seq }: Message, ack: Ack): void {
    if (this.state !== 'closed') this.post({ id, seq, type: 'ack', body: ack });
  }

  /** Asks whether the peer is there, unless that has just been asked. */
  probe(): void {
    if (this.state !== 'dialling' && this.state !== 'closed' && this.now >= this.helloGivenUpAt) this.sendHello();
  }

  /** Starts asking for the peer of a vacant connection anew. */
  callAgain(): void {
    if (this.state !== 'vacant') return;
    this.hellos = this.hellos.slice(-1);
    this.probe();
    this.schedule();
  }

  close(reason: DownReason): void {
    if (this.state === 'closed') return;
    this.closeReason = reason;
    this.wire.close();
    this.alarm.cancel();
    this.enter('closed');
  }

  private get now(): number {
    return this.context.clock.elapsed();
  }

  private get patienceMs(): number {
    return this.transport.answerMs + this.flights.largestFrameBytes / SLOWEST_BYTES_PER_MS;
  }

  private get helloGivenUpAt(): number {
    return (this.hellos.at(-1)?.sentAt ?? -Infinity) + this.patienceMs;
  }

  private enter(state: SessionState): void {
    if (this.state === state || this.state === 'closed') return;
    this.state = state;
    this.enteredAt = this.now;
    this.schedule();
    this.onChange();
  }

  private post(message: Message): void {
    this.wire.send(this.context.sealer.seal(message), 'urgent');
  }

  private sendHello(prompted = false): void {
    const id = this.context.ids.next();
    const hello = { id, prompted, sentAt: this.now, behind: this.flights.sent };
    this.hellos = [...this.hellos, hello].slice(-HELLOS_REMEMBERED);
    this.post({ id, type: 'hello', seq: 0, body: this.context.greeting() });
    this.schedule();
  }

  private receive(frame: Frame): void {
    if (frame.length > MAX_FRAME_BYTES) return this.close('no_answer');
    const message = this.context.sealer.open(frame);
    if (message === 'forged') return this.context.log('auth failed');
    if (message === 'malformed') return;
    // Acks carry the receiver's ids and all else the sender's, so anything other is our own frame, reflected.
    if ((message.type === 'ack') !== this.context.ids.isOwn(message.id)) return;

    this.silentSince = this.now;
    // The answer goes ahead of all that waited: a peer that has just restarted accepts nothing before it.
    if (message.type === 'hello') this.receiveHello(message);
    if (this.state === 'quiet') this.enter('up');
    if (message.type === 'hello') return;
    if (message.type === 'ack') this.receiveAck(message);
    else if (this.state === 'up') this.context.onMessage(message, this);
    else this.probe();
  }

  private receiveHello(message: Message): void {
    const hello = BODIES.hello.safeParse(message.body).data;
    if (!hello) return this.answer(message, refused('unsupported'));
    if (!hello.features?.includes('binary')) this.binary = false;
    // On the relay, an earlier hello of ours may have gone to an empty room. One more is enough: two sides that
    // each met every hello with another would never stop.
    if (this.state !== 'up' && this.transport.waitsForPeer && !this.hellos.at(-1)?.prompted) this.sendHello(true);
    else if (this.state !== 'up' || this.context.isNews(hello)) this.probe();
    this.answer(message, { ...OK, ...this.context.greeting() });
  }

  private receiveAck(message: Message): void {
    const hello = this.hellos.find(({ id }) => id === message.id);
    const flight = this.flights.takeAcked(message);
    const sentAt = (hello ?? flight)?.sentAt ?? Infinity;
    if (sentAt <= this.now) this.roundTripMs = Math.min(this.roundTripMs, this.now - sentAt);
    const ack = parseAck(message.body);
    if (!hello) return flight?.events?.onAck(ack);

    this.hellos = [];
    this.flights.markOvertaken(hello.behind);
    this.binary = [ack, this.context.greeting()].every(({ features }) => features?.includes('binary'));
    this.enter('up');
    this.schedule();
    this.context.onGreeted(ack);
  }

  /** What happens next in this state if nothing arrives, and when. */
  private deadlines(): [at: number, action: () => void][] {
    const { flights, hellos, transport, silentSince } = this;
    const handshakeEnd = this.dialledAt + transport.handshakeMs;
    const hello = (): void => this.sendHello();
    switch (this.state) {
      case 'dialling':
        return [[handshakeEnd, () => this.close('unreachable')]];
      case 'greeting':
        return [
          [handshakeEnd, () => (transport.waitsForPeer ? this.enter('vacant') : this.close('no_answer'))],
          [hellos.length > 0 ? this.helloGivenUpAt : Infinity, hello],
        ];
      case 'vacant': {
        // A peer that joins says hello, so asking again only makes up for one that got lost.
        const matters = hellos.length < IDLE_CALLS || this.context.hasItems() || this.context.screenOn.getState();
        return matters ? [[this.helloGivenUpAt + backoff(hellos.length, SECOND * 2, 5 * MINUTE), hello]] : [];
      }
      case 'quiet':
        return [
          [this.enteredAt + QUIET_GRACE_MS, () => this.close('quiet')],
          [this.helloGivenUpAt, hello],
        ];
      case 'up': {
        const loss: [number, () => void] = [flights.lossAt, () => this.reportLosses()];
        if (hellos[0]) {
          const quietAt = Math.max(hellos[0].sentAt, silentSince) + this.patienceMs;
          return [loss, [quietAt, () => this.enter('quiet')], [this.helloGivenUpAt, hello]];
        }
        const idleMs = this.context.screenOn.getState() ? IDLE_SILENCE_MS : Infinity;
        const silenceEnd = silentSince + (flights.size > 0 ? ACK_DUE_SILENCE_MS : idleMs);
        return [loss, [Math.min(silenceEnd, flights.doubtAt), hello]];
      }
      case 'closed':
        return [];
    }
  }

  private reportLosses(): void {
    for (const flight of this.flights.takeLost(this.now)) flight.events?.onLost();
  }

  private review(): void {
    this.deadlines().find(([at]) => at <= this.now)?.[1]();
    this.schedule();
  }

  private schedule(): void {
    this.alarm.ringBy(Math.min(...this.deadlines().map(([at]) => at)));
  }
}
