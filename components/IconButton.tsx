import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  isFilled?: boolean;
}

export function IconButton({ icon, label, isFilled = false, className, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={clsx('items-center justify-center rounded-full', isFilled && 'bg-surfaceRaised', className)}
      {...props}
    >
      <Icon name={icon} color={isFilled ? 'text' : 'textMuted'} />
    </Touchable>
  );
}
