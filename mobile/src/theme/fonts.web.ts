import { FontDisplay } from 'expo-font';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import regularArea from 'pretendard/dist/web/static/woff2-dynamic-subset/Pretendard-Regular.subset.78.woff2';
import regularFall from 'pretendard/dist/web/static/woff2-dynamic-subset/Pretendard-Regular.subset.82.woff2';
import regularRise from 'pretendard/dist/web/static/woff2-dynamic-subset/Pretendard-Regular.subset.85.woff2';
import strong from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';
import strongArea from 'pretendard/dist/web/static/woff2-dynamic-subset/Pretendard-SemiBold.subset.78.woff2';
import strongFall from 'pretendard/dist/web/static/woff2-dynamic-subset/Pretendard-SemiBold.subset.82.woff2';
import strongRise from 'pretendard/dist/web/static/woff2-dynamic-subset/Pretendard-SemiBold.subset.85.woff2';
import heavy from 'pretendard/dist/web/static/woff2-subset/Pretendard-ExtraBold.subset.woff2';
import heavyArea from 'pretendard/dist/web/static/woff2-dynamic-subset/Pretendard-ExtraBold.subset.78.woff2';
import heavyFall from 'pretendard/dist/web/static/woff2-dynamic-subset/Pretendard-ExtraBold.subset.82.woff2';
import heavyRise from 'pretendard/dist/web/static/woff2-dynamic-subset/Pretendard-ExtraBold.subset.85.woff2';

/** The everyday syllables are a third of the font. Three small slices add ㎡, ▼ and ▲, which that subset lacks. */
const FILES = {
  regular: [regular, regularArea, regularFall, regularRise],
  strong: [strong, strongArea, strongFall, strongRise],
  heavy: [heavy, heavyArea, heavyFall, heavyRise],
};

const facesOf = (weight: keyof typeof FILES) =>
  Object.fromEntries(
    FILES[weight].map((uri, part) => [`Pretendard-${weight}-${part}`, { uri, display: FontDisplay.SWAP }]),
  );

const stackOf = (weight: keyof typeof FILES) => [...Object.keys(facesOf(weight)), 'sans-serif'].join();

export const fontFamilies = {
  regular: stackOf('regular'),
  strong: stackOf('strong'),
  heavy: stackOf('heavy'),
};

export const fontFiles = { ...facesOf('regular'), ...facesOf('strong'), ...facesOf('heavy') };
