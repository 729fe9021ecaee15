import type { Frame, SocketEvents } from '@hitherly/core';
import type { RadioSocket } from '@hitherly/dev/device/radio';
import type { VirtualClock } from './virtualClock';

export type Side = 'phone' | 'mac';
export type Fate = 'pass' | 'lose' | 'repeat';
export type Attach = (events: SocketEvents<'unreachable'>) => RadioSocket;

interface End {
  side: Side;
  events: SocketEvents<'unreachable'> | null;
  busyUntil: number;
  lastArrivalAt: number;
}

/** What connections of one route go through: in order, at a set speed, and with whatever faults a test sets. */
export class Medium {
  /** `refusing` turns dials away. `silent` carries nothing and tells nobody, and delivers it all when it ends. */
  private mode: 'working' | 'refusing' | 'silent' = 'working';
  fate: (frame: Frame, from: Side) => Fate = () => 'pass';
  dials = 0;
  frames = 0;

  private readonly connections = new Set<Record<Side, End>>();
  private held: (() => void)[] = [];

  constructor(
    private readonly clock: VirtualClock,
    public bytesPerSecond: number,
    public latencyMs: number,
    /** Sees every frame as it is sent, whatever its fate. */
    private readonly tap: (frame: Frame, from: Side) => void = () => undefined,
  ) {}

  work(): void {
    this.mode = 'working';
    for (const deliver of this.held.splice(0)) deliver();
  }

  goSilent(): void {
    this.mode = 'silent';
  }

  /** Closes every connection, and takes no new ones. */
  refuse(): void {
    this.mode = 'refusing';
    this.disconnect();
  }

  disconnect(): void {
    this.held = [];
    const ends = [...this.connections].flatMap((connection) => Object.values(connection));
    this.connections.clear();
    for (const end of ends) this.hangUp(end);
  }

  /** Hands a frame to one side of every open connection, as if the other had sent it. */
  inject(frame: Frame, to: Side): void {
    for (const connection of this.connections) connection[to].events?.onFrame(frame);
  }

  /** `answer` is given the far end, and leaves it unattached if nobody is there. */
  dial(events: SocketEvents<'unreachable'>, answer: (attach: Attach) => void): RadioSocket {
    this.dials++;
    const phone: End = { side: 'phone', events, busyUntil: 0, lastArrivalAt: 0 };
    const mac: End = { ...phone, side: 'mac', events: null };
    const connection = { phone, mac };
    this.connections.add(connection);
    const socketOf = (near: End, far: End): RadioSocket => ({
      send: (frame) => this.carry(frame, near, far),
      drained: () => new Promise((drained) => this.clock.at(near.busyUntil, drained)),
      close: () => {
        if (!near.events) return;
        near.events = null;
        this.travel(near, 0, () => {
          this.connections.delete(connection);
          this.hangUp(far);
        });
      },
    });
    this.travel(phone, 0, () => {
      if (this.mode === 'working' && phone.events) {
        answer((macEvents) => {
          mac.events = macEvents;
          return socketOf(mac, phone);
        });
      }
      const accepted = mac.events;
      this.travel(mac, 0, () => {
        if (accepted) return phone.events?.onOpen();
        this.connections.delete(connection);
        this.hangUp(phone);
      });
      accepted?.onOpen();
    });
    return socketOf(phone, mac);
  }

  private carry(frame: Frame, from: End, to: End): void {
    if (!from.events) return;
    this.frames++;
    this.tap(frame, from.side);
    const copies = { lose: 0, pass: 1, repeat: 2 }[this.fate(frame, from.side)];
    this.travel(from, frame.length, () => {
      for (let copy = 0; copy < copies; copy++) to.events?.onFrame(frame);
    });
  }

  private travel(from: End, bytes: number, arrive: () => void): void {
    from.busyUntil = Math.max(from.busyUntil, this.clock.elapsed()) + (bytes * 1000) / this.bytesPerSecond;
    from.lastArrivalAt = Math.max(from.lastArrivalAt, from.busyUntil + this.latencyMs);
    this.clock.at(from.lastArrivalAt, () => (this.mode === 'silent' ? this.held.push(arrive) : arrive()));
  }

  private hangUp(end: End): void {
    const { events } = end;
    end.events = null;
    events?.onClose('unreachable');
  }
}
