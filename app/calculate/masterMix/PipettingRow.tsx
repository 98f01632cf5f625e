import { clsx } from 'clsx';
import type Fraction from 'fraction.js';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { BoundResult } from '@/components/result/BoundResult';
import { ResultRow } from '@/components/result/ResultRow';
import { Text } from '@/components/Text';
import { useFormSelector } from '@/hooks/useForm';
import { useIsLargeText } from '@/hooks/useViewport';
import type { MixVolumes } from '@/lib/calculators/masterMix/evaluateMasterMix';
import type { FormInputs } from '@/lib/form/field';
import { type FormattedQuantity, formatVolume } from '@/lib/quantity/formatQuantity';

const ROW_CLASS_NAME = 'flex-row flex-wrap items-center gap-x-2 px-3.5';

const CELL_CLASS_NAMES = {
  inline: { title: 'flex-1 py-0.5', volume: 'min-w-[76px] items-end justify-center' },
  stacked: { title: 'w-full pt-2', volume: 'grow basis-2/5 items-end justify-center' },
};

interface PipettingCellsProps {
  title: string;
  /** The result names of the two volumes. */
  perReactionName: string;
  totalName: string;
  selectVolumes(inputs: FormInputs): MixVolumes | undefined;
}

const useCellClassNames = () => CELL_CLASS_NAMES[useIsLargeText() ? 'stacked' : 'inline'];

export function formatOptionalVolume(volumeUl: Fraction | undefined): FormattedQuantity | undefined {
  return volumeUl && formatVolume(volumeUl);
}

export function PipettingHeader() {
  const classNames = useCellClassNames();
  return (
    <View className={clsx(ROW_CLASS_NAME, 'py-2.5')}>
      <Text role="heading" variant="captionStrong" color="accent" maxScale={1.6} className={classNames.title}>
        Mix in one tube
      </Text>
      {['Per reaction', 'Total'].map((title) => (
        <View key={title} className={classNames.volume}>
          <Text variant="caption" color="textMuted" maxScale={1.6}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

function PipettingCells({ title, perReactionName, totalName, selectVolumes }: PipettingCellsProps) {
  const classNames = useCellClassNames();
  const isBelowMinimum = useFormSelector((inputs) => selectVolumes(inputs)?.isBelowMinimum ?? false);
  return (
    <>
      <View className={classNames.title}>
        <Text maxScale={1.6}>{title}</Text>
        {isBelowMinimum && (
          <View className="flex-row items-center gap-1">
            <Icon name="warning-outline" size={14} color="warning" />
            <Text variant="caption" color="warning" maxScale={1.6} className="shrink">
              Below minimum
            </Text>
          </View>
        )}
      </View>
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
