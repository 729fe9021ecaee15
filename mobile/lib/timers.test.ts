import { expect, test } from 'vitest';
import { createTimers } from './timers';

function setUp() {
  let now = 0;
  let ring = () => {};
  const requests = [];
  const errors = [];
  const ran = [];
  const alarm = {
    elapsed: () => now,
    wakeAt: (due) => requests.push(due),
    addListener: (_event, listener) => (ring = listener),
  };
  const after = createTimers(alarm, (error) => errors.push(error));
  const ringAt = (time) => {
    now = time;
    ring();
  };
  return { after, note: (ms, name) => after(ms, () => ran.push(name)), ringAt, requests, errors, ran };
}

test('timers that fell due during a long sleep run once, in order', () => {
  const { note, ringAt, ran } = setUp();
  note(300, 'last');
  note(100, 'first');
  note(100, 'second');
  ringAt(60_000);
  ringAt(60_001);
  expect(ran).toEqual(['first', 'second', 'last']);
});

test('arming and cancelling many short timers sets the alarm once', () => {
  const { note, ringAt, requests, ran } = setUp();
  for (let count = 0; count < 1000; count++) note(500, 'cancelled')();
  ringAt(500);
  expect(requests).toEqual([500]);
  expect(ran).toEqual([]);
});

test('a long wait gets the alarm back after a shorter one was cancelled', () => {
  const { note, ringAt, requests } = setUp();
  note(300_000, 'long');
  note(500, 'short')();
  ringAt(500);
  expect(requests).toEqual([300_000, 500, 300_000]);
});

test('an early ring runs nothing and sets the alarm again', () => {
  const { note, ringAt, requests, ran } = setUp();
  note(99.5, 'later');
  ringAt(99);
  expect(ran).toEqual([]);
  expect(requests).toEqual([100, 100]);
});

test('a task can cancel a timer that is also due, and add one for the next ring', () => {
  const { after, note, ringAt, requests, ran } = setUp();
  const cancel = note(20, 'cancelled');
  after(10, () => {
    cancel();
    note(0, 'added');
  });
  ringAt(30);
  expect([ran, requests.at(-1)]).toEqual([[], 30]);
  ringAt(30);
  expect(ran).toEqual(['added']);
});

test('a task that throws is reported and stops no other', () => {
  const { after, note, ringAt, errors, ran } = setUp();
  after(1, () => {
    throw new Error('broken');
  });
  note(2, 'next');
  ringAt(2);
  expect(errors).toEqual([new Error('broken')]);
  expect(ran).toEqual(['next']);
});
