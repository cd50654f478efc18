/** What sets one size apart from the others in its province at the same time. */
export const LOCAL_VARIABLES = [
  'ownChange1y',
  'ownChange3y',
  'fromPeak',
  'leaseRatio',
  'complexSales',
  'turnover',
  'salesChange',
  'price',
  'pricePerArea',
  'againstDong',
  'againstNeighbours',
  'age',
  'newness',
  'rebuildAge',
  'area',
  'smallness',
  'households',
  'stationDistance',
  'centreDistance',
  'schoolDistance',
  'schoolRank',
  'latitude',
  'longitude',
  'dongChange1y',
  'districtChange1y',
  'districtChange3y',
  'districtLeaseChange1y',
  'newSupply',
] as const;
export type LocalVariable = (typeof LOCAL_VARIABLES)[number];

/** What all sizes of a province share at one time. */
export const MARKET_VARIABLES = [
  'cityChange3m',
  'cityChange1y',
  'cityChange3y',
  'baseRate',
  'baseRateChange',
  'loanRate',
  'treasury10y',
  'inflation',
  'moneyGrowth',
  'wonChange',
  'unemployment',
] as const;
export type MarketVariable = (typeof MARKET_VARIABLES)[number];

/** One size as it looked at the end of an origin month. */
export interface Observation {
  propertyId: number;
  size: number;
  /** It sold in the twelve months before. Only such sizes are learnt from. */
  active: boolean;
  /** NaN where missing. */
  variables: Record<LocalVariable, number>;
  /** The standard deviation of a sale around its market price. */
  deviation: number;
  /** The log change to its sales 1 to 4 years later. NaN where it had none. */
  outcomes: number[];
}
