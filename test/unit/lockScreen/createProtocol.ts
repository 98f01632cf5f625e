export function createProtocol(
  stepTexts = ['Add 5 µL.', 'Mix.', 'Spin.', 'Wash.', 'Elute.'],
  title = 'Miniprep',
) {
  return {
    id: 'protocol-1',
    sourceId: 'source-1',
    version: 1,
    title,
    importedAt: '2027-01-07T10:00:00.000Z',
    steps: stepTexts.map((text, index) => ({ index, text, durationSec: null, timerLabel: null })),
  };
}
