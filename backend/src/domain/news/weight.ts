import { anyOf } from './anyOf';

/** How much a headline matters before other outlets are counted, each of which adds one. */
export const WEIGHT = { aside: 0, report: 1, decision: 2, landmark: 4 };

const ASIDE = anyOf(
  '\\[(설명|해명|반박|칼럼|사설|기고|기자수첩|포토|인사|부고|광고|AD)\\]',
  '사실이_아[니닙닌] 사실과_다[르릅른] 바_없',
);
const UNDECIDED = anyOf(
  '검토 전망 예상 가능성 기대 앞두 임박 추진 논의 촉구 요구 후속 관련 까(?![가-힣]) \\?',
);
const LANDMARK = anyOf(
  '(부동산|주택_시장|주택_공급|가계_부채).{0,8}(대책|방안).{0,3}발표 기준금리.{0,20}(인[상하]|[내올]렸)',
  '(규제지역|투기과열지구|조정대상지역|토지거래허가구역).{0,8}(지정|해제)',
);
const DECISION = anyOf('발표 시행(?![령사]) 인[상하] 완화 폐지 축소 연장 도입 [상하]향 (국회|본회의)_통과');

export function weightOf(title: string): number {
  if (ASIDE.test(title)) return WEIGHT.aside;
  if (UNDECIDED.test(title)) return WEIGHT.report;
  if (LANDMARK.test(title)) return WEIGHT.landmark;
  return DECISION.test(title) ? WEIGHT.decision : WEIGHT.report;
}
