import { StyleSheet, Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/Text';
import { findQuantities } from '@/lib/protocol/findQuantities';
import { joinQuantities } from '@/lib/protocol/joinQuantities';
import { colors, fonts } from '@/lib/theme';

// A nested native Text inherits its size and line height.
const styles = StyleSheet.create({ quantity: { color: colors.accent, fontFamily: fonts.semibold } });

/** A step's text, with each quantity highlighted and kept on one line. */
export function StepText({ text, ...textProps }: TextProps & { text: string }) {
  const quantities = findQuantities(text);
  const joinedText = joinQuantities(text);
  return (
    <Text {...textProps}>
      {quantities.flatMap(({ start, end }, index) => [
        text.slice(quantities[index - 1]?.end ?? 0, start),
        <NativeText key={index} allowFontScaling={false} style={styles.quantity}>
          {joinedText.slice(start, end)}
        </NativeText>,
      ])}
      {text.slice(quantities.at(-1)?.end ?? 0)}
    </Text>
  );
}
