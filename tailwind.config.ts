import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { colors } from './lib/theme';

/** A phone's text size does not scale its layout, so a browser's root font size must not either. */
function convertRemToPixels(scale: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(scale).map(([name, size]: [string, string]) => [
      name,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
  );
}

export default {
  content: { relative: true, files: ['./{app,components}/**/*.tsx', './dev/{panel,services}/**/*.tsx'] },
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: convertRemToPixels(defaultTheme.spacing),
    borderRadius: convertRemToPixels(defaultTheme.borderRadius),
    maxWidth: { full: '100%', sm: '384px', lg: '512px', xl: '576px', '3xl': '768px' },
  },
} satisfies Config;
