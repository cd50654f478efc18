import { defineText } from './defineText';

export const useSortText = defineText('sorts', {
  ko: {
    sort: '정렬',
    relevance: '기본순',
    recentDeal: '최근 거래순',
    lowPrice: '낮은 가격순',
    highPrice: '높은 가격순',
    lowPricePerArea: '㎡당 낮은 가격순',
    yearRise: '1년 상승률순',
    peakFall: '최고가 대비 하락순',
    leaseRatio: '전세가율순',
    households: '세대수순',
    newest: '신축순',
  },
  en: {
    sort: 'Sort',
    relevance: 'Best match',
    recentDeal: 'Latest deal',
    lowPrice: 'Lowest price',
    highPrice: 'Highest price',
    lowPricePerArea: 'Lowest per m²',
    yearRise: 'One-year rise',
    peakFall: 'Fall from peak',
    leaseRatio: 'Lease ratio',
    households: 'Most households',
    newest: 'Newest',
  },
});
