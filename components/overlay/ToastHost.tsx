import { clsx } from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { Toast } from '@/stores/toastStore';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { TONES } from '../Notice';
import { Text } from '../Text';
import { SlideIn } from './SlideIn';

// Touches pass through a toast to the screen, except on its action.
const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  content: { pointerEvents: 'none' },
});

function ToastView({ toast }: { toast: Toast }) {
  const { toasts } = useStores();
  const { message, tone = 'success', action } = toast;
  useEffect(() => AccessibilityInfo.announceForAccessibility(toast.message), [toast]);
  const runAction = () => {
    toasts.dismissToast(toast);
    action?.onPress();
  };
  return (
    <SlideIn offset={-12} style={styles.container}>
      <View
        role="status"
        className="min-h-12 flex-row items-center rounded-2xl border border-border bg-surfaceRaised"
        style={styles.container}
      >
        <View className="flex-1 flex-row items-center gap-2 py-2 pl-3.5 pr-4" style={styles.content}>
          <Icon name={TONES[tone].icon} color={TONES[tone].color} />
          <Text variant="label" maxScale={1.5} className="shrink">
            {message}
          </Text>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="small"
            maxScale={1.5}
            className="-ml-3"
            onPress={runAction}
          />
        )}
      </View>
    </SlideIn>
  );
}

/** Shows toasts at the top, clear of the keypad and of the main buttons at the bottom of each screen. */
export function ToastHost() {
  const toasts = useStore(useStores().toasts, (state) => state.toasts);
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-4 items-center gap-2"
      style={[styles.container, { top: insets.top + 6 }]}
    >
      {toasts.map((toast) => (
        // A short toast covers a screen's title and leaves the buttons on both sides of it visible.
        <View
          key={toast.message}
          className={clsx('w-full max-w-lg', toast.tone !== 'error' && 'px-12')}
          style={styles.container}
        >
          <ToastView toast={toast} />
        </View>
      ))}
    </View>
  );
}
