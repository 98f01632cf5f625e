import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { colors } from '@/lib/theme';
import { getTimerColor } from '@/lib/timer/describeTimer';
import { describeExpiry } from '@/lib/timer/notification';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { SlideIn } from '../overlay/SlideIn';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_TEXT_SCALE = 1.3;

const styles = StyleSheet.create({
  host: { pointerEvents: 'box-none' },
  frame: { width: '100%', maxWidth: 560, alignSelf: 'center', paddingHorizontal: 10, paddingTop: 6 },
});

function AlarmBanner() {
  const { alarms, timers } = useStores();
  const insets = useSafeAreaInsets();
  const doneTimers = useStore(alarms, (state) => state.announcedTimers);
  const latestTimer = doneTimers.at(-1);
  useEffect(() => {
    if (latestTimer) AccessibilityInfo.announceForAccessibility(describeExpiry(latestTimer).title);
  }, [latestTimer]);
  if (!latestTimer) return null;

  const openTimers = () => alarms.openTimers(doneTimers.map(({ id }) => id));
  const isSingle = doneTimers.length === 1;
  const { title, body } = isSingle
    ? describeExpiry(latestTimer)
    : {
        title: `${doneTimers.length} timers are done`,
        body: doneTimers.map(({ label }) => label).join(', '),
      };
  // Several timers are opened instead of dismissed, because the banner may not fit all of their names.
  const action = isSingle
    ? {
        label: 'Dismiss',
        'aria-label': `Dismiss ${latestTimer.label}`,
        onPress: () => timers.dismissTimer(latestTimer.id),
      }
    : { label: 'View', onPress: openTimers };
  return (
    <SlideIn offset={-24} style={[styles.frame, { top: insets.top }]}>
      <View
        role="alert"
        className="flex-row items-center rounded-3xl border-2 border-background pr-2.5"
        style={{ backgroundColor: colors[getTimerColor(latestTimer)] }}
      >
        <Touchable className="flex-1 flex-row items-center gap-2.5 py-3 pl-3.5 pr-2" onPress={openTimers}>
          <Icon name="alarm" size={28} color="background" />
          <View className="flex-1">
            <Text variant="heading" color="background" maxScale={MAX_TEXT_SCALE} numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" color="background" maxScale={MAX_TEXT_SCALE} numberOfLines={2}>
              {body}
            </Text>
          </View>
        </Touchable>
        <Button {...action} variant="secondary" size="small" maxScale={MAX_TEXT_SCALE} />
      </View>
    </SlideIn>
  );
}

/** Announces done timers over every screen and sheet. `children` fill the space below, so that toasts stay visible. */
export function AlarmBannerHost({ children }: { children: ReactNode }) {
  return (
    <View className="absolute inset-0" style={styles.host}>
      <AlarmBanner />
      <View className="flex-1" style={styles.host}>
        {children}
      </View>
    </View>
  );
}
