export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { chip: 8, field: 14, card: 18, sheet: 22, pill: 999 };
export const MIN_TOUCH_SIZE = 48;
export const ANIMATION_DURATION_MS = 200;

/** The font-scale limit of text in a fixed-size control, such as a tab or a badge. */
export const COMPACT_FONT_SCALE_LIMIT = 1.2;

/** Tamagui reads a numeric `lineHeight` as a multiple of `fontSize`. */
export const TEXT_STYLES = {
  micro: { fontSize: 12, lineHeight: 1.25 },
  caption: { fontSize: 13, lineHeight: 1.4 },
  body: { fontSize: 15, lineHeight: 1.47 },
  section: { fontSize: 17, lineHeight: 1.4 },
  title: { fontSize: 20, lineHeight: 1.35 },
  heading: { fontSize: 26, lineHeight: 1.3 },
  hero: { fontSize: 34, lineHeight: 1.2 },
};
export type TextVariant = keyof typeof TEXT_STYLES;

export const FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;
export type FontWeight = keyof typeof FONT_WEIGHTS;
