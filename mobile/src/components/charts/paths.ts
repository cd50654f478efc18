import { greatest, groups, least, range } from 'd3-array';
import { area, curveMonotoneX, curveStep, curveStepAfter, line } from 'd3-shape';
import { countsPart } from './buckets';
import { hangsBelow, type Frame, type Panel } from './layout';
import { bridgesIn, indicesIn, type Track } from './model';
import type { DotShape } from './types';

/** Each series is one path however many points it has, since SVG nodes are what make a chart slow. */

const tenth = (value: number): number => Math.round(value * 10) / 10;

/** Outlines about the pen's position. A dot and a square are the caps of a stroke with no length. */
export const DOT_OUTLINES: Record<DotShape, string> = {
  dot: 'h.01',
  square: 'h.01',
  ring: 'm-2.2 0a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0-4.4 0',
  diamond: 'm0-3.2l3.2 3.2-3.2 3.2-3.2-3.2z',
  cross: 'm-2.5-2.5l5 5m0-5l-5 5',
};
export const OFF_SCALE_OUTLINE = 'm-3 2l3-4 3 4';

/** The points to join. Where they crowd, each column keeps its ends, its extremes and its breaks. */
function joinedIndices(track: Track, { drawn, x, width }: Frame): number[] {
  const [first, past] = indicesIn(track, drawn);
  const indices = range(Math.max(0, first - 1), Math.min(track.times.length, past + 1));
  if (indices.length <= 4 * width) return indices;
  const valueAt = (index: number) => track.values[index]!;
  return groups(indices, (index) => Math.round(x(track.times[index]!))).flatMap(([, column]) => {
    const kept = [column[0], least(column, valueAt), greatest(column, valueAt), column.at(-1)];
    return column.filter((index) => kept.includes(index) || Number.isNaN(valueAt(index)));
  });
}

/** `lone` holds the points with no neighbour to be joined to. A monotone curve never overshoots its data. */
export function linePaths(track: Track, frame: Frame, { y }: Panel): { joined: string; lone: string } {
  const { times, values, series, monthly } = track;
  const indices = joinedIndices(track, frame);
  const isKnown = (index: number) => Number.isFinite(values[index]);
  const stepCurve = monthly ? curveStep : curveStepAfter;
  const joined = line<number>()
    .defined(isKnown)
    .x((index) => frame.x(times[index]!))
    .y((index) => y(values[index]!))
    .curve(series.type === 'line' && series.step ? stepCurve : curveMonotoneX)
    .digits(1)(indices);
  const lone = indices
    .filter((index) => isKnown(index) && !isKnown(index - 1) && !isKnown(index + 1))
    .map((index) => `M${tenth(frame.x(times[index]!))} ${tenth(y(values[index]!))}${DOT_OUTLINES.dot}`);
  return { joined: joined ?? '', lone: lone.join('') };
}

export const bridgePath = (track: Track, { drawn, x }: Frame, { y }: Panel): string =>
  bridgesIn(track, drawn)
    .map((ends) => `M${ends.map(({ time, value }) => `${tenth(x(time))} ${tenth(y(value))}`).join('L')}`)
    .join('');

export function bandPath(track: Track, frame: Frame, { y }: Panel): string {
  const shape = area<number>()
    .defined((index) => Number.isFinite(track.values[index]))
    .x((index) => frame.x(track.times[index]!))
    .y0((index) => y(track.values[index]!))
    .y1((index) => y(track.highs[index]!))
    .curve(curveMonotoneX)
    .digits(1);
  return shape(joinedIndices(track, frame)) ?? '';
}

const CROWD = 3;

/** One dot stands for all in its cell. A cell with a crowd is drawn again, so that density shows. */
export function dotPaths(
  track: Track,
  { drawn, x }: Frame,
  { y, top }: Panel,
  shape: DotShape,
  cellSize: number,
): { all: string; crowded: string; offScale: string } {
  const [first, past] = indicesIn(track, drawn);
  const counts = new Map<number, number>();
  const paths = { all: '', crowded: '', offScale: '' };
  for (let index = first; index < past; index++) {
    const left = x(track.times[index]!);
    const down = y(track.values[index]!);
    if (down < top) {
      paths.offScale += `M${tenth(left)} ${top + 3}${OFF_SCALE_OUTLINE}`;
      continue;
    }
    const cell = Math.round(left / cellSize) * 4096 + Math.round(down / cellSize);
    const count = (counts.get(cell) ?? 0) + 1;
    counts.set(cell, count);
    if (count === 1 || count === CROWD)
      paths[count === 1 ? 'all' : 'crowded'] += `M${tenth(left)} ${tenth(down)}${DOT_OUTLINES[shape]}`;
  }
  return paths;
}

const WIDEST_BAR = 22;

/** `partial` holds the buckets whose count is not the whole of their period's. */
export function barPaths(track: Track, frame: Frame, panel: Panel): { whole: string; partial: string } {
  const { model, buckets, x } = frame;
  const column = model.tracks.indexOf(track);
  const beneath = panel.tracks
    .slice(0, panel.tracks.indexOf(track))
    .filter((other) => hangsBelow(other) === hangsBelow(track))
    .map((other) => model.tracks.indexOf(other));
  const direction = hangsBelow(track) ? -1 : 1;
  const paths = { whole: '', partial: '' };
  for (const bucket of buckets) {
    const { start, end, readings } = bucket;
    const count = readings[column]?.value;
    if (!count) continue;
    const base = beneath.reduce((total, other) => total + (readings[other]?.value ?? 0), 0);
    const width = tenth(Math.min(Math.max((x(end) - x(start)) * 0.72, 1), WIDEST_BAR));
    const height = Math.max(panel.y(0) - panel.y(count), 1);
    paths[countsPart(bucket, track, model) ? 'partial' : 'whole'] +=
      `M${tenth((x(start) + x(end) - width) / 2)} ${tenth(panel.y(base * direction))}` +
      `h${width}v${tenth(-height * direction)}h${-width}z`;
  }
  return paths;
}

const HATCH_SPACING = 6;

/** Diagonal lines that fill a box from its top at zero. */
export function hatchPath(left: number, right: number, height: number): string {
  return range(left, right + height, HATCH_SPACING)
    .map((reach) => {
      const [from, to] = [Math.max(left, reach - height), Math.min(right, reach)];
      return `M${tenth(from)} ${tenth(reach - from)}L${tenth(to)} ${tenth(reach - to)}`;
    })
    .join('');
}
