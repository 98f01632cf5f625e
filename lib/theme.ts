/** Colour tokens, read by the Tailwind theme and by props that need a raw value. */
export const colors = {
  background: '#000000',
  surface: '#0F172A',
  surfaceRaised: '#1E293B',
  surfaceSelected: '#0D1B45',
  border: '#22324A',
  tabBar: '#0F1115',
  text: '#FFFFFF',
  textMuted: '#9CA3AF',
  primary: '#1C4AED',
  accent: '#93C5FD',
  focus: '#3B82F6',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#B91C1C',
  dangerText: '#F87171',
  badge: '#DC2626',
  liquid: '#3B96E2',
  sky: '#38BDF8',
  violet: '#A78BFA',
  pink: '#F472B6',
} as const;

export type ColorToken = keyof typeof colors;

export const gradients = {
  result: ['#1C4AED', '#7C3AED'],
  feature: ['#1D6FC4', '#061634'],
  fade: ['#00000000', '#000000E6', '#000000'],
  live: ['#047857', '#022C22'],
  dead: ['#1E3A8A', '#0B1533'],
} as const;

export type GradientToken = keyof typeof gradients;

/** Colours of the strips, chips and progress bars that tell protocols and timers apart. */
export const stripColors = ['warning', 'success', 'violet', 'sky', 'pink'] as const satisfies ColorToken[];

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  title: 'Poppins_600SemiBold',
} as const;

/**
 * Type scale in points. Text follows the system text size up to `maxScale`: body sizes double, and
 * sizes that are already large grow less. Poppins lacks subscripts and µ, so `fonts.title` is for fixed titles only.
 */
export const typography = {
  largeTitle: { font: fonts.title, size: 30, lineHeight: 40, maxScale: 1.25 },
  title: { font: fonts.title, size: 20, lineHeight: 28, maxScale: 1.5 },
  display: { font: fonts.semibold, size: 38, lineHeight: 46, maxScale: 1.25 },
  value: { font: fonts.semibold, size: 24, lineHeight: 30, maxScale: 1.4 },
  headline: { font: fonts.semibold, size: 20, lineHeight: 26, maxScale: 1.6 },
  heading: { font: fonts.semibold, size: 17, lineHeight: 22, maxScale: 1.8 },
  label: { font: fonts.semibold, size: 15, lineHeight: 20, maxScale: 2 },
  body: { font: fonts.regular, size: 15, lineHeight: 21, maxScale: 2 },
  captionStrong: { font: fonts.semibold, size: 13, lineHeight: 18, maxScale: 2 },
  caption: { font: fonts.regular, size: 13, lineHeight: 18, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof typography;
