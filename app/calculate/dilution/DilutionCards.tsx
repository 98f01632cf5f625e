import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CopyableText } from '@/components/result/Copyable';
import { ResultCard } from '@/components/result/ResultCard';
import { ResultValues } from '@/components/result/ResultValues';
import { Text } from '@/components/Text';
import { SUMMARY_MAX_SCALE, useIsResultCollapsed } from '@/hooks/useResultLayout';
import { describeProduct, describeWarning } from '@/lib/calculators/dilution/describeDilution';
import type { SolvedDilution } from '@/lib/calculators/dilution/evaluateDilution';
import { formatQuantity, formatVolume } from '@/lib/quantity/formatQuantity';

interface DilutionCardProps {
  dilution: SolvedDilution;
  children: ReactNode;
}

const UNKNOWN_LABELS = { c1: 'Stock C₁', v1: 'Stock V₁', c2: 'Target C₂', v2: 'Final V₂' };

export function DirectDilutionCard({ dilution, children }: DilutionCardProps) {
  const { unknown, terms, finalStep } = dilution;
  const values = [
    { name: unknown, label: UNKNOWN_LABELS[unknown], value: formatQuantity(terms[unknown]) },
    { name: 'diluentVolume', label: 'Diluent', value: formatVolume(finalStep.diluentUl) },
  ];
  return (
    <ResultCard
      summary={<ResultValues values={values} />}
      caption={describeProduct(dilution)}
      warning={describeWarning(dilution)}
    >
      {children}
    </ResultCard>
  );
}

function PlanSummary({ dilution: { intermediates, terms, minimumUl } }: { dilution: SolvedDilution }) {
  return (
    <>
      <Text
        variant="title"
        maxScale={SUMMARY_MAX_SCALE}
      >{`Dilute in ${intermediates.length + 1} steps`}</Text>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Text variant="caption" maxScale={SUMMARY_MAX_SCALE}>
          V₁ is
        </Text>
        <View className="-my-2.5">
          <CopyableText
            name="v1"
            label={UNKNOWN_LABELS.v1}
            value={formatQuantity(terms.v1)}
            variant="label"
            maxScale={SUMMARY_MAX_SCALE}
          />
        </View>
        <Text
          variant="caption"
          maxScale={SUMMARY_MAX_SCALE}
        >{`(below your ${formatVolume(minimumUl).text} minimum)`}</Text>
      </View>
    </>
  );
}

export function DilutionPlanCard({ dilution, children }: DilutionCardProps) {
  const caption = useIsResultCollapsed()
    ? [...dilution.intermediates, dilution.finalStep]
        .map(
          (step) => `${formatVolume(step.transferUl).text}\u00A0+\u00A0${formatVolume(step.diluentUl).text}`,
        )
        .join(' → ')
    : describeProduct(dilution);
  return (
    <ResultCard summary={<PlanSummary dilution={dilution} />} caption={caption}>
      {children}
    </ResultCard>
  );
}
