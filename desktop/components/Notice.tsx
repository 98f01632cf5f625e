import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';

export const TONES = {
  success: { icon: 'checkmark-circle', className: 'text-success' },
  info: { icon: 'information-circle-outline', className: 'text-textMuted' },
  warning: { icon: 'warning-outline', className: 'text-warning' },
  error: { icon: 'alert-circle-outline', className: 'text-dangerText' },
} satisfies Record<string, { icon: IconName; className: string }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  className?: string;
  /** Buttons that resolve it. */
  children?: ReactNode;
}

export function Notice({ tone, message, className, children }: NoticeProps) {
  return (
    <div className={clsx('flex flex-wrap items-center gap-x-2', className)}>
      <p
        role={tone === 'error' ? 'alert' : undefined}
        className={clsx('text-caption flex grow basis-56 items-center gap-2 py-1.5', TONES[tone].className)}
      >
        <Icon name={TONES[tone].icon} size={17} />
        {message}
      </p>
      {children}
    </div>
  );
}
