import { FIRST_DEAL_MONTH } from '@apt/contract/dates';
import type { Market, Trade } from '../deals/book';
import { FIRST_RENT_MONTH } from '../deals/coverage';

/** What is applied for on data.go.kr, by its number there. */
export interface DataSet {
  id: string;
  title: string;
}

export interface DealDataSet extends DataSet {
  market: Market;
  trade: Trade;
  firstMonth: string;
  /** The ministry's services that give it, the fullest first. */
  services: string[];
}

const deals = (market: Market, trade: Trade, numbers: Record<string, number>): DealDataSet => ({
  id: `${market}-${trade}`,
  title: `${market} ${trade === 'sale' ? 'sales' : 'leases'} (${Object.values(numbers).join(' or ')})`,
  market,
  trade,
  firstMonth: trade === 'sale' ? FIRST_DEAL_MONTH : FIRST_RENT_MONTH,
  services: Object.keys(numbers),
});

/** In the order in which they are read, since the allowance may not last for all. */
export const DEAL_DATA_SETS = [
  deals('apartment', 'sale', { AptTradeDev: 15126468, AptTrade: 15126469 }),
  deals('apartment', 'rent', { AptRent: 15126474 }),
  deals('presale', 'sale', { SilvTrade: 15126471 }),
  deals('officetel', 'sale', { OffiTrade: 15126464 }),
  deals('officetel', 'rent', { OffiRent: 15126475 }),
  deals('villa', 'sale', { RHTrade2: 15126467 }),
  deals('villa', 'rent', { RHRent: 15126473 }),
  deals('commercial', 'sale', { NrgTrade: 15126463 }),
  deals('land', 'sale', { LandTrade: 15126466 }),
];

export const LOTTERY_DATA_SET: DataSet = { id: 'lottery', title: 'lottery offerings (15098547)' };
