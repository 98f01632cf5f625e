import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

interface InstructionPartProps {
  prefix?: string;
  suffix?: string;
  children: ReactNode;
}

/** Spaced by padding, because with a gap Yoga can wrap a content-sized row on a rounding error. */
function InstructionWords({ text, className }: { text: string; className: string }) {
  return (
    <Text variant="caption" color="textMuted" maxScale={1.6} className={className}>
      {text}
    </Text>
  );
}

/** A value with the words around it, such as "+", 900 µL, "diluent". It wraps as a unit. */
export function InstructionPart({ prefix, suffix, children }: InstructionPartProps) {
  return (
    <View className="min-h-11 max-w-full flex-row flex-wrap content-center items-center">
      {prefix && <InstructionWords text={prefix} className="pr-1" />}
      {children}
      {suffix && <InstructionWords text={suffix} className="px-1" />}
    </View>
  );
}
