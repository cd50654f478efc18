import { defineText } from './defineText';

export const usePropertyText = defineText('property', {
  ko: {
    households: '{{total}}세대',
    built: '{{year}}년 준공',
    floor: '{{floor}}층',
    basement: '지하 {{floor}}층',
    perArea: '{{price}}/㎡',
    noDeals: '실거래 없음',
    recordHigh: '신고가',
    direct: '직거래',
    renewal: '갱신',
    cancelled: '계약 해제',
    share: '지분 거래',
    reportDeal: '{{date}} {{price}} 거래 오류 신고',
  },
  en: {
    households: '{{total}} households',
    built: 'Built {{year}}',
    floor: 'Floor {{floor}}',
    basement: 'Basement {{floor}}',
    perArea: '{{price}}/m²',
    noDeals: 'No deals',
    recordHigh: 'Record high',
    direct: 'Direct deal',
    renewal: 'Renewal',
    cancelled: 'Cancelled',
    share: 'Share sale',
    reportDeal: 'Report an error in the deal of {{date}} at {{price}}',
  },
});
