import type { Config } from 'tailwindcss';

import { colors, fonts, gradients, typography } from '../lib/theme';
import phoneConfig from '../tailwind.config';

const fontSize = Object.fromEntries(
  Object.entries(typography).map(([variant, { font, size, lineHeight }]) => [
    variant,
    [
      `${size / 16}rem`,
      { lineHeight: `${lineHeight / 16}rem`, fontWeight: font === fonts.regular ? 400 : 600 },
    ] as [string, object],
  ]),
);

export default {
  content: { relative: true, files: ['./**/*.tsx'] },
  theme: {
    ...phoneConfig.theme,
    // The code and the printed entry are dark on white.
    colors: { ...phoneConfig.theme.colors, paper: colors.text, ink: colors.background },
    fontFamily: {
      sans: ['Inter', 'system-ui', 'sans-serif'],
      title: ['Poppins', 'Inter'],
      icon: ['Ionicons'],
    },
    fontSize,
    backgroundImage: {
      none: 'none',
      fade: `linear-gradient(${gradients.fade.join(', ')})`,
      feature: `linear-gradient(110deg, ${gradients.feature.join(', ')})`,
    },
  },
} satisfies Config;
