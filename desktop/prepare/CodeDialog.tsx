import { useEffect, useState } from 'react';

import { formatCount } from '@/lib/formatCount';
import type { ProtocolContent } from '@/lib/protocol/protocol';

import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { QrCode } from './QrCode';

const PART_INTERVAL_MS = 700;

export interface ProtocolCode {
  protocol: ProtocolContent;
  parts: string[];
}

export function CodeDialog({ protocol, parts, onClose }: ProtocolCode & { onClose(): void }) {
  const partCount = parts.length;
  const [partIndex, setPartIndex] = useState(0);
  const [isCycling, setIsCycling] = useState(partCount > 1);

  useEffect(() => {
    if (!isCycling) return;
    const intervalId = setInterval(() => setPartIndex((index) => (index + 1) % partCount), PART_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isCycling, partCount]);

  function movePart(offset: 1 | -1): void {
    setIsCycling(false);
    setPartIndex((index) => (index + offset + partCount) % partCount);
  }

  return (
    <Dialog
      aria-label="Protocol code"
      className="border border-border bg-surface text-text"
      onClose={onClose}
    >
      <div className="flex max-w-full portrait:w-[min(100dvh-240px,720px)] portrait:flex-col">
        {/* The code takes the initial focus, so that a short window does not scroll it away. */}
        <div
          tabIndex={-1}
          className="bg-paper grid shrink-0 place-items-center outline-none landscape:w-[min(100dvh-48px,100vw-368px,840px)]"
        >
          <QrCode text={parts[partIndex] ?? ''} label={`Code for ${protocol.title}`} />
        </div>
        <div className="flex flex-col gap-5 p-6 landscape:w-80">
          <div>
            <p className="text-caption text-textMuted">
              {formatCount(protocol.steps.length, 'step')} · Version {protocol.version}
            </p>
            <h2 className="text-value mt-1 line-clamp-4">{protocol.title}</h2>
          </div>
          <p className="grow text-textMuted">
            In Meniscus on your phone, open <b className="font-semibold text-text">Protocols</b> and tap{' '}
            <b className="font-semibold text-text">Scan</b>.{' '}
            {partCount > 1
              ? 'Hold the camera on the code until it has read every part. The order does not matter.'
              : 'Then point the camera at the code.'}
          </p>
          {partCount > 1 && (
            <div className="flex flex-col gap-3 portrait:order-first">
              <p className="text-heading tabular-nums">
                Part {partIndex + 1} of {partCount}
              </p>
              <div className="h-1.5 rounded-full bg-surfaceRaised">
                <div
                  className="h-full rounded-full bg-focus"
                  style={{ width: `${(100 * (partIndex + 1)) / partCount}%` }}
                />
              </div>
              <div className="flex gap-2">
                <Button
                  label="Previous part"
                  isLabelHidden
                  icon="chevron-back"
                  variant="secondary"
                  onClick={() => movePart(-1)}
                />
                <Button
                  label={isCycling ? 'Pause' : 'Play'}
                  icon={isCycling ? 'pause' : 'play'}
                  variant="secondary"
                  className="grow"
                  onClick={() => setIsCycling(!isCycling)}
                />
                <Button
                  label="Next part"
                  isLabelHidden
                  icon="chevron-forward"
                  variant="secondary"
                  onClick={() => movePart(1)}
                />
              </div>
            </div>
          )}
          <Button type="submit" label="Done" />
        </div>
      </div>
    </Dialog>
  );
}
