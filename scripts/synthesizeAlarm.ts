import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 22_050;
const DURATION_SEC = 6;
const BEEP_SEC = 0.16;
/** One cycle of beeps and rests. Hearing is most sensitive at 2 to 4 kHz, above most of a centrifuge's noise. */
const FREQUENCIES_HZ = [2093, 2637, 3136, 2637, 3136, 0, 0, 0];

function getSample(timeSec: number): number {
  const frequencyHz = FREQUENCIES_HZ[Math.floor(timeSec / BEEP_SEC) % FREQUENCIES_HZ.length] ?? 0;
  const offsetSec = timeSec % BEEP_SEC;
  const envelope = Math.max(0, Math.min(1, offsetSec / 0.004, (BEEP_SEC * 0.85 - offsetSec) / 0.02));
  return Math.round(31_000 * envelope * Math.sin(2 * Math.PI * frequencyHz * offsetSec));
}

const waveFile = new WaveFile();
waveFile.fromScratch(
  1,
  SAMPLE_RATE,
  '16',
  Array.from({ length: SAMPLE_RATE * DURATION_SEC }, (_, index) => getSample(index / SAMPLE_RATE)),
);
// Android resource names allow no hyphen.
writeFileSync('assets/timer_done.wav', waveFile.toBuffer());
