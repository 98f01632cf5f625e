import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { colors, type ColorToken } from '@/lib/theme';

import { Touchable, type TouchableProps } from './Touchable';

const CARD_CLASS_NAME = 'overflow-hidden rounded-2xl border border-border bg-surface';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx(CARD_CLASS_NAME, className)} {...props} />;
}

export function TouchableCard({ className, ...props }: TouchableProps) {
  return <Touchable className={clsx(CARD_CLASS_NAME, className)} {...props} />;
}

/** The coloured strip along the top of a card. */
export function CardStrip({ color }: { color: ColorToken }) {
  return <View className="h-[5px]" style={{ backgroundColor: colors[color] }} />;
}
