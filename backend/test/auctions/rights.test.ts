import { describe, expect, test } from 'vitest';
import { entryKindOf } from '../../src/domain/auctions/claims';
import { analyseRights, totalAssumedDeposit } from '../../src/domain/auctions/rights';

const BEFORE = '2024-03-09';
const MORTGAGE_DAY = '2024-03-10';
const AFTER = '2024-03-11';

const BLANK = { holder: null, amount: null, claimedPayment: null, survives: null };
const entry = (item, registeredOn, facts = {}) => ({
  ...BLANK,
  item,
  kind: entryKindOf(item),
  registeredOn,
  receiptNo: null,
  wholeProperty: null,
  ...facts,
});
const tenant = (settledOn, facts = {}) => ({
  ...BLANK,
  amount: 30_000,
  settledOn,
  stampedOn: null,
  ...facts,
});
const mortgage = entry('근저당권', MORTGAGE_DAY, { holder: 'bank', amount: 40_000, receiptNo: 500 });

const analyse = (entries, tenants = [], sale = {}) =>
  analyseRights({
    proceeds: 50_000,
    address: '서울특별시 강남구 대치동 1',
    isHome: true,
    entries,
    tenants,
    ...sale,
  });
const outcome = ({ extinguished, risk, reason, assumedDeposit }) => [
  extinguished,
  risk,
  reason,
  assumedDeposit,
];

describe('a registry entry beside a mortgage', () => {
  const deposit = { amount: 20_000 };
  test.each([
    ['저당권', AFTER, {}, [true, 'low', 'moneyClaim', 0]],
    ['담보가등기', BEFORE, {}, [true, 'low', 'baseline', 0]],
    ['담보가등기', AFTER, {}, [true, 'low', 'moneyClaim', 0]],
    ['압류', BEFORE, {}, [true, 'low', 'baseline', 0]],
    ['가압류', BEFORE, {}, [true, 'low', 'baseline', 0]],
    ['임의경매개시결정', AFTER, {}, [true, 'low', 'moneyClaim', 0]],
    ['지상권', BEFORE, {}, [false, 'high', 'beforeBaseline', 0]],
    ['지상권', AFTER, {}, [true, 'low', 'afterBaseline', 0]],
    ['지역권', BEFORE, {}, [false, 'high', 'beforeBaseline', 0]],
    ['지역권', AFTER, {}, [true, 'low', 'afterBaseline', 0]],
    ['주택임차권', BEFORE, deposit, [false, 'high', 'beforeBaseline', 20_000]],
    ['주택임차권', AFTER, deposit, [true, 'low', 'afterBaseline', 0]],
    ['전세권', BEFORE, deposit, [false, 'high', 'beforeBaseline', 20_000]],
    ['전세권', BEFORE, {}, [false, 'high', 'beforeBaseline', null]],
    ['전세권', BEFORE, { ...deposit, claimedPayment: true }, [true, 'low', 'claimedPayment', 0]],
    ['전세권', BEFORE, { claimedPayment: true, wholeProperty: true }, [true, 'low', 'baseline', 0]],
    ['전세권', AFTER, deposit, [true, 'low', 'afterBaseline', 0]],
    ['처분금지가처분', BEFORE, {}, [false, 'high', 'threatensTitle', 0]],
    ['처분금지가처분', AFTER, {}, [true, 'low', 'afterBaseline', 0]],
    ['건물철거 가처분', AFTER, {}, [false, 'high', 'survivesAnyOrder', 0]],
    ['소유권이전청구권가등기', BEFORE, {}, [false, 'high', 'threatensTitle', 0]],
    ['소유권이전청구권가등기', AFTER, {}, [true, 'low', 'afterBaseline', 0]],
    ['유치권', null, { amount: 9_000 }, [false, 'high', 'survivesAnyOrder', 0]],
    ['법정지상권', AFTER, {}, [false, 'high', 'survivesAnyOrder', 0]],
    ['지상권', MORTGAGE_DAY, { receiptNo: 499 }, [false, 'high', 'beforeBaseline', 0]],
    ['지상권', MORTGAGE_DAY, { receiptNo: 501 }, [true, 'low', 'afterBaseline', 0]],
    ['지상권', MORTGAGE_DAY, {}, [false, 'med', 'orderUnknown', 0]],
    ['지상권', null, {}, [false, 'med', 'orderUnknown', 0]],
    ['환매특약', AFTER, {}, [false, 'med', 'notJudged', 0]],
    ['1번근저당권설정등기말소', BEFORE, {}, [false, 'med', 'notJudged', 0]],
    ['지상권', AFTER, { survives: true }, [false, 'high', 'survivesByStatement', 0]],
    ['전세권', BEFORE, { ...deposit, survives: false }, [true, 'low', 'endsByStatement', 0]],
  ])('%s of %s with %o', (item, date, facts, expected) => {
    for (const entries of [
      [mortgage, entry(item, date, facts)],
      [entry(item, date, facts), mortgage],
    ])
      expect(outcome(analyse(entries).find(({ holder }) => holder !== 'bank'))).toEqual(expected);
  });

  test('a jeonse right that is the baseline ends what follows it', () => {
    const jeonse = (wholeProperty) => entry('전세권', '2020-01-01', { claimedPayment: true, wholeProperty });
    const between = entry('가처분', '2021-01-01');
    expect(analyse([jeonse(true), between, mortgage])[1].reason).toBe('afterBaseline');
    expect(analyse([jeonse(false), between, mortgage])[1].reason).toBe('threatensTitle');
  });

  test('nothing is called safe when there is no baseline', () => {
    const reasons = analyse([entry('지상권', AFTER)], [tenant(AFTER)]).map(({ reason }) => reason);
    expect(reasons).toEqual(['orderUnknown', 'orderUnknown']);
  });
});

describe('a tenant beside a mortgage of 40,000, in a sale for 50,000', () => {
  const claimed = { claimedPayment: true };
  const ofTenant = (rights) => rights.find(({ kind }) => kind === 'tenant');

  test.each([
    ['moved in on the day of the mortgage', tenant(MORTGAGE_DAY), [true, 'low', 'juniorTenant', 0]],
    ['moved in the day after', tenant(AFTER), [true, 'low', 'juniorTenant', 0]],
    ['moved in the day before', tenant(BEFORE), [false, 'high', 'seniorTenantNoClaim', 30_000]],
    [
      'has an early stamp but moved in late',
      tenant(AFTER, { ...claimed, stampedOn: BEFORE }),
      [true, 'low', 'juniorTenant', 0],
    ],
    [
      'is first in the payment order',
      tenant(BEFORE, { ...claimed, stampedOn: BEFORE }),
      [true, 'med', 'seniorTenantRepaid', 0],
    ],
    [
      'has a stamp but made no claim',
      tenant(BEFORE, { stampedOn: BEFORE }),
      [false, 'high', 'seniorTenantNoClaim', 30_000],
    ],
    [
      'is owed more than the sale brings',
      tenant(BEFORE, { ...claimed, stampedOn: BEFORE, amount: 58_000 }),
      [false, 'high', 'seniorTenantShort', 8_000],
    ],
    [
      'got the stamp after the mortgage',
      tenant(BEFORE, { ...claimed, stampedOn: AFTER }),
      [false, 'high', 'seniorTenantShort', 20_000],
    ],
    ['has no stamp', tenant(BEFORE, claimed), [false, 'high', 'seniorTenantShort', 30_000]],
    [
      'has no stamp and a small deposit',
      tenant(BEFORE, { ...claimed, amount: 5_000 }),
      [true, 'med', 'seniorTenantRepaid', 0],
    ],
    [
      'has an unknown deposit',
      tenant(BEFORE, { amount: null }),
      [false, 'high', 'seniorTenantNoClaim', null],
    ],
    ['moved in on an unknown day', tenant(null), [false, 'med', 'orderUnknown', 30_000]],
    [
      'survives by the sale statement',
      tenant(AFTER, { survives: true }),
      [false, 'high', 'survivesByStatement', 30_000],
    ],
  ])('who %s', (_, occupant, expected) => {
    expect(outcome(ofTenant(analyse([mortgage], [occupant])))).toEqual(expected);
  });

  test.each([
    ['서울특별시 노원구 상계동 1', 16_500, 11_000],
    ['서울특별시 노원구 상계동 1', 16_501, 16_501],
    ['경기도 성남시 분당구 정자동 1', 14_500, 9_700],
    ['부산광역시 해운대구 우동 1', 8_500, 5_700],
    ['부산광역시 기장군 기장읍 1', 8_500, 8_500],
    ['충청북도 충주시 연수동 1', 7_500, 5_000],
  ])('at %s, an unstamped deposit of %i leaves %i', (address, amount, left) => {
    const rights = analyse([mortgage], [tenant(BEFORE, { ...claimed, amount })], { address });
    expect(totalAssumedDeposit(rights)).toBe(left);
  });

  test("today's small-deposit limits help neither under an older mortgage nor in a shop", () => {
    const small = tenant('2019-01-01', { ...claimed, amount: 5_000 });
    expect(totalAssumedDeposit(analyse([entry('근저당권', '2020-01-01')], [small]))).toBe(5_000);
    expect(totalAssumedDeposit(analyse([mortgage], [small], { isHome: false }))).toBe(5_000);
  });

  test('a later small deposit is paid ahead of a senior tenant, from half the proceeds at most', () => {
    const senior = tenant(BEFORE, { ...claimed, stampedOn: BEFORE, amount: 48_000 });
    const tenants = [senior, tenant(AFTER, { ...claimed, amount: 5_000 })];
    expect(totalAssumedDeposit(analyse([mortgage], tenants))).toBe(3_000);
    expect(totalAssumedDeposit(analyse([mortgage], tenants, { proceeds: 8_000 }))).toBe(44_000);
  });

  test('a deposit that is also in the registry is counted once', () => {
    const lease = { holder: '김○○', amount: 30_000 };
    const rights = analyse([entry('전세권', BEFORE, lease), mortgage], [tenant(BEFORE, lease)]);
    expect(totalAssumedDeposit(rights)).toBe(30_000);
  });
});
