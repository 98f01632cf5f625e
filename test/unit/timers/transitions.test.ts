import { MAX_DURATION_SEC } from '@/lib/time/duration';
import { formatElapsedTime, formatEndTime } from '@/lib/timer/describeTimer';
import { getEndTime, getRemainingSec, listActiveTimers } from '@/lib/timer/timer';
import {
  cancelTimer,
  createTimer,
  expireTimer,
  extendTimer,
  pauseTimer,
  restoreTimer,
  resumeTimer,
} from '@/lib/timer/transitions';

import { START_TIME } from '../../fakes/clock';

/** Starts at time 0. */
const createRunningTimer = (durationSec, id = 'spin') =>
  createTimer(id, { label: id, durationSec, colorIndex: 0 }, 0);

test('a timer shows 0 and expires exactly at its end', () => {
  const timer = createRunningTimer(60);
  expect([0, 999, 1000, 59_999, 60_000, 99_000].map((now) => getRemainingSec(timer, now))).toEqual([
    60, 60, 59, 1, 0, 0,
  ]);
  expect(expireTimer(timer, 59_999)).toBe(timer);
  expect(expireTimer(timer, 60_000)).toEqual({ ...timer, state: 'done', remainingSec: 0 });
});

test('Pause stores remainingSec and clears endsAt, and Resume counts on from there', () => {
  const pausedTimer = pauseTimer(createRunningTimer(60), 20_000);
  expect(pausedTimer).toMatchObject({ state: 'paused', endsAt: null, remainingSec: 40 });
  expect(expireTimer(pausedTimer, 500_000)).toBe(pausedTimer);
  expect(getEndTime(resumeTimer(pausedTimer, 500_000))).toBe(540_000);
});

test('a timer at zero cannot be paused', () => {
  expect(pauseTimer(createRunningTimer(60), 60_000).state).toBe('running');
});

test('+1 min extends a running or paused timer, restarts a done one, and stops at 30 days', () => {
  const timer = createRunningTimer(300);
  expect(getEndTime(extendTimer(timer, 1234))).toBe(360_000);
  expect(extendTimer(pauseTimer(timer, 100_000), 900_000)).toMatchObject({
    state: 'paused',
    endsAt: null,
    remainingSec: 260,
  });
  const restartedTimer = extendTimer(expireTimer(timer, 900_000), 900_000);
  expect(restartedTimer).toMatchObject({ state: 'running', durationSec: 60 });
  expect(getEndTime(restartedTimer)).toBe(960_000);
  expect(extendTimer(createRunningTimer(MAX_DURATION_SEC), 10_000).remainingSec).toBe(MAX_DURATION_SEC);
});

test('a cancelled timer does not expire, and is restored as it was', () => {
  for (const timer of [createRunningTimer(60), pauseTimer(createRunningTimer(60), 5000)]) {
    const cancelledTimer = cancelTimer(timer, 6000);
    expect(expireTimer(cancelledTimer, 99_000).state).toBe('cancelled');
    expect(restoreTimer(cancelledTimer, 9000)).toEqual(timer);
  }
});

test('active timers are listed as done, then running, then paused, each soonest first', () => {
  const timers = [
    pauseTimer(createRunningTimer(50, 'paused long'), 0),
    pauseTimer(createRunningTimer(5, 'paused short'), 0),
    createRunningTimer(90, 'late'),
    cancelTimer(createRunningTimer(20, 'cancelled'), 0),
    createRunningTimer(30, 'soon'),
    expireTimer(createRunningTimer(10, 'done'), 10_000),
  ];
  expect(listActiveTimers(timers).map(({ id }) => id)).toEqual([
    'done',
    'soon',
    'late',
    'paused short',
    'paused long',
  ]);
});

test('timers with the same end keep their order when they expire', () => {
  const timers = [
    createRunningTimer(60, 'first'),
    createTimer('second', { label: 'Wash', durationSec: 10, colorIndex: 0 }, 50_000),
  ];
  for (const now of [50_000, 60_000]) {
    const listedTimers = listActiveTimers(timers.map((timer) => expireTimer(timer, now)));
    expect(listedTimers.map(({ id }) => id)).toEqual(['first', 'second']);
  }
});

test.each([
  [-30, 'just now'],
  [0.9, 'just now'],
  [59.9, '59 s ago'],
  [119, '1 min ago'],
  [3959, '1 h 5 min ago'],
  [184_000, '2 d 3 h ago'],
])('%d s after its end, a timer ended "%s"', (elapsedSec, expectedText) => {
  expect(formatElapsedTime(elapsedSec).replaceAll('\u00A0', ' ')).toBe(expectedText);
});

test('an end time names its date from local midnight on', () => {
  const timeFormat = { timeZone: 'Europe/Berlin', uses24HourClock: true };
  expect(formatEndTime(Date.parse('2027-01-07T22:59:00Z'), START_TIME, timeFormat)).toBe('23:59');
  expect(formatEndTime(Date.parse('2027-01-07T23:00:00Z'), START_TIME, timeFormat)).toBe('8 Jan, 00:00');
});
