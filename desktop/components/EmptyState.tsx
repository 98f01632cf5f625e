import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  className?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, className, children }: EmptyStateProps) {
  return (
    <div
      className={clsx('flex flex-col items-center justify-center gap-2 px-6 py-10 text-center', className)}
    >
      <Icon
        name={icon}
        size={34}
        className="grid size-[68px] place-items-center rounded-full bg-accent/15 text-accent"
      />
      <p className="text-headline mt-2">{title}</p>
      <p className="max-w-sm text-balance text-textMuted">{message}</p>
      {children && <div className="mt-3">{children}</div>}
    </div>
  );
}
