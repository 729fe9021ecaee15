import type { Session } from '../links/session';
import type { Route } from '../links/status';
import type { Log } from '../platform';
import { BODIES, refused, type Ack, type Body, type Message, type MessageType } from '../protocol/messages';

export interface Incoming<Type extends MessageType> {
  id: string;
  seq: number;
  body: Body<Type>;
  route: Route;
  /** Runs `task` once the ack is on its way. */
  afterAck(task: () => void): void;
}

export type Handler<Type extends MessageType> = (incoming: Incoming<Type>) => Promise<Ack>;

/** Hands each message to the handler of its type, and acks it once that has had its effect. */
export class Receiver {
  private readonly handlers = new Map<string, Handler<MessageType>>();

  constructor(private readonly log: Log) {}

  handle<Type extends MessageType>(type: Type, handler: Handler<Type>): void {
    this.handlers.set(type, handler as Handler<MessageType>);
  }

  async receive(message: Message, session: Session): Promise<void> {
    const { id, seq, type } = message;
    const handler = this.handlers.get(type);
    const body = handler && BODIES[type as MessageType].safeParse(message.body).data;
    if (!handler || !body) return session.answer(message, refused('unsupported'));

    const followUps: (() => void)[] = [];
    let ack: Ack;
    try {
      ack = await handler({ id, seq, body, route: session.route, afterAck: (task) => followUps.push(task) });
    } catch {
      this.log(`could not apply a ${type}`);
      ack = refused('failed');
    }
    session.answer(message, ack);
    for (const task of followUps) task();
  }
}
