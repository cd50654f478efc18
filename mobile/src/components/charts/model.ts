import { bisectLeft, pairs } from 'd3-array';
import { GRAIN_DAYS, isMonth, middleOf, overlaps, spanOf, type Span } from './time';
import type { ChartData, ChartMark, Gap, Grain, Series, Unit } from './types';

export type GapSpan = Span & Omit<Gap, 'from' | 'to'>;

/** A series in time order, as columns. An unknown value is NaN. */
export interface Track {
  series: Series;
  unit: Unit;
  monthly: boolean;
  gaps: GapSpan[];
  times: number[];
  values: number[];
  /** A band's upper edge. For any other series, `values` again. */
  highs: number[];
}

type TimedMark = ChartMark & { time: number };

export interface ChartModel {
  tracks: Track[];
  /** From the first day of data to the last. */
  extent: Span;
  finest: Grain;
  hasBars: boolean;
  gaps: GapSpan[];
  /** Infinity when every figure is final. */
  provisionalStart: number;
  present: number;
  marks: TimedMark[];
  notes: TimedMark[];
}

interface Entry extends Span {
  value: number;
  high: number;
}

function entriesOf(series: Series): Entry[] {
  return series.points.map((point) => {
    const { start, end } = spanOf(point.date);
    const [value, high] = 'value' in point ? [point.value, point.value] : [point.low, point.high];
    return value === null || high === null
      ? { start, end, value: NaN, high: NaN }
      : { start, end, value, high };
  });
}

function toTrack(series: Series, entries: Entry[], unit: Unit, allGaps: GapSpan[]): Track {
  const gaps = allGaps.filter((gap) => gap.series?.includes(series.label) ?? true);
  const isJoined = series.type !== 'dots' && series.type !== 'bars';
  const kept = isJoined
    ? [
        ...entries,
        ...gaps
          .filter(({ partial }) => !partial)
          .map(({ start, end }) => ({ start, end, value: NaN, high: NaN })),
      ]
    : entries.filter(({ value }) => !Number.isNaN(value));
  kept.sort((a, b) => middleOf(a) - middleOf(b));
  return {
    series,
    unit: series.unit ?? (series.type === 'bars' ? 'count' : unit),
    monthly: series.points.every(({ date }) => isMonth(date)),
    gaps,
    times: kept.map(middleOf),
    values: kept.map(({ value }) => value),
    highs: kept.map(({ high }) => high),
  };
}

const timed = (marks: readonly ChartMark[] = []): TimedMark[] =>
  marks.map((mark) => ({ ...mark, time: spanOf(mark.date).start })).sort((a, b) => a.time - b.time);

/** Null when there is nothing to draw. */
export function buildModel(data: ChartData): ChartModel | null {
  const gaps = (data.gaps ?? []).map(({ from, to, ...gap }) => ({
    ...gap,
    start: spanOf(from).start,
    end: spanOf(to).end,
  }));
  const extent = { start: Infinity, end: data.through ? spanOf(data.through).end : -Infinity };
  const tracks = data.series.map((series) => {
    const entries = entriesOf(series);
    for (const { start, end, value } of entries) {
      if (Number.isNaN(value) || (series.type === 'line' && series.startsOn)) continue;
      extent.start = Math.min(extent.start, start);
      extent.end = Math.max(extent.end, end);
    }
    return toTrack(series, entries, data.unit ?? 'money', gaps);
  });
  if (extent.start === Infinity) return null;
  return {
    tracks,
    extent,
    finest:
      data.finest ?? (tracks.every(({ monthly }) => monthly) || hasMonthlyBars(tracks) ? 'month' : 'week'),
    hasBars: tracks.some(isBars),
    gaps,
    provisionalStart: data.provisionalFrom ? spanOf(data.provisionalFrom).start : Infinity,
    present: data.present ? spanOf(data.present).end : extent.end,
    marks: timed(data.marks),
    notes: timed(data.notes),
  };
}

export const isBars = ({ series }: Track): boolean => series.type === 'bars';

// A month's count cannot be shared out among its weeks.
const hasMonthlyBars = (tracks: Track[]): boolean =>
  tracks.some((track) => isBars(track) && track.monthly && track.times.length > 0);

/** The first index within a span, and the first one past it. */
export const indicesIn = ({ times }: Track, { start, end }: Span): [number, number] => [
  bisectLeft(times, start),
  bisectLeft(times, end),
];

export interface TimedValue {
  time: number;
  value: number;
}

export function knownIn(track: Track, span: Span): TimedValue[] {
  const [first, past] = indicesIn(track, span);
  return track.times
    .slice(first, past)
    .map((time, step) => ({ time, value: track.values[first + step]! }))
    .filter(({ value }) => !Number.isNaN(value));
}

/** The ends of each stretch, touching a span, in which a bridged line has no value though there was data. */
export function bridgesIn(track: Track, span: Span): [TimedValue, TimedValue][] {
  if (track.series.type !== 'line' || !track.series.bridged) return [];
  return pairs(knownIn(track, { start: -Infinity, end: Infinity })).filter(([from, to]) => {
    const stretch = { start: from.time, end: to.time };
    return (
      to.time - from.time > 2 * GRAIN_DAYS.month &&
      overlaps(stretch, span) &&
      track.gaps.every((gap) => gap.partial || !overlaps(gap, stretch))
    );
  });
}
