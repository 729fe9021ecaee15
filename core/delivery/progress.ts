import { createStore } from 'zustand/vanilla';
import type { Clock } from '../platform';
import { Alarm } from '../util/alarm';
import { SECOND } from '../util/time';
import type { Progress } from './transfer';

const REDRAW_MS = 100;
const SPEED_SAMPLE_MS = 500;

/** How far each file has got. It is kept apart from History, so that a moving bar redraws nothing else. */
export class ProgressBoard {
  readonly store = createStore<Readonly<Record<string, Progress>>>(() => ({}));
  private readonly current = new Map<string, Progress>();
  private readonly marks = new Map<string, { at: number; doneBytes: number }>();
  private readonly redraw: Alarm;

  constructor(private readonly clock: Clock) {
    this.redraw = new Alarm(clock, () => this.store.setState(Object.fromEntries(this.current), true));
  }

  /** The file starts or resumes from here. */
  begin(id: string, doneBytes: number): void {
    this.marks.set(id, { at: this.clock.elapsed(), doneBytes });
    this.show(id, { doneBytes, bytesPerSecond: null });
  }

  advance(id: string, bytes: number): void {
    const mark = this.marks.get(id);
    const before = this.current.get(id);
    if (!mark || !before) return;
    const at = this.clock.elapsed();
    const doneBytes = before.doneBytes + bytes;
    let { bytesPerSecond } = before;
    if (at - mark.at >= SPEED_SAMPLE_MS) {
      const sample = ((doneBytes - mark.doneBytes) * SECOND) / (at - mark.at);
      bytesPerSecond = (sample + (bytesPerSecond ?? sample)) / 2;
      this.marks.set(id, { at, doneBytes });
    }
    this.show(id, { doneBytes, bytesPerSecond });
  }

  end(id: string): void {
    this.marks.delete(id);
    if (this.current.delete(id)) this.redraw.ringWithin(REDRAW_MS);
  }

  private show(id: string, progress: Progress): void {
    this.current.set(id, progress);
    this.redraw.ringWithin(REDRAW_MS);
  }
}
