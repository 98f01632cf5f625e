import { memo } from 'react';

import { isWithinLength, MAX_STEP_TEXT_LENGTH } from '@/lib/protocol/limits';
import { findFlattenedPower } from '@/lib/protocol/text/findFlattenedPower';
import { splitAtDurations, splitLongText } from '@/lib/protocol/text/splitStepText';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import type { Row } from '../draft/draft';
import { updateRows } from '../draft/draftStore';
import { setStepText, splitStep } from '../draft/rowEdits';

const STEP_REFERENCE = /\bsteps? \d+(?:\.\d+)?(?:(?: ?[-–] ?| to | and )\d+(?:\.\d+)?)?/i;

/** The errors and warnings about a step's text, with the buttons that resolve them. */
export const StepSuggestions = memo(function StepSuggestions({ row: { id, text } }: { row: Row }) {
  const isTooLong = !isWithinLength(text.trim(), MAX_STEP_TEXT_LENGTH);
  const splitTexts = isTooLong ? splitLongText(text) : splitAtDurations(text);
  const power = findFlattenedPower(text);
  const [stepReference] = STEP_REFERENCE.exec(text) ?? [];
  return (
    <>
      {splitTexts.length > 1 && (
        <Notice
          tone={isTooLong ? 'error' : 'info'}
          message={
            isTooLong
              ? `A step holds up to ${MAX_STEP_TEXT_LENGTH.toLocaleString('en')} characters.`
              : 'This step has several times. Split it to give each a timer.'
          }
        >
          <Button
            label={`Split into ${splitTexts.length} steps`}
            variant="plain"
            onClick={() => updateRows((rows) => splitStep(rows, id, splitTexts))}
          />
        </Notice>
      )}
      {stepReference && (
        <Notice tone="info" message={`Check that “${stepReference}” matches the numbering here.`} />
      )}
      {power && (
        <Notice
          tone="warning"
          message={`Is ${power.writtenNumber} meant to be ${power.suggestedNumber}? Copying can lose a superscript.`}
        >
          <Button
            label={`Change to ${power.suggestedNumber}`}
            variant="plain"
            onClick={() => updateRows((rows) => setStepText(rows, id, power.correctedText))}
          />
        </Notice>
      )}
    </>
  );
});
