import { groups, max, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Bucket } from './buckets';
import { indicesIn, isBars, type ChartModel, type Track } from './model';
import { intersect, overlaps, type Span } from './time';
import type { Unit } from './types';
import { OVERSCAN, xAt } from './zoom';

/** Room for the value labels, to the right of the plot. */
export const GUTTER = 46;
export const TIME_AXIS_HEIGHT = 28;

const HEIGHTS = { only: 216, stacked: 144, bars: 64 };
const PANEL_SPACING = 16;
/** Keeps the peak's and the trough's labels inside the panel. */
const HEADROOM = 22;
const TICK_SPACING = 44;
/** An axis spans at least this share of its values, so that noise is not magnified into a swing. */
const LEAST_SPREAD = 0.1;
/** A dot this many times above every line is drawn at the top edge, so that it does not flatten the rest. */
const OFF_SCALE = 4;

export interface Panel {
  title?: string;
  tracks: Track[];
  unit: Unit;
  top: number;
  bottom: number;
  ticks: number[];
  /** Some dots in view lie above the panel. */
  overflows: boolean;
  y(value: number): number;
}

/** Where everything goes, for one view. */
export interface Frame {
  model: ChartModel;
  view: Span;
  /** The view and its margins, which a pan uncovers before the next drawing. */
  drawn: Span;
  /** Those within `drawn`. */
  buckets: Bucket[];
  panels: Panel[];
  width: number;
  height: number;
  x(time: number): number;
}

function valueRange(tracks: Track[], view: Span): [number, number] {
  let [low, high] = [Infinity, -Infinity];
  for (const track of tracks) {
    const [first, past] = indicesIn(track, view);
    // A line enters and leaves the view on its way to the points outside it.
    const reach = track.series.type === 'dots' ? 0 : 1;
    if (past === 0 || first === track.times.length) continue;
    for (
      let index = Math.max(0, first - reach);
      index < Math.min(track.times.length, past + reach);
      index++
    ) {
      if (Number.isNaN(track.values[index])) continue;
      low = Math.min(low, track.values[index]!, track.highs[index]!);
      high = Math.max(high, track.values[index]!, track.highs[index]!);
    }
  }
  return [low, high];
}

function valuePanel(tracks: Track[], view: Span, top: number, bottom: number): Panel {
  const { unit, series } = tracks[0]!;
  const [lowest, highest] = valueRange(tracks, view);
  const place = { title: series.panel, tracks, unit, top, bottom };
  if (lowest > highest) return { ...place, ticks: [], overflows: false, y: () => (top + bottom) / 2 };

  const lines = tracks.filter((track) => track.series.type !== 'dots');
  const lineTop = valueRange(lines, view)[1];
  const high = lineTop > 0 ? Math.min(highest, lineTop * OFF_SCALE) : highest;
  const padding = Math.max(0, (Math.abs(high) * LEAST_SPREAD || 1) - (high - lowest)) / 2;
  const y =
    unit === 'count'
      ? scaleLinear([0, Math.max(high, 1)], [bottom - 6, top + HEADROOM])
      : scaleLinear([lowest - padding, high + padding], [bottom - HEADROOM, top + HEADROOM]);
  const ticks = scaleLinear([y.invert(bottom - 6), y.invert(top + 6)], [0, 1])
    .ticks((bottom - top) / TICK_SPACING)
    .filter((tick) => (tick >= 0 || lowest < 0) && (unit === 'percent' || Number.isInteger(tick)));
  return { ...place, ticks, overflows: y(highest) < top, y };
}

export const hangsBelow = ({ series }: Track): boolean => series.type === 'bars' && series.below === true;

function barPanel({ tracks }: ChartModel, buckets: Bucket[], top: number, bottom: number): Panel {
  const reach = (below: boolean) => {
    const stack = ({ readings }: Bucket) =>
      sum(tracks, (track, index) =>
        isBars(track) && hangsBelow(track) === below ? readings[index]?.value : 0,
      );
    const tallest = max(buckets, stack) ?? 0;
    return tallest && Math.ceil(scaleLinear([0, tallest], [0, 1]).nice(4).domain()[1]!);
  };
  const [down, up] = [reach(true), Math.max(reach(false), 1)];
  const y = scaleLinear([-down, up], [bottom - 1, top + 6]);
  const wanted = bottom - top > HEIGHTS.bars ? y.ticks(4).filter(Number.isInteger) : [-down, up];
  const ticks = [0, ...wanted.filter((tick) => Math.abs(y(tick) - y(0)) >= 14)];
  return { tracks: tracks.filter(isBars), unit: 'count', top, bottom, ticks, overflows: false, y };
}

function stackPanels(model: ChartModel) {
  const drawn = model.tracks.filter((track) => !isBars(track) && track.series.type !== 'figure');
  const valueTracks = groups(drawn, ({ series }) => series.panel).map(([, tracks]) => tracks);
  const each = valueTracks.length > 1 ? HEIGHTS.stacked : HEIGHTS.only;
  const barsTop = valueTracks.length * (each + PANEL_SPACING);
  const barsHeight = valueTracks.length > 0 ? HEIGHTS.bars : HEIGHTS.only;
  return { valueTracks, each, barsTop, height: barsTop + (model.hasBars ? barsHeight : -PANEL_SPACING) };
}

export function layOut(
  model: ChartModel,
  allBuckets: Bucket[],
  view: Span,
  bounds: Span,
  width: number,
): Frame {
  const margin = (view.end - view.start) * OVERSCAN;
  const drawn = intersect({ start: view.start - margin, end: view.end + margin }, bounds);
  const buckets = allBuckets.filter((bucket) => overlaps(bucket, drawn));
  const { valueTracks, each, barsTop, height } = stackPanels(model);
  const panels = valueTracks.map((tracks, index) => {
    const top = index * (each + PANEL_SPACING);
    return valuePanel(tracks, view, top, top + each);
  });
  if (model.hasBars) {
    const inView = buckets.filter((bucket) => overlaps(bucket, view));
    panels.push(barPanel(model, inView, barsTop, height));
  }
  return { model, view, drawn, buckets, panels, width, height, x: (time) => xAt(time, view, width) };
}
