import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { GradientFill } from '@/components/GradientFill';

export const STEP_PADDING = 20;

const CONTENT_STYLE = { padding: STEP_PADDING };
const INDICATOR_HEIGHT = 72;
/** Leaves the lines under the indicator in view after a tap on it. */
const PAGE_FRACTION = 0.5;

interface StepScrollViewProps {
  stepIndex: number;
  height: number;
  children: ReactNode;
}

/** Shows More while text is out of view, because a step that is cut between two lines looks complete. */
export function StepScrollView({ stepIndex, height, children }: StepScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasHiddenText = height > 0 && contentHeight - scrollOffset - height > STEP_PADDING;

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);
  return (
    <View className="flex-1">
      <ScrollView
        ref={scrollRef}
        indicatorStyle="white"
        scrollEventThrottle={16}
        contentContainerStyle={CONTENT_STYLE}
        onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {hasHiddenText && (
        <>
          <View
            className="pointer-events-none absolute inset-x-0 bottom-0"
            style={{ height: INDICATOR_HEIGHT }}
          >
            <GradientFill gradient="fade" direction="vertical" />
          </View>
          <Button
            label="More"
            trailingIcon="arrow-down"
            variant="secondary"
            size="small"
            maxScale={1.3}
            className="absolute bottom-2 self-center"
            onPress={() => scrollRef.current?.scrollTo({ y: scrollOffset + height * PAGE_FRACTION })}
          />
        </>
      )}
    </View>
  );
}
