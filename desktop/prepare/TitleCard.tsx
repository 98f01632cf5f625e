import { formatCount } from '@/lib/formatCount';
import { isWithinLength, MAX_NAME_LENGTH } from '@/lib/protocol/limits';
import { describeProtocolError } from '@/lib/protocol/protocolError';

import { Notice } from '../components/Notice';
import { DEFAULT_TITLE, getStepRows } from '../draft/draft';
import { setTitle, useDraftStore } from '../draft/draftStore';
import { GrowingTextarea } from './GrowingTextarea';

export function TitleCard() {
  const { title, rows } = useDraftStore((state) => state.draft);
  const stepRows = getStepRows({ rows });
  const excludedCount = rows.length - stepRows.length;
  const counts = [
    formatCount(stepRows.length, 'step'),
    formatCount(stepRows.filter(({ durationText }) => durationText.trim() !== '').length, 'timer'),
    ...(excludedCount > 0 ? [`${formatCount(excludedCount, 'passage')} left out`] : []),
  ];
  return (
    <>
      <div className="bg-feature rounded-2xl px-2.5 pb-4 pt-2.5">
        <GrowingTextarea
          aria-label="Title"
          placeholder={DEFAULT_TITLE}
          className="text-value [&_textarea::placeholder]:text-text/80"
          value={title}
          onChange={({ target }) => setTitle(target.value.replaceAll('\n', ' '))}
        >
          {title}
        </GrowingTextarea>
        <p className="text-caption mt-0.5 px-[11px]">{counts.join(' · ')}</p>
      </div>
      {!isWithinLength(title.trim(), MAX_NAME_LENGTH) && (
        <Notice tone="error" message={describeProtocolError({ code: 'titleTooLong' })} />
      )}
    </>
  );
}
