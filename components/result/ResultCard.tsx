import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SUMMARY_MAX_SCALE, useIsResultCollapsed, useSummaryHeight } from '@/hooks/useResultLayout';

import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ResultCardProps {
  /** Usually `ResultValues`. */
  summary: ReactNode;
  /** Up to two lines under the summary. */
  caption: string;
  /** Replaces `caption`. */
  warning?: string | null;
  /** Details, which are hidden while the result shares a phone's screen with the keypad. */
  children?: ReactNode;
}

export function ResultCard({ summary, caption, warning, children }: ResultCardProps) {
  const isCollapsed = useIsResultCollapsed();
  const minHeight = useSummaryHeight();
  return (
    <View className="overflow-hidden rounded-[20px] bg-surface">
      <View aria-live="polite" className="px-4" style={{ minHeight }}>
        <GradientFill gradient="result" />
        <View className="grow justify-center pb-0.5 pt-2.5">{summary}</View>
        <View className="min-h-[51px] flex-row items-center gap-2 border-t border-text/25 py-1">
          {warning && <Icon name="warning" size={18} color="warning" />}
          <Text
            variant={warning ? 'captionStrong' : 'caption'}
            maxScale={isCollapsed ? SUMMARY_MAX_SCALE : 1.6}
            className="flex-1"
          >
            {warning ?? caption}
          </Text>
        </View>
      </View>
      {!isCollapsed && children && (
        <View className="gap-2 rounded-b-[20px] border border-t-0 border-border px-4 py-3">{children}</View>
      )}
    </View>
  );
}
