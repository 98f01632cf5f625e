import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useViewport';
import { getPlateCapacity, type PlateFormat } from '@/lib/calculators/seeding/plateFormats';
import { formatCount } from '@/lib/formatCount';

import { Plate } from './Plate';

function PlateRow({
  format,
  usedWellCount,
  title,
}: {
  format: PlateFormat;
  usedWellCount: number;
  title: string;
}) {
  return (
    <View className={useIsLargeText() ? 'gap-1 pb-1' : 'flex-row items-center gap-4 pb-1'}>
      <Plate format={format} usedWellCount={usedWellCount} />
      <View className="shrink">
        <Text variant="heading">{title}</Text>
        <Text
          variant="caption"
          color="textMuted"
        >{`${usedWellCount} of ${getPlateCapacity(format)} wells`}</Text>
      </View>
    </View>
  );
}

/** Shows `wellCount` as full plates and a part plate. */
export function PlateUsage({ format, wellCount }: { format: PlateFormat; wellCount: number }) {
  const capacity = getPlateCapacity(format);
  const fullPlateCount = Math.floor(wellCount / capacity);
  const remainingWellCount = wellCount % capacity;
  return (
    <>
      {fullPlateCount > 0 && (
        <PlateRow
          format={format}
          usedWellCount={capacity}
          title={formatCount(fullPlateCount, 'full plate')}
        />
      )}
      {remainingWellCount > 0 && (
        <PlateRow format={format} usedWellCount={remainingWellCount} title="1 part plate" />
      )}
    </>
  );
}
