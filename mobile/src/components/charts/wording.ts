import { toCsv } from '@apt/contract/csv';
import { fromDayNumber } from '@apt/contract/dates';
import { roundPrice } from '@apt/contract/money';
import { roundToTenth } from '@apt/contract/ratios';
import { max, min, sum } from 'd3-array';
import { useChartText } from '@/i18n/charts';
import { DASH, type Format } from '@/i18n/format';
import { isRead, type Bucket, type Reading } from './buckets';
import type { Panel } from './layout';
import { isBars, knownIn, type ChartModel, type GapSpan, type Track } from './model';
import { intersect, overlaps, toDateRange, type Span } from './time';
import type { TimeTick } from './timeTicks';
import type { Unit } from './types';

const t = useChartText.now;

export function valueText(value: number, unit: Unit, format: Format, short = false): string {
  if (unit === 'money') return format.money(value, short ? 'short' : 'exact');
  if (unit === 'percent') return format.percent(roundToTenth(value));
  if (unit === 'change') return format.change(value);
  return unit === 'count' ? format.count(roundToTenth(value)) : value.toFixed(1);
}

export function tickTexts({ ticks, unit, tracks }: Panel, format: Format): string[] {
  // The short style rounds to 1,000만, and a tick must say exactly where it stands.
  const short = ticks.every((tick) => tick % 1000 === 0);
  return ticks.map((tick) => {
    if (unit === 'money') return valueText(tick, unit, format, short);
    if (tracks.every(isBars)) return t('countTick', { amount: format.count(Math.abs(tick)) });
    return unit === 'percent' || unit === 'change' ? `${tick}%`.replace('-', '−') : format.count(tick);
  });
}

export const isRange = ({ series }: Track): boolean => series.type === 'band' && !series.difference;

const amountOf = ({ series }: Track, { value, high }: Reading): number =>
  series.type === 'band' ? Math.abs(high - value) : value;

export function readingText(track: Track, reading: Reading | null | undefined, format: Format): string {
  if (!reading) return DASH;
  if (track.unit === 'count') return t('countTick', { amount: format.count(reading.value) });
  if (!isRange(track)) return valueText(amountOf(track, reading), track.unit, format);
  // Where a range begins, it is a point and says nothing.
  if (reading.value === reading.high) return DASH;
  return [reading.value, reading.high].map((edge) => valueText(edge, track.unit, format, true)).join('–');
}

export function timeTickText({ time, names }: TimeTick, format: Format): string {
  const date = fromDayNumber(time);
  if (names === 'year') return date.slice(0, 4);
  return t(names === 'month' ? 'monthTick' : 'dayTick', {
    name: format.month(date).slice(0, 3),
    number: Number(date.slice(5, 7)),
    day: Number(date.slice(8)),
  });
}

const monthName = (time: number, format: Format): string => timeTickText({ time, names: 'month' }, format);

/** In months where the span is whole months, or else in days. */
export function spanText(span: Span, format: Format): string {
  const { from, to } = toDateRange(span);
  const write = from.endsWith('-01') && fromDayNumber(span.end).endsWith('-01') ? format.month : format.date;
  return write(from) === write(to) ? write(from) : `${write(from)} – ${write(to)}`;
}

export function gapText({ label, subject, partial }: GapSpan): string {
  const lack = t(partial ? 'partlyNoData' : 'noData');
  return label ?? (subject ? t('gapOf', { subject, lack }) : lack);
}

export function bucketText(bucket: Bucket, format: Format): string {
  const { start, end, grain, cutShort } = bucket;
  const from = fromDayNumber(start);
  const year = from.slice(0, 4);
  if (grain !== 'year' && grain !== 'quarter') return spanText(bucket, format);
  if (!cutShort) return t(`${grain}Name`, { year, quarter: Math.ceil(Number(from.slice(5, 7)) / 3) });
  const [first, last] = [monthName(start, format), monthName(end - 1, format)];
  return first === last ? format.month(from) : t('monthsName', { year, first, last });
}

/** What a reader must know of a bucket: what is missing, and that a line's value is of its last month. */
export function bucketNotes({ grain, readings, status }: Bucket, format: Format): string[] {
  const time = readings.find((reading) => reading?.time !== undefined)?.time;
  const isLong = time !== undefined && (grain === 'quarter' || grain === 'year');
  const valuesOf = isLong ? [t('valuesOf', { month: monthName(time, format) })] : [];
  return status ? [t(status), ...valuesOf] : valuesOf;
}

/** The tracks that have a place in the readout and the table, each with its index among the readings. */
export const readColumns = (model: ChartModel): { track: Track; column: number }[] =>
  model.tracks.map((track, column) => ({ track, column })).filter(({ track }) => isRead(track, model));

export function spokenBucket(model: ChartModel, bucket: Bucket, format: Format): string {
  const readings = readColumns(model).map(
    ({ track, column }) => `${track.series.label} ${readingText(track, bucket.readings[column], format)}`,
  );
  return [bucketText(bucket, format), ...readings, ...bucketNotes(bucket, format)].join(', ');
}

export function spokenSummary(title: string, model: ChartModel, view: Span, format: Format): string {
  const { from, to } = toDateRange(intersect(view, model.extent));
  const series = readColumns(model).flatMap(({ track }) => {
    const { type, label } = track.series;
    const values = knownIn(track, view).map(({ value }) => value);
    const say = (value = 0) => valueText(value, track.unit, format, true);
    if (type === 'bars') return t('spokenTotal', { label, total: say(sum(values)) });
    if (type === 'band' || values.length === 0) return [];
    const ends = { first: say(values[0]), last: say(values.at(-1)) };
    return t('spokenLine', { label, ...ends, high: say(max(values)), low: say(min(values)) });
  });
  const gaps = model.gaps.some((gap) => overlaps(gap, view)) ? [`${t('partlyNoData')}.`] : [];
  const period = t('spokenPeriod', { title, from: format.month(from), to: format.month(to) });
  return [period, ...series, ...gaps].join(' ');
}

export const csvHeading = (label: string, unit: Unit): string =>
  label + { money: ` (${t('moneyUnit')})`, percent: ' (%)', change: ' (%)', count: '', index: '' }[unit];

export function bucketsAsCsv(model: ChartModel, buckets: Bucket[]): string {
  const columns = readColumns(model);
  const headings = columns.flatMap(({ track }) =>
    (isRange(track) ? [' ↓', ' ↑'] : ['']).map((edge) => csvHeading(track.series.label + edge, track.unit)),
  );
  const rows = buckets.map((bucket) => {
    const { from, to } = toDateRange(bucket);
    const cells = columns.flatMap(({ track, column }) => {
      const reading = bucket.readings[column] ?? { value: NaN, high: NaN };
      const amounts = isRange(track) ? [reading.value, reading.high] : [amountOf(track, reading)];
      return amounts.map(track.unit === 'money' ? roundPrice : roundToTenth);
    });
    return [from, to, ...cells, bucket.status && t(bucket.status)];
  });
  return toCsv([[t('from'), t('to'), ...headings, t('status')], ...rows]);
}
