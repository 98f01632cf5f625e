import { memo, useRef } from 'react';

import { parseDurationInput } from '@/lib/protocol/text/parseDurationInput';
import { findMiddleOffset, splitAtOffsets } from '@/lib/protocol/text/splitStepText';

import { Button, type ButtonProps } from '../components/Button';
import { Notice } from '../components/Notice';
import { DURATION_MESSAGES } from '../draft/buildProtocol';
import type { Row } from '../draft/draft';
import { updateRows } from '../draft/draftStore';
import { deleteRow, insertStepAfter, joinWithPreviousStep, setStepText, splitStep } from '../draft/rowEdits';
import { GrowingTextarea } from './GrowingTextarea';
import { handleRichPaste } from './handleRichPaste';
import { HighlightedText } from './HighlightedText';
import { StepSuggestions } from './StepSuggestions';
import { TimerFields } from './TimerFields';

export const getStepInputId = (stepNumber: number) => `step-${stepNumber}`;

function RowButton(props: ButtonProps) {
  return <Button isLabelHidden variant="muted" {...props} />;
}

export const StepRow = memo(function StepRow({ row, stepNumber }: { row: Row; stepNumber: number }) {
  const { id, text } = row;
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const duration = parseDurationInput(row.durationText);

  function splitAtCaret(): void {
    const caretTexts = splitAtOffsets(text, [textareaRef.current?.selectionStart ?? 0]);
    const texts = caretTexts.length > 1 ? caretTexts : splitAtOffsets(text, [findMiddleOffset(text) ?? 0]);
    updateRows((rows) => splitStep(rows, id, texts));
  }

  return (
    <li
      data-testid="step-row"
      data-duration-sec={duration.ok ? duration.durationSec : undefined}
      className="card grid grid-cols-[auto_minmax(0,1fr)] gap-x-1 p-2 pb-3 pl-3.5 [contain-intrinsic-height:auto_92px] [&:nth-child(n+40)]:[content-visibility:auto]"
    >
      <span className="text-captionStrong mt-1.5 grid min-h-8 min-w-8 place-items-center self-start rounded-full bg-accent/15 px-1.5 tabular-nums text-accent">
        {stepNumber}
      </span>
      <GrowingTextarea
        ref={textareaRef}
        id={getStepInputId(stepNumber)}
        aria-label={`Step ${stepNumber}`}
        autoFocus={text === ''}
        placeholder="Describe this step"
        className="text-[1rem] leading-normal"
        value={text}
        onPaste={handleRichPaste}
        onChange={({ target }) => updateRows((rows) => setStepText(rows, id, target.value), `text-${id}`)}
      >
        <HighlightedText text={text} />
      </GrowingTextarea>
      <div className="col-span-2 mt-1 sm:col-span-1 sm:col-start-2 sm:pl-2.5">
        <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
          <TimerFields row={row} stepNumber={stepNumber} isInvalid={!duration.ok} />
          <div className="ml-auto flex">
            <RowButton
              label={`Split step ${stepNumber}`}
              title="Split at the cursor"
              icon="cut-outline"
              disabled={text.trim() === ''}
              onClick={splitAtCaret}
            />
            <RowButton
              label={`Join step ${stepNumber} to the one above`}
              icon="chevron-collapse-outline"
              disabled={stepNumber === 1}
              onClick={() => updateRows((rows) => joinWithPreviousStep(rows, id))}
            />
            <RowButton
              label={`Insert a step after step ${stepNumber}`}
              icon="add-circle-outline"
              onClick={() => updateRows((rows) => insertStepAfter(rows, id))}
            />
            <RowButton
              label={`Delete step ${stepNumber}`}
              icon="trash-outline"
              onClick={() => updateRows((rows) => deleteRow(rows, id))}
            />
          </div>
        </div>
        {!duration.ok && <Notice tone="error" message={DURATION_MESSAGES[duration.error]} />}
        <StepSuggestions row={row} />
      </div>
    </li>
  );
});
