import { defineText } from './defineText';

export const useSearchText = defineText('search', {
  ko: {
    query: '단지, 동, 도로명 검색',
    pickFor: '비교할 {{slot}} 단지를 골라 주세요',
    tooShort: '두 글자 이상 입력해 주세요',
    offline: '오프라인이라 검색할 수 없어요',
    empty: '조건에 맞는 곳이 없어요. 필터를 넓혀 보세요',
    clearFilters: '필터 지우기',
    results: '{{total}}곳',
    recent: '최근 검색',
    forget: '기록 지우기',
  },
  en: {
    query: 'Name, dong or road',
    pickFor: 'Choose property {{slot}} to compare',
    tooShort: 'Type at least 2 characters',
    offline: 'Search is offline',
    empty: 'No properties match; widen filters',
    clearFilters: 'Clear filters',
    results: '{{total}} properties',
    results_one: '1 property',
    recent: 'Recent',
    forget: 'Clear history',
  },
});
