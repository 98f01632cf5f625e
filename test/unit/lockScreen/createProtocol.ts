import { PROTOCOL } from '../run/fixtures';

export function createProtocol(
  stepTexts = ['Add 5 µL.', 'Mix.', 'Spin.', 'Wash.', 'Elute.'],
  title = 'Miniprep',
) {
  return {
    ...PROTOCOL,
    title,
    steps: stepTexts.map((text, index) => ({ index, text, durationSec: null, timerLabel: null })),
  };
}
