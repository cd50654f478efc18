import { defineText } from './defineText';

export const useRegionText = defineText('regions', {
  ko: {
    choose: '지역 선택',
    search: '시·군·구, 동 이름으로 찾기',
    country: '전국',
    whole: '{{name}} 전체',
    noData: '거래 자료 없음',
    noMatch: '그런 이름의 지역이 없어요',
  },
  en: {
    choose: 'Choose a region',
    search: 'Find a district or dong',
    country: 'All regions',
    whole: 'All of {{name}}',
    noData: 'No deal data',
    noMatch: 'No region has that name',
  },
});
