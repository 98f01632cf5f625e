import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ExactAlarmNotice } from '@/components/ExactAlarmNotice';
import { SectionLabel } from '@/components/SectionLabel';
import { StatusBarScrim } from '@/components/StatusBarScrim';
import { PresetSheet } from '@/components/timers/PresetSheet';
import { TimerCard } from '@/components/timers/TimerCard';
import { useTabBarClearance } from '@/hooks/useTabBar';
import { useActiveTimerIds } from '@/hooks/useTimers';
import { useViewport } from '@/hooks/useViewport';

import { PermissionNotice } from './PermissionNotice';
import { type EditorState, TimersHeader } from './TimersHeader';
import { useHeldOrder } from './useHeldOrder';

/** With the 6 pt around each card, this makes the screen's 16 pt margin. */
const LIST_PADDING = 10;
/** Below the default, because every rendered card ticks. */
const DRAW_DISTANCE = 120;
/** The list would otherwise scroll the presets away when one of them inserts a card. */
const SCROLL_ANCHORING = { disabled: true };

export function TimersScreen() {
  const activeIds = useActiveTimerIds();
  const [visibleIds, holdOrder] = useHeldOrder(activeIds);
  const columnCount = useViewport().isWide ? 2 : 1;
  const paddingBottom = useTabBarClearance();
  const [editor, setEditor] = useState<EditorState>({ mode: 'closed' });
  const isChoosing = editor.mode === 'choosing';
  const isEmpty = activeIds.length === 0;
  // The empty state is taller than a card, so it can replace a single one at once.
  const timerIds = isEmpty && visibleIds.length === 1 ? activeIds : visibleIds;
  return (
    <View className="flex-1 bg-background">
      <FlashList
        // The list keeps stale row heights over a change of `numColumns`.
        key={columnCount}
        data={timerIds}
        keyExtractor={(timerId) => timerId}
        drawDistance={DRAW_DISTANCE}
        numColumns={columnCount}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom }}
        renderItem={({ item }) => (
          <View className="px-1.5 pb-3">
            <TimerCard timerId={item} onInteraction={holdOrder} />
          </View>
        )}
        ListHeaderComponent={
          <View style={{ marginHorizontal: -LIST_PADDING }}>
            <TimersHeader isChoosing={isChoosing} onEditorChange={setEditor} />
            <View className="gap-3 px-4 py-3">
              <PermissionNotice />
              <ExactAlarmNotice />
              {timerIds.length > 0 && <SectionLabel>Running</SectionLabel>}
            </View>
          </View>
        }
        ListFooterComponent={
          isEmpty ? (
            <EmptyState
              icon="timer-outline"
              title="No timers running"
              message={'Tap a quick timer to start it.\nHold one to edit it.'}
            />
          ) : null
        }
      />
      <StatusBarScrim />
      {editor.mode === 'editing' && (
        <PresetSheet preset={editor.preset} onClose={() => setEditor({ mode: 'closed' })} />
      )}
    </View>
  );
}
