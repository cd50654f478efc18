import { NEWS_TOPICS, type NewsTopic } from '@apt/contract/api/news';
import { anyOf } from './anyOf';

/** Words that only look like ours: 전세버스 is a chartered bus, and shares are subscribed to as flats are. */
const LOOK_ALIKES = new RegExp(
  anyOf(
    '전세_(버스|계(?!약)|역전) 전세기(?![간금한]) (?<=[운발안가])전세 전세대(?!출)',
    '(공모주|회사채|유상증자|IPO).{0,20}청약 (유기견|반려[견묘]|반려동물|강아지|고양이|텃밭).{0,10}분양',
    '(미술품?|주파수|작품|옥션|소더비|크리스티|한우|중고차).{0,15}경매',
    '(농기계|장비|차량|선박|선수)_임대료? 임대_(이적|영입)',
  ),
  'g',
);

const TOPIC_TERMS: Record<NewsTopic, RegExp> = {
  prices: anyOf(
    '집값 아파트_값 땅값 전셋값 매매가 매맷값 실거래가 시세 호가(?!구) 신고가 최고가 급매 공시_(가|지가) 가격_공시',
    '(아파트|주택|부동산|매매|전세|오피스텔|빌라)_가격 가격_띄우기 거래량 거래_(절벽|급[증감]) 매수_(세|심리)',
    '(주택|보유)_통계 입주_(예정)?_물량 시장_동향 평당 \\d억_원?에_(팔|거래|매각)',
  ),
  rent: anyOf('전세 전셋 월세 임대(?!인_정보) 임차 세입자 보증금 행복주택 갱신_(청구|요구)권'),
  policy: anyOf(
    '(?<!교통|이주)대책 정책 방안 규제 제도 개혁 개정안 제정안 법안 입법 시행령 특별법 특례 국무회의 본회의 국토위',
    '세제 세금 과세 중과 세부담 (양도|양도소득|취득|재산|보유|종부|종합부동산|증여|상속)세 공시_(가|지가) 소득공제',
    '토지거래_허가 토허[제구] 투기 조정대상 상한제 분상제 재초환 초과이익 용적률 그린벨트 택지 3기_신도시',
    '주택_공급 공급_(확대|계획) \\d만_(호|가구).{0,6}(공급|착공) 시장_안정 단속 기획_조사 실태_점검 부정_청약 교란 [불위]법_행위 (이상|의심)_거래',
  ),
  loans: anyOf(
    '대출 금리 주담대 융자 가계_(부채|빚) 디딤돌 버팀목 보금자리론 코픽스 모기지 금통위 금융_지원 주택연금',
    '(?<![A-Z])(DSR|LTV|DTI|PF)(?![A-Z])',
  ),
  lottery: anyOf(
    '청약 분양(?!_전환) 무순위 줍줍 특별_공급 특공(?!대) 견본주택 모델하우스 [12]순위 당첨_가점',
  ),
  redevelopment: anyOf(
    '재건축 재개발 재정비 도시재생 리모델링 정비_(사업|구역|계획|업계) 도시정비 노후계획도시 1기_신도시 선도지구 뉴타운',
    '모아(타운|주택) 가로주택 신통기획 신속통합 관리처분 사업시행_(계획)?_인가 조합_설립 안전진단 복합(지구|사업)',
    '\\d구역 입주권 분담금 시공사_선정',
  ),
  auctions: anyOf('경매 공매(?!도) 낙찰 응찰'),
  transport: anyOf(
    'GTX 교통(?!부|위|사고) 철도 지하철 전철 트램 BRT 노선 개통 환승 고속도로 지하화 출퇴근',
    '\\d호선 (신안산|신분당|위례신사|서부|월판|동북)선',
  ),
};

const PROPERTY_TERMS = anyOf(
  '부동산 주택 아파트 오피스텔 빌라 다가구 다세대 빌딩 오피스 상가 지식산업센터 토지 택지 주거 신도시 역세권 대단지',
  '집값 땅값 내_집 집주인 빈집 세컨드_?홈 입주[민자물권] 매물 국평 국민평형 전용_\\d \\d㎡ 공인중개 실거래 공시_(가|지가)',
  '전세 전셋 월세 임대 임차 세입자 청약 분양 줍줍 재건축 재개발 정비_(사업|구역|계획) 도시정비 노후계획도시 \\d구역',
  '뉴타운 모아타운 용적률 그린벨트 토허[제구] 투기과열 조정대상 규제지역 갭_투자 영끌 낙찰가율 (법원|임의|강제)_경매',
  '주담대 기준금리 코픽스 디딤돌 버팀목 보금자리론 가계_(대출|부채) (종부|보유|취득|재산|양도)세 \\d[만천]_?호 가구.{0,8}(공급|입주|착공)',
  '(?<![A-Z])(LH|HUG|DSR|LTV|PF|GTX)(?![A-Z]) 광역_(교통|철도) (선|철도|전철|트램).{0,12}(개통|착공|예타|예비타당성)',
  '[Hh]ousing [Aa]partment [Jj]eonse [Mm]ortgage [Rr]eal_estate [Hh]ome_price',
);

/** Homes are often only the scene of other news. */
const OTHER_NEWS = anyOf(
  '화재(?!_안전) 폭발(?!적) 숨[져진] 사망 부상(?=$|[^하한했]) 흉기 살[인해] 대피 절도 음주 뮤직비디오 빌보드 드라마 박스오피스',
  '리콜 시정조치 항공권 할증료 승차권 수출 국제_협력 배송 채용',
);

const withoutLookAlikes = (text: string): string => text.replace(LOOK_ALIKES, ' ');

export function topicsOf(text: string): NewsTopic[] {
  const words = withoutLookAlikes(text);
  return NEWS_TOPICS.filter((topic) => TOPIC_TERMS[topic].test(words));
}

export const speaksOfProperty = (text: string): boolean => PROPERTY_TERMS.test(withoutLookAlikes(text));

export const isOtherNews = (title: string): boolean =>
  OTHER_NEWS.test(title) && topicsOf(title).every((topic) => topic === 'transport');
