import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useViewport';

import { Text } from '../Text';
import { Tube } from '../Tube';

interface TubeStepProps {
  title: string;
  /** See `Tube`. */
  strength: number;
  concentration: ReactNode;
  /** `InstructionPart`s. */
  children: ReactNode;
}

/** One tube of a plan or a series: its drawing, its concentration and what to pipette into it. */
export function TubeStep({ title, strength, concentration, children }: TubeStepProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('flex-row items-center gap-3', isLargeText && 'pb-3')}>
      <Tube strength={strength} />
      {/* The 44 pt touch targets of the two lines overlap, so that the lines read as one entry. */}
      <View className={clsx('flex-1', !isLargeText && '-my-2')}>
        <View
          className={clsx('flex-row flex-wrap items-center justify-between gap-x-2', !isLargeText && '-mb-4')}
        >
          <Text variant="caption" color="textMuted" maxScale={1.6} className="shrink">
            {title}
          </Text>
          {concentration}
        </View>
        <View className="max-w-full flex-row flex-wrap self-start">{children}</View>
      </View>
    </View>
  );
}
