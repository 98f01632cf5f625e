import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { StatusBarScrim } from '@/components/StatusBarScrim';
import { TabHeader } from '@/components/TabHeader';
import { useProtocolDataStatus, useRunsWhileFocused } from '@/hooks/useRuns';
import { useStores } from '@/hooks/useStores';
import { useTabBarClearance } from '@/hooks/useTabBar';
import { useTimeLabels } from '@/hooks/useTimeLabels';
import { useViewport } from '@/hooks/useViewport';
import type { Protocol } from '@/lib/protocol/protocol';
import { findActiveRun } from '@/lib/run/run';
import { sortNewestFirst } from '@/lib/time/sortNewestFirst';

import { NO_SCROLL_ANCHORING } from '../ActionList';
import { DeleteProtocolDialog } from '../DeleteProtocolDialog';
import { LoadingIndicator } from '../LoadingIndicator';
import type { ProtocolsScreenProps } from '../routes';
import { ActiveRunCard } from './ActiveRunCard';
import { NoProtocols } from './NoProtocols';
import { ProtocolRow } from './ProtocolRow';

/** With a row's own padding, this makes the screen's side margin. */
const GRID_INSET = 10;

export function ProtocolsScreen({ navigation }: ProtocolsScreenProps<'protocols'>) {
  const status = useProtocolDataStatus();
  const records = useStore(useStores().protocols, (state) => state.records);
  const runs = useRunsWhileFocused();
  const { formatRelativeDate } = useTimeLabels();
  const paddingBottom = useTabBarClearance();
  const { isWide } = useViewport();
  const columnCount = isWide ? 2 : 1;
  const gridInset = isWide ? GRID_INSET : 0;
  const [protocolToDelete, setProtocolToDelete] = useState<Protocol | null>(null);
  const listRef = useRef<FlashListRef<Protocol>>(null);

  const protocols = status === 'loading' ? [] : sortNewestFirst(records, 'importedAt');
  const activeRun = findActiveRun(runs);
  const lastRunTimes = new Map(runs.map(({ protocolId, startedAt }) => [protocolId, startedAt]));
  const openScanner = () => navigation.navigate('scanner');
  const openProtocol = ({ id }: Protocol) => navigation.navigate('detail', { protocolId: id });

  const latestImportTime = protocols[0]?.importedAt;
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [latestImportTime]);

  return (
    <View className="flex-1 bg-background">
      <FlashList
        // A new list, because FlashList keeps a grid's row heights when the column count changes.
        key={columnCount}
        ref={listRef}
        data={protocols}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        numColumns={columnCount}
        contentContainerStyle={{ paddingBottom, paddingHorizontal: gridInset }}
        renderItem={({ item }) => {
          const lastRunTime = lastRunTimes.get(item.id);
          return (
            <ProtocolRow
              protocol={item}
              lastRunDate={lastRunTime && formatRelativeDate(lastRunTime)}
              onOpen={openProtocol}
              onDelete={setProtocolToDelete}
            />
          );
        }}
        ListHeaderComponent={
          <View style={{ marginHorizontal: -gridInset }}>
            <TabHeader
              overline={protocols.length > 0 ? `${protocols.length} on this phone` : 'One step at a time'}
              title="Protocols"
              action={
                protocols.length > 0 && (
                  <Button
                    label="Scan"
                    icon="scan"
                    variant="inverted"
                    size="small"
                    maxScale={1.4}
                    onPress={openScanner}
                  />
                )
              }
            />
            <View className={clsx('gap-3 px-4', activeRun && protocols.length === 0 ? 'pb-7' : 'pb-2')}>
              {status === 'unreadable' && (
                <Card className="mb-1 p-3">
                  <Notice tone="warning">
                    Some saved protocols or runs couldn’t be read. Meniscus tries again each time you open it.
                  </Notice>
                </Card>
              )}
              {activeRun && <ActiveRunCard run={activeRun} onResume={() => navigation.navigate('run')} />}
              {protocols.length > 0 && <SectionLabel>Newest first</SectionLabel>}
            </View>
          </View>
        }
        ListEmptyComponent={
          status === 'loading' ? <LoadingIndicator /> : <NoProtocols onScan={openScanner} />
        }
      />
      <StatusBarScrim />
      {protocolToDelete && (
        <DeleteProtocolDialog protocol={protocolToDelete} onClose={() => setProtocolToDelete(null)} />
      )}
    </View>
  );
}
