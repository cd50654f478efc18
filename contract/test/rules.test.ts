import { describe, expect, it } from 'vitest';
import { addMonths, koreanDate, lastDayOf, monthsBetween } from '../src/dates';
import { formatMoney, formatRent } from '../src/money';
import { changePct, leaseRatio } from '../src/ratios';
import { approximateSupplyPyeong, sizeOf } from '../src/sizes';

describe('money', () => {
  it.each([
    [387_500, 'ko', 'exact', '38억 7,500'],
    [120_000, 'ko', 'exact', '12억'],
    [9_500, 'ko', 'exact', '9,500만'],
    [99_999.6, 'ko', 'exact', '10억'],
    [-100_500, 'ko', 'exact', '−10억 500'],
    [100_500, 'ko', 'short', '10.1억'],
    [99_990, 'ko', 'short', '10억'],
    [387_500, 'en', 'pin', '387,500'],
    [387_500, 'en', 'exact', '₩3.875B'],
    [9_550, 'en', 'exact', '₩95.5M'],
    [99_990, 'en', 'short', '₩1B'],
    [0.45, 'ko', 'exact', '0.45만'],
    [2.37, 'en', 'exact', '₩23.7K'],
  ])('writes %d in %s, %s, as %s', (amount, language, style, text) => {
    expect(formatMoney(amount, language, style)).toBe(text);
  });

  it('writes rent as deposit/rent', () => {
    expect(formatRent(10_000, 120, 'ko')).toBe('1억/120');
    expect(formatRent(5_000, 65, 'en')).toBe('₩50M/₩650K');
  });
});

describe('ratios', () => {
  it('rounds to one decimal place, halves up', () => {
    expect(leaseRatio(50_050, 100_000)).toBe(50.1);
    expect(changePct(30_000, 20_000)).toBe(-33.3);
  });

  it('gives no figure without both prices', () => {
    expect(leaseRatio(null, 100_000)).toBeNull();
    expect(changePct(0, 5)).toBeNull();
  });
});

it('groups 84.xx m² as the size that people call 34평', () => {
  expect([84.43, 84.97].map(sizeOf)).toEqual([84, 84]);
  expect(approximateSupplyPyeong(84)).toBe(34);
});

describe('dates', () => {
  it('turns the day at midnight in Korea', () => {
    expect(koreanDate(new Date('2025-12-31T14:59:59Z'))).toBe('2025-12-31');
    expect(koreanDate(new Date('2025-12-31T15:00:00Z'))).toBe('2026-01-01');
  });

  it('counts months across years', () => {
    expect(addMonths('2024-01', -1)).toBe('2023-12');
    expect(lastDayOf('2024-02')).toBe('2024-02-29');
    expect(monthsBetween('2023-12', '2024-02')).toEqual(['2023-12', '2024-01', '2024-02']);
  });
});
