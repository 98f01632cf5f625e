import { clsx } from 'clsx';
import type Fraction from 'fraction.js';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { BoundResult } from '@/components/result/BoundResult';
import { ResultRow } from '@/components/result/ResultRow';
import { Text } from '@/components/Text';
import { useFormSelector } from '@/hooks/useForm';
import { useIsLargeText, useTextScale } from '@/hooks/useViewport';
import type { MixVolumes } from '@/lib/calculators/masterMix/evaluateMasterMix';
import type { FormInputs } from '@/lib/form/field';
import { type FormattedQuantity, formatVolume } from '@/lib/quantity/formatQuantity';
import { typography } from '@/lib/theme';

const MAX_TEXT_SCALE = 1.6;
const VOLUMES_PADDING = 4;
const ROW_CLASS_NAME = 'flex-row flex-wrap items-center gap-x-2 px-3.5';

const CELL_CLASS_NAMES = {
  inline: {
    title: 'flex-1 py-0.5',
    volumes: 'py-0.5',
    volumeRow: '-my-3',
    volume: 'min-w-[76px] items-end justify-center',
  },
  stacked: {
    title: 'w-full pt-2',
    volumes: 'w-full py-0.5',
    volumeRow: '-my-2 flex-wrap content-center',
    volume: 'min-w-[48%] items-end justify-center',
  },
};

interface PipettingCellsProps {
  title: string;
  /** The result names of the two volumes. */
  perReactionName: string;
  totalName: string;
  selectVolumes(inputs: FormInputs): MixVolumes | undefined;
}

const useCellClassNames = () => CELL_CLASS_NAMES[useIsLargeText() ? 'stacked' : 'inline'];

/** Includes the line of the flag even while it is absent, so that typing never moves the fields below the table. */
function useVolumesHeight(): number {
  const textScale = Math.max(1, Math.min(useTextScale(), MAX_TEXT_SCALE));
  return (typography.heading.lineHeight + typography.caption.lineHeight) * textScale + VOLUMES_PADDING;
}

export function formatOptionalVolume(volumeUl: Fraction | undefined): FormattedQuantity | undefined {
  return volumeUl && formatVolume(volumeUl);
}

export function PipettingHeader() {
  const classNames = useCellClassNames();
  return (
    // The padding is outside the row, because Yoga would include it in the base of a percentage `minWidth`.
    <View className="px-3.5 py-2.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text
          role="heading"
          variant="captionStrong"
          color="accent"
          maxScale={MAX_TEXT_SCALE}
          className={classNames.title}
        >
          Mix in one tube
        </Text>
        {['Per reaction', 'Total'].map((title) => (
          <View key={title} className={classNames.volume}>
            <Text variant="caption" color="textMuted" maxScale={MAX_TEXT_SCALE}>
              {title}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function PipettingCells({ title, perReactionName, totalName, selectVolumes }: PipettingCellsProps) {
  const classNames = useCellClassNames();
  const minHeight = useVolumesHeight();
  const isBelowMinimum = useFormSelector((inputs) => selectVolumes(inputs)?.isBelowMinimum ?? false);
  return (
    <>
      <View className={classNames.title}>
        <Text maxScale={MAX_TEXT_SCALE}>{title}</Text>
      </View>
      <View className={classNames.volumes} style={{ minHeight }}>
        <View className={clsx('grow flex-row items-center justify-end gap-x-2', classNames.volumeRow)}>
          <BoundResult
            name={perReactionName}
            label="volume per reaction"
            variant="body"
            color="textMuted"
            className={classNames.volume}
            selectValue={(inputs) => formatOptionalVolume(selectVolumes(inputs)?.perReactionUl)}
          />
          <BoundResult
            name={totalName}
            label="total volume"
            color={isBelowMinimum ? 'warning' : 'text'}
            className={classNames.volume}
            selectValue={(inputs) => formatOptionalVolume(selectVolumes(inputs)?.totalUl)}
          />
        </View>
        {isBelowMinimum && (
          <View className="flex-row items-center justify-end gap-1">
            <Icon name="warning-outline" size={14} color="warning" />
            <Text variant="caption" color="warning" maxScale={MAX_TEXT_SCALE}>
              Below minimum
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

export function PipettingRow({ index = 0, ...cellProps }: PipettingCellsProps & { index?: number }) {
  return (
    <ResultRow index={index} className={clsx(ROW_CLASS_NAME, 'border-t border-border')}>
      <PipettingCells {...cellProps} />
    </ResultRow>
  );
}
