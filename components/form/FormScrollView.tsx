import { type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { useForm, useFormState } from '@/hooks/useForm';
import { RevealViewContext } from '@/hooks/useRevealedView';
import { useTabBarClearance } from '@/hooks/useTabBar';
import { readField } from '@/lib/form/readField';

import { TrackedScrollView } from './TrackedScrollView';

const REVEAL_MARGIN = 8;

type ScrollMetrics = Record<'scrollOffset' | 'viewportHeight' | 'headerHeight' | 'pinnedHeight', number>;

interface FormScrollViewProps {
  header?: ReactNode;
  /** Follows `header`, and stays at the top while the keypad is open. */
  pinned?: ReactNode;
  /** The content must scroll clear of the tab bar while the keypad is closed. */
  hasTabBar?: boolean;
  /** Keeps `pinned` in view when the keypad closes, unless the last field needs a correction. */
  scrollsToTopOnClose?: boolean;
  children: ReactNode;
}

/** Scrolls a form so that the focused field stays between the pinned content and the keypad. */
export function FormScrollView({
  header,
  pinned,
  hasTabBar = true,
  scrollsToTopOnClose = false,
  children,
}: FormScrollViewProps) {
  const form = useForm();
  const focusedField = useFormState((state) => state.focusedField);
  const isKeypadOpen = focusedField !== null;
  const tabBarClearance = useTabBarClearance();
  const scrollRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const metricsRef = useRef({ scrollOffset: 0, viewportHeight: 0, headerHeight: 0, pinnedHeight: 0 });

  useEffect(() => {
    if (!scrollsToTopOnClose || !focusedField) return;
    const scrollView = scrollRef.current;
    return () => {
      const { status } = readField(form.source.getInputs(), focusedField);
      if (!form.getState().focusedField && (status === 'valid' || status === 'empty'))
        scrollView?.scrollTo({ y: 0, animated: false });
    };
  }, [form, focusedField, scrollsToTopOnClose]);

  const scrollToField = () => {
    if (!bodyRef.current) return;
    fieldRef.current?.measureLayout(bodyRef.current, (_left, top, _width, height) => {
      const { scrollOffset, viewportHeight, headerHeight, pinnedHeight } = metricsRef.current;
      const maxOffset = headerHeight + top;
      const minOffset = maxOffset + pinnedHeight + height + REVEAL_MARGIN - viewportHeight;
      const offset = Math.min(Math.max(scrollOffset, minOffset), maxOffset);
      if (viewportHeight > 0 && offset !== scrollOffset)
        scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  };
  const revealField = (fieldView: View) => {
    fieldRef.current = fieldView;
    scrollToField();
    return () => {
      if (fieldRef.current === fieldView) fieldRef.current = null;
    };
  };
  const updateMetrics = (changes: Partial<ScrollMetrics>) => Object.assign(metricsRef.current, changes);
  const updateLayout = (changes: Partial<ScrollMetrics>) => {
    updateMetrics(changes);
    scrollToField();
  };

  return (
    <TrackedScrollView
      ref={scrollRef}
      contentContainerStyle={{ paddingBottom: isKeypadOpen || !hasTabBar ? REVEAL_MARGIN : tabBarClearance }}
      stickyHeaderIndices={isKeypadOpen ? [1, 3] : [3]}
      onScroll={({ nativeEvent }) => updateMetrics({ scrollOffset: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => updateLayout({ viewportHeight: nativeEvent.layout.height })}
    >
      <View
        className="px-4"
        onLayout={({ nativeEvent }) => updateLayout({ headerHeight: nativeEvent.layout.height })}
      >
        {header && <View className="pb-0.5 pt-2">{header}</View>}
      </View>
      <View className="bg-background px-4">
        <View
          className="pt-2"
          onLayout={({ nativeEvent }) => updateLayout({ pinnedHeight: nativeEvent.layout.height })}
        >
          {pinned && <View className="pb-2.5">{pinned}</View>}
        </View>
      </View>
      <View ref={bodyRef} collapsable={false} className="gap-1.5 px-4">
        <RevealViewContext value={revealField}>{children}</RevealViewContext>
      </View>
      {/* Always sticky: with no sticky child, React Native stops tracking the offset and later misplaces `pinned`. */}
      <View />
    </TrackedScrollView>
  );
}
