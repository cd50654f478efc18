export { fontFamilies } from './fonts';

export type FontWeight = 'regular' | 'strong' | 'heavy';

/** Layouts are made for text of up to twice its size. */
export const MAX_FONT_SCALE = 2;

/** The largest styles grow less, as a phone's own do. */
export const SCALE_LIMITS: Partial<Record<TextVariant, number>> = { title: 1.6, action: 1.7 };

export const typeScale = {
  title: { fontSize: 28, lineHeight: 36, weight: 'heavy' },
  price: { fontSize: 22, lineHeight: 29, weight: 'heavy' },
  /** Large text by WCAG's measure, so it may stand in white on the bright accent. */
  action: { fontSize: 19, lineHeight: 24, weight: 'heavy' },
  section: { fontSize: 18, lineHeight: 25, weight: 'heavy' },
  body: { fontSize: 16, lineHeight: 23, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} as const;
export type TextVariant = keyof typeof typeScale;
