import { clsx } from 'clsx';
import type { ComponentProps } from 'react';

const BOX_CLASS_NAME = 'whitespace-pre-wrap rounded-xl border border-transparent px-2.5 py-[9px]';

/** A textarea as tall as its text. `children` is the styled value, which shows through the transparent input. */
export function GrowingTextarea({ className, children, ...props }: ComponentProps<'textarea'>) {
  return (
    <div className={clsx('relative', className)}>
      <div aria-hidden className={clsx(BOX_CLASS_NAME, 'min-h-11', props.value === '' && 'invisible')}>
        {props.value === '' ? props.placeholder : children}
        {'\n'}
      </div>
      <textarea
        spellCheck={false}
        className={clsx(
          BOX_CLASS_NAME,
          'absolute inset-0 size-full resize-none overflow-hidden bg-transparent text-transparent caret-text outline-none selection:bg-focus/40 hover:border-text/20 focus:border-accent',
        )}
        {...props}
      />
    </div>
  );
}
