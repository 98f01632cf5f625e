/** An abandoned run that revisits a step, crosses midnight in its time zone and never reaches its last step. */
export const RUN_EXPORT = {
  format: 'meniscus.run',
  formatVersion: 1,
  timeZone: 'Asia/Tokyo',
  protocol: {
    sourceId: 'blot',
    version: 2,
    title: 'Western blot',
    steps: [
      { index: 0, text: 'Block in 10 mL of 5% milk for 1 h.', durationSec: 3600, timerLabel: 'Block' },
      {
        index: 1,
        text: 'Add 5 µL of antibody.\nLeave overnight at 4 °C.',
        durationSec: null,
        timerLabel: null,
      },
      { index: 2, text: 'Wash until the <b>background</b> clears.', durationSec: null, timerLabel: null },
      { index: 3, text: 'Image the membrane.', durationSec: null, timerLabel: null },
    ],
  },
  run: {
    id: 'run-1',
    state: 'abandoned',
    startedAt: '2027-01-07T08:00:00.000Z',
    finishedAt: '2027-01-08T00:20:00.000Z',
    stepLog: [
      { index: 0, enteredAt: '2027-01-07T08:00:00.000Z' },
      { index: 1, enteredAt: '2027-01-07T09:00:00.000Z' },
      { index: 0, enteredAt: '2027-01-07T09:01:00.000Z' },
      { index: 1, enteredAt: '2027-01-07T09:03:00.000Z' },
      { index: 2, enteredAt: '2027-01-08T00:00:00.000Z' },
    ],
    notes: [
      {
        id: 'note-1',
        stepIndex: 0,
        text: 'Used BSA instead of milk.',
        createdAt: '2027-01-07T08:05:00.000Z',
      },
      {
        id: 'note-2',
        stepIndex: 2,
        text: '<img src=x onerror=alert(1)>',
        createdAt: '2027-01-08T00:10:00.000Z',
      },
    ],
  },
};
