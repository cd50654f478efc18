import { knownIn, type ChartModel, type Track } from './model';
import type { Span } from './time';

/** The values of the tracks at the first date in view by which all of them have begun. */
function startingValues(tracks: Track[], view: Span): number[] {
  const known = tracks.map((track) => knownIn(track, view));
  const baseTime = Math.max(...known.map((points) => points[0]?.time ?? -Infinity));
  return known.map((points) => (points.find(({ time }) => time >= baseTime) ?? points[0])?.value || NaN);
}

function scaled(track: Track, factor: number): Track {
  const values = track.values.map((value) => Number((value * factor).toPrecision(4)));
  return { ...track, values, highs: values };
}

/** Starts every line at 100. */
export function asIndices(model: ChartModel, view: Span): ChartModel {
  const lines = model.tracks.filter(({ series }) => series.type === 'line');
  const bases = startingValues(lines, view);
  const tracks = model.tracks.map((track): Track =>
    lines.includes(track) ? { ...scaled(track, 100 / bases[lines.indexOf(track)]!), unit: 'index' } : track,
  );
  return { ...model, tracks };
}

/** Starts each line that has `startsOn` where the line that it names does. */
export function withReferencesAligned(model: ChartModel, view: Span): ChartModel {
  const tracks = model.tracks.map((track) => {
    const { series } = track;
    const leader =
      series.type === 'line' && model.tracks.find((other) => other.series.label === series.startsOn);
    if (!leader) return track;
    const [own, leading] = startingValues([track, leader], view);
    return scaled(track, leading! / own!);
  });
  return tracks.every((track, index) => track === model.tracks[index]) ? model : { ...model, tracks };
}
