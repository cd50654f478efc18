import { defineText } from './defineText';

export const useMarketText = defineText('market', {
  ko: {
    title: '시세는 이렇게 계산했어요',
    asOf: '{{month}} 기준 추정',
    range: '예상 범위 {{low}} ~ {{high}}',
    rangeMeaning: '새 거래 10건 중 8건쯤이 이 범위에 들어요. 층과 향, 수리 상태에 따라 달라요.',
    pastError:
      '최근 1년 이 시·군·구의 매매 {{deals}}건을 그 전달의 시세와 비교해 보니, 절반이 {{error}}% 안에 들었어요.',
    unmeasured: '이 시·군·구는 최근 1년 매매가 적어서 시세의 오차를 재지 못했어요.',
    noRecentSales: '최근 1년 동안 이 면적의 매매가 없어서 범위가 넓어요.',
    dealsTitle: '근거가 된 거래',
    dealsHint: '거래가에 그동안의 지역 가격 변동을 반영하고, 이 면적의 보통 층 가격으로 환산했어요.',
    dealsHintByArea: '㎡당 거래가에 그동안의 지역 가격 변동을 반영했어요.',
    otherSize: '다른 면적',
    asDealt: '거래가',
    adjusted: '환산가',
    weight: '반영 비중',
    otherDeals: '그 밖의 거래',
    method:
      '최근 거래일수록 많이, 유난히 높거나 낮은 거래는 적게 반영해요. 해제된 거래와 직거래, 지분 거래는 뺐어요. 감정평가가 아니에요.',
    none: '최근 8년 동안 근거로 삼을 매매가 없어서 시세를 내지 않았어요',
  },
  en: {
    title: 'Behind the market price',
    asOf: 'Estimate as of {{month}}',
    range: 'Likely range {{low}} to {{high}}',
    rangeMeaning: 'About 8 in 10 new sales fall in this range. Floor, aspect and condition decide where.',
    pastError:
      "Of this district's {{deals}} sales in the last year, half were within {{error}}% of the market price of the month before.",
    unmeasured: 'This district had too few sales in the last year to measure the error.',
    noRecentSales: 'This size had no sale in the last year, so the range is wide.',
    dealsTitle: 'The deals it rests on',
    dealsHint:
      'Each is brought forward with local prices since then, and converted to a typical floor of this size.',
    dealsHintByArea: 'Each price per m² is brought forward with local prices since then.',
    otherSize: 'Another size',
    asDealt: 'As dealt',
    adjusted: 'Brought forward',
    weight: 'Weight',
    otherDeals: 'All other deals',
    method:
      'Recent deals count most, and unusually high or low ones less. Cancelled, direct and share deals are left out. This is not an appraisal.',
    none: 'There has been no ordinary sale in eight years, so there is no market price',
  },
});
