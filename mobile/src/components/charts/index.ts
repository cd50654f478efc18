export { ChartGhost } from './ChartGhost';
export { Sparkline } from './Sparkline';
export { TimeChart } from './TimeChart';
export type { ChartMark, ChartView, DateRange, Gap, Point, Series, Unit } from './types';
