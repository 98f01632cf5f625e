import { View } from 'react-native';

import { Card, CardStrip } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatCount';
import { getProtocolColor } from '@/lib/protocol/getProtocolColor';
import type { ProtocolContent } from '@/lib/protocol/protocol';
import { formatDuration } from '@/lib/time/duration';

import { ProtocolTitle } from './ProtocolTitle';

export function ProtocolHeading({ protocol, caption }: { protocol: ProtocolContent; caption: string }) {
  const timedTotalSec = protocol.steps.reduce((sum, { durationSec }) => sum + (durationSec ?? 0), 0);
  return (
    <Card>
      <CardStrip color={getProtocolColor(protocol)} />
      <View className="gap-1 p-4">
        <ProtocolTitle title={protocol.title} />
        <Text variant="caption" color="textMuted" maxScale={1.6}>
          {`Version ${protocol.version} · ${caption}`}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-2">
          <Pill icon="list" label={formatCount(protocol.steps.length, 'step')} />
          {timedTotalSec > 0 && (
            <Pill icon="timer-outline" color="warning" label={`${formatDuration(timedTotalSec)} timed`} />
          )}
        </View>
      </View>
    </Card>
  );
}
