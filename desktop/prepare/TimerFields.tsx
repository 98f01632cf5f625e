import { clsx } from 'clsx';
import type { ComponentProps } from 'react';

import { Icon, type IconName } from '../components/Icon';
import type { Row } from '../draft/draft';
import { updateRows } from '../draft/draftStore';
import { setTimerFields } from '../draft/rowEdits';

function PillInput({ icon, className, ...props }: ComponentProps<'input'> & { icon: IconName }) {
  return (
    <div className={clsx('relative flex max-w-full items-center max-sm:grow', className)}>
      <Icon name={icon} size={17} className="pointer-events-none absolute left-3.5" />
      <input
        autoComplete="off"
        spellCheck={false}
        className="text-label min-h-11 w-full text-ellipsis rounded-full border border-border bg-surfaceRaised pl-10 pr-3 outline-none placeholder-shown:bg-transparent hover:border-text/20 focus:border-accent aria-[invalid=true]:border-dangerText"
        {...props}
      />
    </div>
  );
}

interface TimerFieldsProps {
  row: Row;
  stepNumber: number;
  isInvalid: boolean;
}

export function TimerFields({
  row: { id, durationText, timerLabel },
  stepNumber,
  isInvalid,
}: TimerFieldsProps) {
  const setField = (name: 'durationText' | 'timerLabel', value: string) =>
    updateRows((rows) => setTimerFields(rows, id, { [name]: value }), `${name}-${id}`);
  return (
    <>
      <PillInput
        aria-label={`Timer for step ${stepNumber}`}
        aria-invalid={isInvalid}
        icon="timer-outline"
        placeholder="Add a timer"
        className={clsx('w-[8.5rem] sm:w-[9.5rem]', durationText === '' ? 'text-textMuted' : 'text-warning')}
        value={durationText}
        onChange={({ target }) => setField('durationText', target.value)}
      />
      {durationText !== '' && (
        <PillInput
          aria-label={`Timer label for step ${stepNumber}`}
          icon="pricetag-outline"
          placeholder="Timer label"
          className={clsx('w-[8.5rem] sm:w-[10.5rem]', timerLabel === '' && 'text-textMuted')}
          value={timerLabel}
          onChange={({ target }) => setField('timerLabel', target.value)}
        />
      )}
    </>
  );
}
