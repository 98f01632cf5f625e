import { str as calculateCrc32 } from 'crc-32';

import { type ColorToken, stripColors } from '@/lib/theme';

/** Returns a colour that stays with a protocol through renames and new versions. */
export function getProtocolColor({ sourceId }: { sourceId: string }): ColorToken {
  return stripColors[(calculateCrc32(sourceId) >>> 0) % stripColors.length] ?? stripColors[0];
}
