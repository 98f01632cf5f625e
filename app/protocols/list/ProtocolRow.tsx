import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CardStrip, TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useViewport } from '@/hooks/useViewport';
import { formatCount } from '@/lib/formatCount';
import { getProtocolColor } from '@/lib/protocol/getProtocolColor';
import type { Protocol } from '@/lib/protocol/protocol';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ProtocolRowProps {
  protocol: Protocol;
  lastRunDate: string | undefined;
  onOpen(protocol: Protocol): void;
  onDelete(protocol: Protocol): void;
}

/** Delete is offered by a swipe, a long press and a screen reader's actions. */
export function ProtocolRow({ protocol, lastRunDate, onOpen, onDelete }: ProtocolRowProps) {
  const { isWide } = useViewport();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === protocol.id;

  // FlashList reuses this component for other protocols, which must not inherit an open row.
  if (swipedId !== null && !isSwiped) setSwipedId(null);
  useLayoutEffect(() => swipeableRef.current?.reset(), [protocol.id]);

  const requestDelete = () => {
    swipeableRef.current?.close();
    onDelete(protocol);
  };
  const details = [
    formatCount(protocol.steps.length, 'step'),
    lastRunDate ? `Last run ${lastRunDate}` : 'Not run yet',
    ...(protocol.version > 1 ? [`Version ${protocol.version}`] : []),
  ];

  return (
    <View className="pb-3">
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setSwipedId(protocol.id)}
        onSwipeableClose={() => setSwipedId(null)}
        renderRightActions={() => (
          <View className={isWide ? 'w-24 pr-1.5' : 'w-[104px] pr-4'}>
            {isSwiped && (
              <Touchable
                aria-label="Delete"
                className="flex-1 items-center justify-center gap-1 rounded-2xl bg-danger"
                onPress={requestDelete}
              >
                <Icon name="trash-outline" />
                <Text variant="captionStrong" maxScale={1.5}>
                  Delete
                </Text>
              </Touchable>
            )}
          </View>
        )}
      >
        <View className={isWide ? 'px-1.5' : 'px-4'}>
          <TouchableCard
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={requestDelete}
            onLongPress={() => !isSwiped && requestDelete()}
            onPress={() => !isSwiped && onOpen(protocol)}
          >
            <CardStrip color={getProtocolColor(protocol)} />
            <View className="min-h-[68px] flex-row items-center gap-3 px-3.5 py-2.5">
              <View className="flex-1">
                <Text variant="heading" numberOfLines={2}>
                  {protocol.title}
                </Text>
                <Text variant="caption" color="textMuted">
                  {details.join(' · ')}
                </Text>
              </View>
              <Icon name="chevron-forward" size={20} color="textMuted" />
            </View>
          </TouchableCard>
        </View>
      </Swipeable>
    </View>
  );
}
