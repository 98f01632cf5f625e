export const CONTENT = {
  sourceId: 'source',
  version: 1,
  title: 'Western blot',
  steps: ['Block.', 'Wash.', 'Probe.', 'Image.'].map((text, index) => ({
    index,
    text,
    durationSec: 300,
    timerLabel: null,
  })),
};

export const PROTOCOL = { ...CONTENT, id: 'protocol', importedAt: '2027-01-04T09:00:00.000Z' };
