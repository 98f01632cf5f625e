import { clsx } from 'clsx';
import { type ComponentProps, useEffect, useRef } from 'react';

/** A modal dialog that is open while mounted. A `type="submit"` button inside closes it, as Escape does. */
export function Dialog({ className, children, ...props }: ComponentProps<'dialog'>) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);
  return (
    <dialog
      ref={dialogRef}
      className={clsx(
        'pointer-events-auto max-h-[calc(100dvh-24px)] max-w-[calc(100%-24px)] rounded-3xl backdrop:bg-background/80',
        className,
      )}
      {...props}
    >
      <form method="dialog">{children}</form>
    </dialog>
  );
}
