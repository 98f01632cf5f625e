import { FlatList, type ListRenderItemInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlay/Sheet';
import { CopyableText } from '@/components/result/Copyable';
import { InstructionPart } from '@/components/result/InstructionPart';
import { Text } from '@/components/Text';
import { useStores } from '@/hooks/useStores';
import type { CellCount } from '@/lib/calculators/cellCount/cellCount';
import { describeSavedCount, formatSavedCount } from '@/lib/calculators/cellCount/describeCellCount';
import { sortNewestFirst } from '@/lib/time/sortNewestFirst';

import { useCountTime } from '../useCountTime';

function SavedCountRow({ count, index }: { count: CellCount; index: number }) {
  const { cellCounts, toasts } = useStores();
  const countTime = useCountTime(count.createdAt);
  const { cellsPerMl, viabilityPct } = formatSavedCount(count);
  const deleteCount = () => {
    cellCounts.removeRecords(({ id }) => id === count.id);
    toasts.showToast({
      message: 'Count deleted',
      tone: 'info',
      action: { label: 'Undo', onPress: () => cellCounts.saveRecord(count) },
    });
  };
  return (
    <Card className="mx-4 my-1 flex-row items-center py-3 pl-4 pr-1">
      <View className="flex-1">
        <Text variant="captionStrong" color="accent" maxScale={1.6}>
          {countTime}
        </Text>
        <View className="-my-1.5 flex-row flex-wrap gap-x-3">
          <CopyableText
            name={`saved-${index}-cellsPerMl`}
            label="Concentration"
            value={cellsPerMl}
            variant="heading"
            maxScale={1.5}
          />
          <InstructionPart suffix="viable">
            <CopyableText
              name={`saved-${index}-viabilityPct`}
              label="Viability"
              value={viabilityPct}
              variant="heading"
              maxScale={1.5}
            />
          </InstructionPart>
        </View>
        <Text variant="caption" color="textMuted" maxScale={1.6}>
          {describeSavedCount(count)}
        </Text>
      </View>
      <IconButton icon="trash-outline" label={`Delete the count from ${countTime}`} onPress={deleteCount} />
    </Card>
  );
}

const renderCount = ({ item, index }: ListRenderItemInfo<CellCount>) => (
  <SavedCountRow count={item} index={index} />
);

export function SavedCountsSheet({ onClose }: { onClose(): void }) {
  const counts = useStore(useStores().cellCounts, (state) => state.records);
  return (
    <Sheet title="Saved counts" isScrollable={false} onClose={onClose}>
      <FlatList
        data={sortNewestFirst(counts, 'createdAt')}
        renderItem={renderCount}
        keyboardShouldPersistTaps="always"
        ListEmptyComponent={
          <EmptyState
            icon="grid-outline"
            title="No counts yet"
            message="Tap Save to keep a count here. Cell seeding starts from the newest one."
          />
        }
      />
    </Sheet>
  );
}
