import { ResultCard } from '@/components/result/ResultCard';
import { ResultError, ResultPrompt } from '@/components/result/ResultMessage';
import { ResultValues } from '@/components/result/ResultValues';
import { useFirstFieldError } from '@/hooks/useField';
import { useFormInputs } from '@/hooks/useForm';
import { SUMMARY_MAX_SCALE } from '@/hooks/useResultLayout';
import { TextScaleContext, useTextScale } from '@/hooks/useViewport';
import { CELL_COUNT_FIELDS } from '@/lib/calculators/cellCount/cellCountForm';
import { readCountDraft } from '@/lib/calculators/cellCount/countDraft';
import {
  describeCount,
  describeCountWarning,
  formatCountResult,
} from '@/lib/calculators/cellCount/describeCellCount';
import { evaluateCellCount } from '@/lib/calculators/cellCount/evaluateCellCount';

function CountSummary() {
  const inputs = useFormInputs();
  const fieldError = useFirstFieldError(CELL_COUNT_FIELDS);
  const outcome = evaluateCellCount(inputs);
  if (fieldError) return <ResultError title={fieldError.label} message={fieldError.message} />;
  if (outcome.status === 'incomplete') return <ResultPrompt prompt={outcome.prompt} />;
  const draft = readCountDraft(inputs);
  const result = outcome.status === 'solved' ? formatCountResult(outcome) : null;
  const values = [
    { name: 'cellsPerMl', label: 'Concentration', value: result && result.cellsPerMl },
    { name: 'viabilityPct', label: 'Viability', value: result && result.viabilityPct },
  ];
  return (
    <ResultCard
      summary={<ResultValues values={values} />}
      caption={describeCount(outcome, draft)}
      warning={describeCountWarning(draft)}
    />
  );
}

/** Limits the text size as other results do above the keypad, since this one always shares the screen with the pads. */
export function CountResult() {
  return (
    <TextScaleContext value={Math.min(useTextScale(), SUMMARY_MAX_SCALE)}>
      <CountSummary />
    </TextScaleContext>
  );
}
