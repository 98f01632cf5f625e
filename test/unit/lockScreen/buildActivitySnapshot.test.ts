import { buildActivitySnapshot } from '@/lib/activity/buildActivitySnapshot';
import { createRun, enterStep } from '@/lib/run/transitions';
import { createTimer, pauseTimer } from '@/lib/timer/transitions';

import { createProtocol } from './createProtocol';

const run = createRun('run-1', createProtocol(['Add 5 µL.', 'Mix.']), 0);
const startTimer = (label, durationSec, colorIndex = 0) =>
  createTimer(label, { label, durationSec, colorIndex }, 0);

test("carries each step's text and speech, and the running timers soonest first", async () => {
  const timers = [startTimer('Wash', 300, 1), pauseTimer(startTimer('Thaw', 10), 0), startTimer('Spin', 60)];
  expect(await buildActivitySnapshot({ run, timers })).toEqual({
    run: {
      id: 'run-1',
      title: 'Miniprep',
      currentStep: 0,
      appliedEventIds: [],
      steps: [
        { text: 'Add 5\u00A0µL.', speechText: 'Step 1. Add 5 microlitres.' },
        { text: 'Mix.', speechText: 'Step 2. Mix.' },
      ],
    },
    timers: [
      { label: 'Spin', endsAt: 60_000, color: 'warning' },
      { label: 'Wash', endsAt: 300_000, color: 'success' },
    ],
  });
});

test('leaves out whatever is unknown or already published', async () => {
  const published = { run, timers: [] };
  expect(await buildActivitySnapshot({})).toBeNull();
  expect(await buildActivitySnapshot(published, published)).toBeNull();
  expect(await buildActivitySnapshot({ run, timers: [] }, published)).toStrictEqual({ timers: [] });
  expect(await buildActivitySnapshot({ ...published, run: null }, published)).toStrictEqual({ run: null });
  expect(await buildActivitySnapshot({ ...published, run: enterStep(run, 1, 0) }, published)).toStrictEqual({
    run: { id: 'run-1', title: 'Miniprep', currentStep: 1, appliedEventIds: [] },
  });
});
