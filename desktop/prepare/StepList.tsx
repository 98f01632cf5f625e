import { MAX_STEP_COUNT } from '@/lib/protocol/limits';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { getStepRows } from '../draft/draft';
import { updateRows, useDraftStore } from '../draft/draftStore';
import { appendStep } from '../draft/rowEdits';
import { MAX_LINE_COUNT } from '../draft/sourceEdits';
import { ExcludedRow } from './ExcludedRow';
import { StepRow } from './StepRow';
import { TitleCard } from './TitleCard';

export function StepList() {
  const rows = useDraftStore((state) => state.draft.rows);
  const isTooLong = useDraftStore((state) => state.draft.sourceIssue === 'tooLong');

  if (isTooLong) {
    return (
      <div role="alert" className="card grid grow">
        <EmptyState
          icon="cut-outline"
          title="Too long for one protocol"
          message={`This text has more than ${MAX_STEP_COUNT} steps or ${MAX_LINE_COUNT.toLocaleString('en')} lines. Shorten it, and prepare the rest as a second protocol.`}
        />
      </div>
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title="Your steps appear here"
        message="Paste a protocol, check its steps and timers, then show the code and scan it with Meniscus on your phone."
        className="card grow"
      >
        <Button
          label="Write the first step"
          icon="create-outline"
          variant="secondary"
          onClick={() => updateRows(appendStep)}
        />
      </EmptyState>
    );
  }

  const stepNumbers = new Map(getStepRows({ rows }).map((row, index) => [row, index + 1]));
  return (
    <div className="flex grow flex-col gap-2">
      <TitleCard />
      <ol className="flex flex-col gap-2">
        {rows.map((row) => {
          const stepNumber = stepNumbers.get(row);
          return stepNumber ? (
            <StepRow key={row.id} row={row} stepNumber={stepNumber} />
          ) : (
            <ExcludedRow key={row.id} row={row} />
          );
        })}
      </ol>
      <Button
        label="Add step"
        icon="add"
        variant="plain"
        className="!rounded-2xl border border-dashed border-border"
        onClick={() => updateRows(appendStep)}
      />
    </div>
  );
}
