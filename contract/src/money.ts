import type { Language } from './vocabulary';

/** Money is an integer in 10,000 won (만원); 억 is 10,000 of those. */
export const EOK = 10_000;

/** A price by the m² can be below 10,000 won, so small amounts keep two decimals. */
export const roundPrice = (price: number): number =>
  price < 100 ? Math.round(price * 100) / 100 : Math.round(price);

export const groupDigits = (value: number): string =>
  String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

const withDecimals = (value: number, digits: number): string =>
  groupDigits(Math.round(value * 10 ** digits) / 10 ** digits);

function inEok(amount: number): string {
  const eok = Math.floor(amount / EOK);
  const rest = amount % EOK;
  if (eok === 0) return groupDigits(rest);
  return rest === 0 ? `${groupDigits(eok)}억` : `${groupDigits(eok)}억 ${groupDigits(rest)}`;
}

function inWon(amount: number, billionDigits: number): string {
  if (amount === 0) return '₩0';
  if (amount < 100) return `₩${withDecimals(amount * 10, 1)}K`;
  if (amount < 100_000) return `₩${withDecimals(amount / 100, 2)}M`;
  return `₩${withDecimals(amount / 100_000, billionDigits)}B`;
}

const toNearest = (amount: number, step: number): number => Math.round(amount / step) * step;

const STYLES = {
  /** Exact: `38억 7,500`, `9,500만`, `₩3.875B`. */
  exact: {
    ko: (amount) => (amount > 0 && amount < EOK ? `${inEok(amount)}만` : inEok(amount)),
    en: (amount) => inWon(amount, 5),
  },
  /** Exact, and in English in units of ₩10,000: `38억 7,500`, `387,500`. */
  pin: { ko: inEok, en: groupDigits },
  /** Rounded, for axes and bubbles: `38.8억`, `₩3.88B`. */
  short: {
    ko: (amount) => {
      if (amount >= EOK) return `${withDecimals(toNearest(amount, 1000) / EOK, 1)}억`;
      return amount === 0 ? '0' : `${groupDigits(amount)}만`;
    },
    en: (amount) => inWon(amount >= EOK ? toNearest(amount, 100) : amount, 2),
  },
} satisfies Record<string, Record<Language, (amount: number) => string>>;

export type MoneyStyle = keyof typeof STYLES;

export function formatMoney(amount: number, language: Language, style: MoneyStyle = 'exact'): string {
  // Rounding comes before the split into 억 and 만, or `9억 10,000` could appear.
  const shown = roundPrice(Math.abs(amount));
  return `${amount < 0 && shown > 0 ? '−' : ''}${STYLES[style][language](shown)}`;
}

/** Deposit and rent: `1억/120`, `₩100M/₩1.2M`. */
export function formatRent(
  deposit: number,
  rent: number,
  language: Language,
  style: MoneyStyle = 'exact',
): string {
  const partStyle = language === 'ko' && style === 'exact' ? 'pin' : style;
  return `${formatMoney(deposit, language, partStyle)}/${formatMoney(rent, language, partStyle)}`;
}
