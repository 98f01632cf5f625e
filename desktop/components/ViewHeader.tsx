import type { ReactNode } from 'react';

interface ViewHeaderProps {
  /** The small line above the title. */
  overline: string;
  title: string;
  /** The view's buttons. */
  children?: ReactNode;
}

export function ViewHeader({ overline, title, children }: ViewHeaderProps) {
  return (
    <div className="flex flex-wrap items-end justify-between gap-x-6 gap-y-3 pb-4 pt-7 print:hidden">
      <div>
        <p className="text-caption">{overline}</p>
        <h1 className="font-title text-largeTitle">{title}</h1>
      </div>
      <div className="flex flex-wrap gap-2 *:grow max-sm:w-full">{children}</div>
    </div>
  );
}
