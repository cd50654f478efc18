import heavy from 'pretendard/dist/public/static/Pretendard-ExtraBold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import strong from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

/** A family for each weight: given a `fontWeight`, Android drops a loaded font for its own. */
export const fontFamilies = {
  regular: 'Pretendard-Regular',
  strong: 'Pretendard-SemiBold',
  heavy: 'Pretendard-ExtraBold',
};

export const fontFiles = {
  [fontFamilies.regular]: regular,
  [fontFamilies.strong]: strong,
  [fontFamilies.heavy]: heavy,
};
