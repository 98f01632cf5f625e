import { clsx } from 'clsx';
import { memo, useState } from 'react';

import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import type { Row } from '../draft/draft';
import { updateRows } from '../draft/draftStore';
import { includeRow } from '../draft/rowEdits';

const MAX_EXPANDED_LINE_COUNT = 8;
const MAX_EXPANDED_LENGTH = 700;

/** Text that was not read as a step, in its position between the steps. */
export const ExcludedRow = memo(function ExcludedRow({ row: { id, text } }: { row: Row }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    text.length > MAX_EXPANDED_LENGTH || text.split('\n').length > MAX_EXPANDED_LINE_COUNT;
  return (
    <li className="rounded-2xl border border-dashed border-textMuted/40 pb-4 pl-5 pr-2 pt-1 text-textMuted">
      <div className="flex flex-wrap items-center">
        <p className="text-captionStrong flex grow items-center gap-2 py-2">
          <Icon name="eye-off-outline" size={17} />
          Left out of the steps
        </p>
        <Button
          label="Make it a step"
          variant="plain"
          onClick={() => updateRows((rows) => includeRow(rows, id))}
        />
      </div>
      <p
        className={clsx(
          'text-caption whitespace-pre-wrap pr-3 leading-normal',
          isCollapsible && !isExpanded && 'line-clamp-4',
        )}
      >
        {text}
      </p>
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show less' : 'Show all'}
          aria-expanded={isExpanded}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="muted"
          className="-mb-3 -ml-4"
          onClick={() => setIsExpanded(!isExpanded)}
        />
      )}
    </li>
  );
});
