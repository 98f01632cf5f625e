import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTextScale } from '@/hooks/useViewport';
import { colors, type ColorToken, type TextVariant, typography } from '@/lib/theme';

interface TextStyleOptions {
  variant?: TextVariant;
  color?: ColorToken;
  /** Uses tabular figures. Inter then also widens hyphens, so this is for numbers only. */
  isNumeric?: boolean;
  /** An exact size in points that ignores the system text size, for text that is fitted to its container. */
  fontSize?: number;
  /** Replaces the variant's limit on the system text size. */
  maxScale?: number;
}

export type TextProps = NativeTextProps & TextStyleOptions;

const styleCache = new Map<string, TextStyle>();

/** Returns the style of a type variant at the system text size. Its element needs `allowFontScaling={false}`. */
export function useTextStyle({
  variant = 'body',
  color = 'text',
  isNumeric = false,
  fontSize,
  maxScale,
}: TextStyleOptions): TextStyle {
  const textScale = useTextScale();
  const token = typography[variant];
  return getTextStyle(
    variant,
    color,
    isNumeric,
    Math.round(fontSize ?? token.size * Math.min(textScale, maxScale ?? token.maxScale)),
  );
}

function getTextStyle(
  variant: TextVariant,
  color: ColorToken,
  isNumeric: boolean,
  fontSize: number,
): TextStyle {
  const cacheKey = `${variant} ${color} ${isNumeric} ${fontSize}`;
  const { font, size, lineHeight } = typography[variant];
  const style =
    styleCache.get(cacheKey) ??
    StyleSheet.create({
      text: {
        color: colors[color],
        fontFamily: font,
        fontSize,
        fontVariant: isNumeric ? ['tabular-nums'] : undefined,
        includeFontPadding: false,
        lineHeight: Math.round((fontSize * lineHeight) / size),
      },
    }).text;
  styleCache.set(cacheKey, style);
  return style;
}

/** All text in the app. It applies the system text size itself, so that layout code and the browser see the same sizes. */
export function Text({ variant, color, isNumeric, fontSize, maxScale, style, ...props }: TextProps) {
  const textStyle = useTextStyle({ variant, color, isNumeric, fontSize, maxScale });
  return <NativeText allowFontScaling={false} style={style ? [textStyle, style] : textStyle} {...props} />;
}
