import { clsx } from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { ScanProgress } from '@/lib/protocol/decodeScannedCode';

const MAX_LISTED_PART_COUNT = 6;
const MAX_SEPARATED_SEGMENT_COUNT = 24;

function describeMissingParts(partNumbers: readonly number[]): string {
  const unlistedCount = partNumbers.length - MAX_LISTED_PART_COUNT;
  const list = partNumbers.slice(0, MAX_LISTED_PART_COUNT).join(', ');
  return `Waiting for ${partNumbers.length === 1 ? 'part' : 'parts'} ${list}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`;
}

function PartSegments({ partCount, missingPartNumbers }: ScanProgress) {
  const isSeparated = partCount <= MAX_SEPARATED_SEGMENT_COUNT;
  return (
    <View
      aria-hidden
      className={clsx('mt-2 h-2 flex-row overflow-hidden rounded-full', isSeparated && 'gap-1')}
    >
      {Array.from({ length: partCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'flex-1',
            isSeparated && 'rounded-full',
            missingPartNumbers.includes(index + 1) ? 'bg-border' : 'bg-success',
          )}
        />
      ))}
    </View>
  );
}

export function ScanStatus({ progress }: { progress: ScanProgress | null }) {
  const title = progress
    ? `${progress.partCount - progress.missingPartNumbers.length} of ${progress.partCount} parts`
    : 'Point at the code';
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card className="min-h-[108px] justify-center gap-1 p-4">
      <Text variant="headline" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" maxScale={1.4} className="text-center">
        {progress
          ? describeMissingParts(progress.missingPartNumbers)
          : 'If it comes in several parts, hold still while they change.'}
      </Text>
      {progress && <PartSegments {...progress} />}
    </Card>
  );
}
