import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

interface InstructionPartProps {
  prefix?: string;
  suffix?: string;
  children: ReactNode;
}

function InstructionWords({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted" maxScale={1.6}>
      {text}
    </Text>
  );
}

/** A value with the words around it, such as "+", 900 µL, "diluent". It wraps as a unit. */
export function InstructionPart({ prefix, suffix, children }: InstructionPartProps) {
  return (
    <View className="min-h-11 max-w-full flex-row flex-wrap content-center items-center gap-x-1">
      {prefix && <InstructionWords text={prefix} />}
      {children}
      {suffix && <InstructionWords text={suffix} />}
    </View>
  );
}
