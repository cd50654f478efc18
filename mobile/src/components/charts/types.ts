import type { ColorRole } from '@/theme/colors';

/** A day as `YYYY-MM-DD` or as a day number, or a whole month as `YYYY-MM`. */
export type ChartDate = string | number;

/** Money is in 10,000 won. A change is a percentage with its direction. */
export type Unit = 'money' | 'count' | 'percent' | 'change' | 'index';

export type Grain = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** In years. */
export type Period = 1 | 3 | 5 | 10 | 'all';

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Points may come in any order. Null is an unknown value, at which a line breaks. */
export interface Point {
  date: ChartDate;
  value: number | null;
}

interface Named {
  label: string;
  color: ColorRole;
  /** The chart's unit, unless given. */
  unit?: Unit;
  /** Series that name the same panel share a value axis. Bars always have the lowest panel. */
  panel?: string;
}

interface LineSeries extends Named {
  type: 'line';
  points: readonly Point[];
  /** Give each line of a chart its own, so that colour is not the only signal. */
  stroke?: 'solid' | 'dashed' | 'dotted';
  /** A value holds until the next one. */
  step?: boolean;
  /** A reference, drawn finer than the main line. */
  thin?: boolean;
  /** Marks the peak and the trough of what is in view. */
  extremes?: boolean;
  /** A trend of deals. Where it has no value though there was data, fine dots join its ends. */
  bridged?: boolean;
  /** Its values are counts of events, so a longer bucket has their sum. */
  summed?: boolean;
  /** For an index: the label of a line, to whose value it is scaled where the view begins. */
  startsOn?: string;
}

export type DotShape = 'dot' | 'square' | 'ring' | 'diamond' | 'cross';

interface DotSeries extends Named {
  type: 'dots';
  points: readonly Point[];
  shape?: DotShape;
}

interface BandSeries extends Named {
  type: 'band';
  points: readonly { date: ChartDate; low: number | null; high: number | null }[];
  /** Reads as the distance between its edges, and not as a range. */
  difference?: boolean;
}

/** Counts, which are summed into buckets that follow the zoom. Several series are stacked. */
interface BarSeries extends Named {
  type: 'bars';
  points: readonly Point[];
  /** Hangs below the zero line. */
  below?: boolean;
}

/** Not drawn, but given in the readout and the table. */
interface FigureSeries extends Named {
  type: 'figure';
  points: readonly Point[];
}

export type Series = LineSeries | DotSeries | BandSeries | BarSeries | FigureSeries;

/** A period with no data. It is shaded and named, no line crosses it, and its counts are unknown. */
export interface Gap extends DateRange {
  /** Its whole name. Unless given, "No data" after its `subject`. */
  label?: string;
  subject?: string;
  /** Some data exist, so lines go on through it. */
  partial?: boolean;
  /** The labels of the series that lack data. All of them, unless given. */
  series?: readonly string[];
}

export interface ChartMark {
  date: ChartDate;
  label: string;
  onPress?(): void;
}

/** Keep the arrays stable between renders (`useMemo`), as a new one is sorted and drawn afresh. */
export interface ChartData {
  series: readonly Series[];
  /** Money, unless given. */
  unit?: Unit;
  gaps?: readonly Gap[];
  /** Figures from here on are still being reported, and are hatched. */
  provisionalFrom?: string | null;
  /** News, as marks on the time axis. A selected bucket lists its own. */
  marks?: readonly ChartMark[];
  /** Changes in the data itself, each a named line through the chart. */
  notes?: readonly ChartMark[];
  /** Stretches the time axis to this date where the points end before it. */
  through?: string | null;
  /** For a chart that runs into the future: periods count back from here, and a line marks it. */
  present?: string | null;
  /** The smallest bucket: unless given, a month if every date is a month, or else a week. */
  finest?: Grain;
}

/** The bucket that the user chose. */
export interface ChartSelection extends DateRange {
  label: string;
  clear(): void;
}
