import type { ProtocolContent } from './protocol';

/** Returns the payload JSON of a protocol. It checks no limit. */
export function serializeProtocol({ sourceId, version, title, steps }: ProtocolContent): string {
  return JSON.stringify({
    sourceId,
    version,
    title,
    steps: steps.map(({ text, durationSec, timerLabel }) => ({ text, durationSec, timerLabel })),
  });
}
