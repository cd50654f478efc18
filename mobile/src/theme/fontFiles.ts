import heavy from 'pretendard/dist/public/static/Pretendard-ExtraBold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import strong from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { fontFamilies } from './typography';

export const fontFiles = {
  [fontFamilies.regular]: regular,
  [fontFamilies.strong]: strong,
  [fontFamilies.heavy]: heavy,
};
