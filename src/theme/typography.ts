import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'NotoSans_400Regular',
  semibold: 'NotoSans_600SemiBold',
  bold: 'NotoSans_700Bold',
  /** Only for posters, reels and film title cards. */
  serif: 'NotoSerif_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 34 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Upper bound of the system text scale. */
export const MAX_FONT_SCALE = 2;

/** Headings start large, so they scale less than body text and still stay larger than it. */
export const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = { heading: 1.65, title: 1.4 };

/** Upper bound of the system text scale where the width is fixed: bars, week strips and date columns. */
export const COMPACT_FONT_SCALE = 1.3;
