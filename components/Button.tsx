import { clsx } from 'clsx';

import type { ColorToken, TextVariant } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'text' },
  secondary: { className: 'bg-surfaceRaised', color: 'text' },
  destructive: { className: 'bg-surfaceRaised', color: 'dangerText' },
  danger: { className: 'bg-danger', color: 'text' },
  inverted: { className: 'bg-text', color: 'background' },
  plain: { className: '', color: 'accent' },
  disabled: { className: 'bg-surface', color: 'textMuted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const SIZES = {
  small: { className: 'rounded-full px-4 py-1', textVariant: 'label', iconSize: 18 },
  medium: { className: 'min-h-[52px] rounded-2xl px-3 py-2', textVariant: 'heading', iconSize: 20 },
  large: { className: 'min-h-16 rounded-[20px] px-3 py-2', textVariant: 'heading', iconSize: 22 },
  huge: { className: 'min-h-[84px] rounded-3xl px-3 py-2', textVariant: 'headline', iconSize: 22 },
} satisfies Record<string, { className: string; textVariant: TextVariant; iconSize: number }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Limits the system text size, for buttons that must share one row. */
  maxScale?: number;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  maxScale,
  className,
  ...props
}: ButtonProps) {
  const { className: variantClassName, color } = VARIANTS[props.disabled ? 'disabled' : variant];
  const { className: sizeClassName, textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'flex-row items-center justify-center gap-2',
        variantClassName,
        sizeClassName,
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} color={color} maxScale={maxScale} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}
