import type { Protocol } from '@/lib/protocol/protocol';
import type { Run } from '@/lib/run/run';
import { addNote, createRun, endRun, enterStep } from '@/lib/run/transitions';
import { toTimestamp } from '@/lib/time/timestamp';

/** Returns a finished run in which each step took its duration plus a few minutes. `noteTexts` is keyed by step index. */
export function createSampleRun(
  protocol: Protocol,
  startTime: number,
  noteTexts: Record<number, string> = {},
): Run {
  let time = startTime;
  let run = createRun(`${protocol.id}-${startTime}`, protocol, startTime);
  for (const { index, durationSec } of protocol.steps) {
    run = addNote(enterStep(run, index, time), {
      id: `${run.id}-${index}`,
      stepIndex: index,
      text: noteTexts[index] ?? '',
      createdAt: toTimestamp(time + 60_000),
    });
    const handlingSec = 60 * (1 + (index % 3));
    time += ((durationSec ?? 0) + handlingSec) * 1000;
  }
  return endRun(run, 'finished', time);
}
