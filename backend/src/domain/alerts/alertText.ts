import { formatMoney, formatRent } from '@apt/contract/money';
import type { DealKind, Language } from '@apt/contract/vocabulary';

interface DealEvent {
  kind: 'deal';
  dealKind: DealKind;
  dealDate: string;
  areaM2: number;
  floor: number | null;
  price: number;
  monthlyRent: number | null;
}

interface ListingEvent {
  kind: 'listing';
  before: number;
  after: number;
}

export type AlertEvent = DealEvent | ListingEvent;

const WORDS = {
  ko: {
    sale: '새 매매 실거래',
    lease: '새 전세 실거래',
    monthly: '새 월세 실거래',
    area: (m2: number) => `${m2}㎡`,
    floor: (floor: number) => (floor < 0 ? `지하 ${-floor}층` : `${floor}층`),
    signed: (date: string) => `${date.replaceAll('-', '.')} 계약`,
    listings: ({ before, after }: ListingEvent) =>
      `매물이 ${before}개에서 ${after}개로 ${after > before ? '늘었어요' : '줄었어요'}`,
  },
  en: {
    sale: 'new sale at',
    lease: 'new lease at',
    monthly: 'new monthly rent at',
    area: (m2: number) => `${m2} m²`,
    floor: (floor: number) => (floor < 0 ? `basement ${-floor}` : `floor ${floor}`),
    signed: (date: string) => `signed ${date}`,
    listings: ({ before, after }: ListingEvent) =>
      `listings ${after > before ? 'rose' : 'fell'} from ${before} to ${after}`,
  },
} satisfies Record<Language, object>;

function describeDeal(deal: DealEvent, language: Language): string {
  const words = WORDS[language];
  const amount =
    deal.dealKind === 'monthly'
      ? formatRent(deal.price, deal.monthlyRent ?? 0, language)
      : formatMoney(deal.price, language);
  const floor = deal.floor === null ? [] : [words.floor(deal.floor)];
  const facts = [words.area(deal.areaM2), ...floor, words.signed(deal.dealDate)];
  return `${words[deal.dealKind]} ${amount} (${facts.join(', ')})`;
}

export const alertText = (propertyName: string, event: AlertEvent, language: Language): string =>
  `${propertyName}: ${event.kind === 'deal' ? describeDeal(event, language) : WORDS[language].listings(event)}`;
