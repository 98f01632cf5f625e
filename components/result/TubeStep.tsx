import { clsx } from 'clsx';
import { View } from 'react-native';

import { useIsLargeText, useViewport } from '@/hooks/useViewport';

import { Text } from '../Text';
import { Tube } from '../Tube';
import { CopyablePill, CopyableText, type ResultValue } from './Copyable';

/** A volume with the words around it, such as "+", 900 µL, "diluent". It wraps as a unit. */
export interface InstructionPart extends ResultValue {
  prefix?: string;
  suffix?: string;
}

interface TubeStepProps {
  title: string;
  /** See `Tube`. */
  strength: number;
  concentration: ResultValue;
  parts: readonly InstructionPart[];
}

function InstructionWords({ text }: { text: string | undefined }) {
  return (
    text && (
      <Text variant="caption" color="textMuted" maxScale={1.6}>
        {text}
      </Text>
    )
  );
}

/** One tube of a plan or a series: its drawing, its concentration and what to pipette into it. */
export function TubeStep({ title, strength, concentration, parts }: TubeStepProps) {
  const isLargeText = useIsLargeText();
  const volumeVariant = useViewport().width < 380 ? 'heading' : 'headline';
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
          <CopyablePill {...concentration} />
        </View>
        <View className="max-w-full flex-row flex-wrap gap-x-1 self-start">
          {parts.map(({ prefix, suffix, ...result }) => (
            <View key={result.name} className="max-w-full flex-row flex-wrap items-center gap-x-1">
              <InstructionWords text={prefix} />
              <CopyableText {...result} variant={volumeVariant} />
              <InstructionWords text={suffix} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
