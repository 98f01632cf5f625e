import { createContext, type ReactNode, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useServices } from '@/hooks/useServices';

import { FOCUS_RETENTION_PROPS } from '../form/focusRetention';

/** The side of the square around a touch in which a second touch counts as a bounce. */
const BLOCKED_SIZE = 48;
const BLOCKED_DURATION_MS = 250;

const TapDebounceContext = createContext<(() => void) | null>(null);

/** Returns a function that makes the app ignore a bounce of the latest touch. */
export function useTouchBlocker(): () => void {
  return useRequiredContext(TapDebounceContext, 'TapDebounceContext');
}

/** Keeps a bounce of the tap that mounts or unmounts the caller from pressing the control that appears under it. */
export function useTapDebounce(): void {
  const blockLastTouch = useEffectEvent(useTouchBlocker());
  useLayoutEffect(() => {
    blockLastTouch();
    return () => blockLastTouch();
  }, []);
}

/** Records the position of each touch in `children`, and covers it briefly on request. */
export function TapDebounceHost({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const hostRef = useRef<View>(null);
  const lastTouchRef = useRef<NativeTouchEvent>(null);
  const [blockedOrigin, setBlockedOrigin] = useState<{ left: number; top: number } | null>(null);

  useLayoutEffect(
    () => (blockedOrigin ? clock.setTimeout(() => setBlockedOrigin(null), BLOCKED_DURATION_MS) : undefined),
    [clock, blockedOrigin],
  );

  const recordTouch = ({ nativeEvent }: GestureResponderEvent) => {
    lastTouchRef.current = nativeEvent.changedTouches[0] ?? null;
    setBlockedOrigin(null);
  };
  const blockLastTouch = () => {
    const touch = lastTouchRef.current;
    if (!touch || !hostRef.current) return;
    lastTouchRef.current = null;
    const { left, top } = hostRef.current.getBoundingClientRect();
    setBlockedOrigin({
      left: touch.pageX - left - BLOCKED_SIZE / 2,
      top: touch.pageY - top - BLOCKED_SIZE / 2,
    });
  };

  return (
    <TapDebounceContext value={blockLastTouch}>
      <View ref={hostRef} className="flex-1" onTouchStart={recordTouch}>
        {children}
      </View>
      {blockedOrigin && (
        <View
          collapsable={false}
          style={{ position: 'absolute', width: BLOCKED_SIZE, height: BLOCKED_SIZE, ...blockedOrigin }}
          {...FOCUS_RETENTION_PROPS}
        />
      )}
    </TapDebounceContext>
  );
}
