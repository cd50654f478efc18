export const fontFamilies = {
  regular: 'Pretendard-Regular',
  strong: 'Pretendard-SemiBold',
  heavy: 'Pretendard-ExtraBold',
};
export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  title: { fontSize: 28, lineHeight: 36, weight: 'heavy' },
  price: { fontSize: 22, lineHeight: 29, weight: 'heavy' },
  section: { fontSize: 18, lineHeight: 25, weight: 'heavy' },
  body: { fontSize: 16, lineHeight: 23, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} as const;
export type TextVariant = keyof typeof typeScale;
