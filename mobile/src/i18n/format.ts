import { formatMoney, formatRent, groupDigits, type MoneyStyle } from '@apt/contract/money';
import { roundToTenth } from '@apt/contract/ratios';
import { approximateSupplyPyeong } from '@apt/contract/sizes';
import type { Language } from '@apt/contract/vocabulary';
import { usePreferences } from '@/store/preferences';
import { useCommonText } from './common';

/** An unknown value. It is never shown as zero. */
export const DASH = '–';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const orDash =
  <Value, Rest extends unknown[]>(write: (value: Value, ...rest: Rest) => string) =>
  (value: Value | null | undefined, ...rest: Rest): string =>
    value === null || value === undefined ? DASH : write(value, ...rest);

function signedChange(percent: number): string {
  const rounded = roundToTenth(percent);
  return `${rounded > 0 ? '▲ ' : rounded < 0 ? '▼ ' : ''}${Math.abs(rounded).toFixed(1)}%`;
}

function formatsIn(language: Language) {
  const korean = language === 'ko';
  const month = (iso: string) =>
    korean ? iso.slice(0, 7).replace('-', '.') : `${MONTHS[Number(iso.slice(5, 7)) - 1]} ${iso.slice(0, 4)}`;
  return {
    language,
    money: orDash((amount: number, style?: MoneyStyle) => formatMoney(amount, language, style)),
    rent: (deposit: number, rent: number, style?: MoneyStyle) => formatRent(deposit, rent, language, style),
    count: orDash(groupDigits),
    percent: orDash((percent: number) => `${percent.toFixed(1).replace('-', '−')}%`),
    change: orDash(signedChange),
    area: orDash((m2: number) => `${groupDigits(Math.floor(m2 * 100 + 1e-6) / 100)}${korean ? '㎡' : ' m²'}`),
    pyeong: (size: number) =>
      useCommonText.now('approximatePyeong', { pyeong: approximateSupplyPyeong(size) }),
    month: orDash(month),
    date: orDash((iso: string) =>
      korean ? `${month(iso)}.${iso.slice(8, 10)}` : `${Number(iso.slice(8, 10))} ${month(iso)}`,
    ),
    region: ({ name, nameEn }: { name: string; nameEn?: string | null }) =>
      korean ? name : (nameEn ?? name),
  };
}

const FORMATS = { ko: formatsIn('ko'), en: formatsIn('en') };

export type Format = ReturnType<typeof formatsIn>;

export const useFormat = (): Format => FORMATS[usePreferences(({ language }) => language)];
