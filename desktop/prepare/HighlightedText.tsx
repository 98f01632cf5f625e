import { Fragment, memo } from 'react';

import { findQuantities } from '@/lib/protocol/findQuantities';

/** Colours the quantities in `text`, as the phone does during a run. */
export const HighlightedText = memo(function HighlightedText({ text }: { text: string }) {
  const ranges = findQuantities(text);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <span className="text-accent">{text.slice(start, end)}</span>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
});
