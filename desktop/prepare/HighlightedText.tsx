import { memo } from 'react';

import { mapQuantities } from '@/lib/protocol/mapQuantities';

/** Colours the quantities in `text`, as the phone does during a run. */
export const HighlightedText = memo(function HighlightedText({ text }: { text: string }) {
  return mapQuantities(text, (quantityText, index) => (
    <span key={index} className="text-accent">
      {quantityText}
    </span>
  ));
});
