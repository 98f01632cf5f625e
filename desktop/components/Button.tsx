import { clsx } from 'clsx';
import type { ComponentProps } from 'react';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: 'bg-primary text-text enabled:hover:brightness-110',
  secondary: 'bg-surfaceRaised text-text enabled:hover:bg-border',
  danger: 'bg-danger text-text enabled:hover:brightness-110',
  inverted: 'bg-text text-background enabled:hover:brightness-90',
  plain: 'text-accent enabled:hover:bg-surfaceRaised',
  muted: 'text-textMuted enabled:hover:bg-surfaceRaised enabled:hover:text-text',
};

export interface ButtonProps extends Omit<ComponentProps<'button'>, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows the icon alone, with `label` as its tooltip. */
  isLabelHidden?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLabelHidden = false,
  className,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      aria-label={isLabelHidden ? label : undefined}
      title={isLabelHidden ? label : undefined}
      className={clsx(
        'text-label inline-flex min-h-11 items-center justify-center gap-2 rounded-3xl enabled:active:opacity-70 disabled:opacity-40 motion-safe:transition',
        isLabelHidden ? 'w-11 shrink-0' : 'px-4 py-1',
        VARIANTS[variant],
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} />}
      {!isLabelHidden && label}
    </button>
  );
}
