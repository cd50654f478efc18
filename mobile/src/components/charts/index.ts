export { ChartGhost } from './ChartGhost';
export { gapsIn, provisionalFrom } from './coverage';
export { SaveCsvButton } from './SaveCsvButton';
export { Sparkline } from './Sparkline';
export { TimeChart } from './TimeChart';
export type { ChartData, ChartMark, ChartSelection, DateRange, Point, Series, Unit } from './types';
export { csvHeading } from './wording';
