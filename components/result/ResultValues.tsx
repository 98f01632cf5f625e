import { Text as NativeText, View } from 'react-native';

import { SUMMARY_MAX_SCALE, useResultWidth } from '@/hooks/useResultLayout';
import { estimateWidthEm, fitFontSize } from '@/lib/fitFontSize';
import { typography } from '@/lib/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { BLANK_VALUE, Copyable, type ResultValue } from './Copyable';

const UNIT_SIZE_RATIO = 0.55;
const COLUMN_GAP = 16;
const MIN_FONT_SIZE = 14;
/** A column is never narrower than its label. */
const MIN_COLUMN_WIDTH_EM = 3;

/** A null `value` shows a dash. */
type OptionalResultValue = Omit<ResultValue, 'value'> & { value: ResultValue['value'] | null };

function getColumnWidthEm({ value }: OptionalResultValue): number {
  if (!value) return MIN_COLUMN_WIDTH_EM;
  return Math.max(
    MIN_COLUMN_WIDTH_EM,
    estimateWidthEm(value.number) + estimateWidthEm(value.suffix) * UNIT_SIZE_RATIO,
  );
}

function ValueLabel({ label, isCopyable }: { label: string; isCopyable: boolean }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Text variant="caption" maxScale={SUMMARY_MAX_SCALE}>
        {label}
      </Text>
      {isCopyable && <Icon name="copy-outline" size={14} />}
    </View>
  );
}

function ValueColumn({
  name,
  label,
  value,
  fontSize,
  isEvenlySplit,
}: OptionalResultValue & { fontSize: number; isEvenlySplit: boolean }) {
  const className = isEvenlySplit ? 'flex-1' : 'grow';
  const content = (
    <>
      <ValueLabel label={label} isCopyable={value !== null} />
      <Text testID={`result-${name}`} variant="display" fontSize={fontSize} isNumeric>
        {value?.number ?? BLANK_VALUE}
        <NativeText style={{ fontSize: fontSize * UNIT_SIZE_RATIO }}>{value?.suffix}</NativeText>
      </Text>
    </>
  );
  if (!value) return <View className={className}>{content}</View>;
  return (
    <Copyable label={label} value={value} className={className}>
      {content}
    </Copyable>
  );
}

/** The one or two large numbers of a result card, sized so that none wraps or is clipped. */
export function ResultValues({ values }: { values: readonly OptionalResultValue[] }) {
  const availableWidth = useResultWidth() - COLUMN_GAP * (values.length - 1);
  const widthsEm = values.map(getColumnWidthEm);
  const fontSize = fitFontSize(
    widthsEm.reduce((sum, width) => sum + width),
    availableWidth,
    MIN_FONT_SIZE,
    typography.display.size,
  );
  const isEvenlySplit = Math.max(...widthsEm) * fontSize <= availableWidth / values.length;
  return (
    <View className="flex-row gap-4">
      {values.map((value) => (
        <ValueColumn key={value.name} {...value} fontSize={fontSize} isEvenlySplit={isEvenlySplit} />
      ))}
    </View>
  );
}
