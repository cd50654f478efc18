import type { Span } from './time';

/** Keeps the first and last dots whole. */
export const INSET = 6;

export interface ZoomLimits {
  bounds: Span;
  shortest: number;
}

export function xAt(time: number, view: Span, width: number): number {
  'worklet';
  return INSET + ((time - view.start) / (view.end - view.start)) * (width - 2 * INSET);
}

export function timeAt(x: number, view: Span, width: number): number {
  'worklet';
  return view.start + ((x - INSET) / (width - 2 * INSET)) * (view.end - view.start);
}

/** As `timeAt`, for a finger that may have left the plot. */
export function timeWithin(x: number, view: Span, width: number): number {
  'worklet';
  return Math.min(Math.max(timeAt(x, view, width), view.start), view.end - 0.5);
}

function allowedLength(length: number, { bounds, shortest }: ZoomLimits): number {
  'worklet';
  return Math.min(Math.max(length, shortest), bounds.end - bounds.start);
}

export function confine(view: Span, limits: ZoomLimits): Span {
  'worklet';
  const length = allowedLength(view.end - view.start, limits);
  const start = Math.max(Math.min(view.start, limits.bounds.end - length), limits.bounds.start);
  return { start, end: start + length };
}

export function panned(view: Span, days: number, limits: ZoomLimits): Span {
  'worklet';
  return confine({ start: view.start + days, end: view.end + days }, limits);
}

/** Magnifies about `anchor`, which stays where it is on the screen. */
export function zoomed(view: Span, factor: number, anchor: number, limits: ZoomLimits): Span {
  'worklet';
  const length = allowedLength((view.end - view.start) / factor, limits);
  const start = anchor - ((anchor - view.start) / (view.end - view.start)) * length;
  return confine({ start, end: start + length }, limits);
}

/** The transform, about its centre, that makes a plot drawn for one view show another. */
export function reframe(
  drawn: Span,
  shown: Span,
  width: number,
): [{ translateX: number }, { scaleX: number }] {
  'worklet';
  return [
    { translateX: xAt((drawn.start + drawn.end) / 2, shown, width) - width / 2 },
    { scaleX: (drawn.end - drawn.start) / (shown.end - shown.start) },
  ];
}

/** How far past each side of the view a plot is drawn, as a share of the view. */
export const OVERSCAN = 0.5;
const MOST_STRETCH = 2;

/** Whether a moved and stretched drawing would now look wrong or run out. */
export function hasDrifted(drawn: Span, shown: Span): boolean {
  'worklet';
  const length = drawn.end - drawn.start;
  const stretch = length / (shown.end - shown.start);
  const overrun = Math.max(drawn.start - shown.start, shown.end - drawn.end) / length;
  return stretch > MOST_STRETCH || stretch < 1 / MOST_STRETCH || overrun > OVERSCAN * 0.9;
}
