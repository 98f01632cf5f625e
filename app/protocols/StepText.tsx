import { StyleSheet, Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/Text';
import { preventLineBreaks } from '@/lib/protocol/joinQuantities';
import { mapQuantities } from '@/lib/protocol/mapQuantities';
import { colors, fonts } from '@/lib/theme';

// A nested native Text inherits its size and line height.
const styles = StyleSheet.create({ quantity: { color: colors.accent, fontFamily: fonts.semibold } });

/** A step's text, with each quantity highlighted and kept on one line. */
export function StepText({ text, ...textProps }: TextProps & { text: string }) {
  return (
    <Text {...textProps}>
      {mapQuantities(text, (quantityText, index) => (
        <NativeText key={index} allowFontScaling={false} style={styles.quantity}>
          {preventLineBreaks(quantityText)}
        </NativeText>
      ))}
    </Text>
  );
}
