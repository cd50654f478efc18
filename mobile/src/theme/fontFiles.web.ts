import heavy from 'pretendard/dist/web/static/woff2/Pretendard-ExtraBold.woff2';
import regular from 'pretendard/dist/web/static/woff2/Pretendard-Regular.woff2';
import strong from 'pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2';
import { fontFamilies } from './typography';

export const fontFiles = {
  [fontFamilies.regular]: regular,
  [fontFamilies.strong]: strong,
  [fontFamilies.heavy]: heavy,
};
