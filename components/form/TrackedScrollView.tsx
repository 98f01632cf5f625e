import { type Ref, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { SCROLL_STEP, ScrollStepContext } from '@/hooks/useIsRowInView';

/** A scroll view in which `useIsRowInView` follows the scroll offset. */
export function TrackedScrollView({ onScroll, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const [scrollStep, setScrollStep] = useState(0);
  return (
    <ScrollStepContext value={scrollStep}>
      <ScrollView
        className="flex-1"
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={(event) => {
          setScrollStep(Math.round(event.nativeEvent.contentOffset.y / SCROLL_STEP));
          onScroll?.(event);
        }}
        {...props}
      />
    </ScrollStepContext>
  );
}
