import { median, minIndex, sum } from 'd3-array';
import { indicesIn, isBars, type ChartModel, type GapSpan, type Track } from './model';
import { bucketAt, bucketsOver, grainFor, holds, intersect, middleOf, overlaps, type Span } from './time';
import type { Grain } from './types';

/** What a series reads in a bucket. `time` is that of the point, where one within the bucket gives it. */
export interface Reading {
  value: number;
  high: number;
  time?: number;
}

export interface Bucket extends Span {
  grain: Grain;
  /** One for each track. Null is unknown. */
  readings: (Reading | null)[];
  /** The data begin or end inside the calendar bucket. */
  cutShort: boolean;
  status: 'noData' | 'partlyNoData' | 'provisional' | null;
}

/** In points: the least room for a bar and its gap, and for a stop of the crosshair. */
const LEAST_PITCH = { bar: 3, stop: 0.6 };

export const grainInView = ({ finest, hasBars }: ChartModel, view: Span, width: number): Grain =>
  grainFor(view, finest, width / (hasBars ? LEAST_PITCH.bar : LEAST_PITCH.stop));

const liesInGap = (gaps: GapSpan[], span: Span): boolean =>
  gaps.some(({ start, end, partial }) => !partial && start <= span.start && end >= span.end);

const plain = (value: number | undefined): Reading | null =>
  value === undefined || Number.isNaN(value) ? null : { value, high: value };

function lastIn(track: Track, span: Span): Reading | null {
  const [first, past] = indicesIn(track, span);
  for (let index = past - 1; index >= first; index--) {
    const value = track.values[index]!;
    if (!Number.isNaN(value)) return { value, high: track.highs[index]!, time: track.times[index] };
  }
  return null;
}

function read(track: Track, span: Span): Reading | null {
  const { series, values } = track;
  const [first, past] = indicesIn(track, span);
  if (series.type === 'dots') return plain(median(values.slice(first, past)));
  if (series.type === 'bars') {
    const total = sum(values.slice(first, past));
    return total === 0 && liesInGap(track.gaps, span) ? null : plain(total);
  }
  if (first < past) {
    const last = lastIn(track, span);
    const isSummed = last && series.type === 'line' && series.summed;
    return isSummed ? { ...last, ...plain(sum(values.slice(first, past))) } : last;
  }
  if (liesInGap(track.gaps, span)) return null;
  if (series.type === 'line' && series.step && !track.monthly && past < values.length)
    return plain(values[first - 1]);
  const ofMonth = track.monthly ? lastIn(track, bucketAt(middleOf(span), 'month')) : null;
  return ofMonth && { value: ofMonth.value, high: ofMonth.high };
}

/** Dots under a line are read through that line. */
export const isRead = ({ series }: Track, { tracks }: ChartModel): boolean =>
  series.type !== 'dots' ||
  !tracks.some((other) => other.series.type === 'line' && other.series.panel === series.panel);

function statusOf({ gaps, provisionalStart }: ChartModel, span: Span, isBlank: boolean): Bucket['status'] {
  if (gaps.some((gap) => overlaps(gap, span))) return isBlank ? 'noData' : 'partlyNoData';
  return span.end > provisionalStart ? 'provisional' : null;
}

/** Bars are summed, dots give their median, and any other series its last value. */
export function readBuckets(model: ChartModel, grain: Grain): Bucket[] {
  const wanted = model.tracks.map((track) => isRead(track, model));
  return bucketsOver(model.extent, grain).flatMap((whole) => {
    const span = intersect(whole, model.extent);
    const readings = model.tracks.map((track, index) => (wanted[index] ? read(track, span) : null));
    const isBlank = readings.every((reading) => reading === null);
    const status = statusOf(model, span, isBlank);
    if (isBlank && status !== 'noData') return [];
    const cutShort = span.start !== whole.start || span.end !== whole.end;
    return { start: span.start, end: span.end, grain, readings, cutShort, status };
  });
}

/** Whether a bar counts less than the whole of its calendar period. */
export const countsPart = (bucket: Bucket, track: Track, { provisionalStart }: ChartModel): boolean =>
  bucket.cutShort || bucket.end > provisionalStart || track.gaps.some((gap) => overlaps(gap, bucket));

export const hasCount = ({ readings }: Bucket, { tracks }: ChartModel): boolean =>
  tracks.some((track, column) => isBars(track) && readings[column]?.value);

export const nearestBucket = (buckets: Bucket[], time: number): Bucket | undefined =>
  buckets[minIndex(buckets, (bucket) => (holds(bucket, time) ? 0 : Math.abs(middleOf(bucket) - time)))];

/** What a chart reads until it is touched: the first figure to come, or else the latest final one. */
export function restingBucket(model: ChartModel, buckets: Bucket[], view: Span): Bucket | undefined {
  const inView = buckets.filter((bucket) => overlaps(bucket, view));
  return (
    inView.find(({ start }) => start >= model.present) ??
    inView.findLast(({ status, readings }) => status !== 'provisional' && readings[0]) ??
    inView.at(-1)
  );
}
