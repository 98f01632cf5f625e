import type { FormInputs } from '@/lib/form/field';
import { formatCount } from '@/lib/formatCount';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import { formatEnteredQuantity, formatQuantity, formatVolume } from '@/lib/quantity/formatQuantity';

import { formatFold } from '../dilution/describeDilution';
import { describeMinimum, isBelowMinimum } from '../pipetting';
import { evaluateSerialDilution, type SolvedSeries } from './evaluateSerialDilution';

export const formatSeries = memoizeByIdentity(
  ({ stock, transferUl, diluentUl, concentrations }: SolvedSeries) => ({
    stock: formatQuantity(stock),
    transfer: formatVolume(transferUl),
    diluent: formatVolume(diluentUl),
    concentrations: concentrations.map((value) => formatQuantity({ value, unit: stock.unit })),
  }),
);

function describeRange(series: SolvedSeries): string {
  const texts = formatSeries(series).concentrations.map(({ text }) => text);
  return `${formatCount(texts.length, 'tube')} · ${texts[0]}${texts.length > 1 ? ` to ${texts.at(-1)}` : ''}`;
}

/** States the fold and the concentrations of the first and last tubes. */
export function describeSeries(series: SolvedSeries): string {
  const { unit, clipboardText } = formatEnteredQuantity(series.fold);
  const step =
    unit === '1:n' ? `1 part in ${clipboardText} in total` : `${formatFold(series.fold.value)} steps`;
  return `${step} · ${describeRange(series)}`;
}

/** Names a volume that is below the minimum, or returns null. */
export function describeSeriesWarning({ transferUl, diluentUl, minimumUl }: SolvedSeries): string | null {
  const [name, volumeUl] = transferUl.lte(diluentUl) ? ['transfer', transferUl] : ['diluent', diluentUl];
  if (!isBelowMinimum(volumeUl, minimumUl)) return null;
  return `The ${name} is ${describeMinimum(minimumUl)}. Use more per tube.`;
}

export function describeLastTube({ transferUl, diluentUl }: SolvedSeries): string {
  return `The last tube ends with ${formatVolume(transferUl).text} extra. Discard it to leave ${formatVolume(diluentUl).text}.`;
}

/** Returns the last result as one line for the hub, or null if `inputs` give no result. */
export function summarizeSerialDilution(inputs: FormInputs): string | null {
  const outcome = evaluateSerialDilution(inputs);
  return outcome.status === 'solved' ? describeRange(outcome) : null;
}
