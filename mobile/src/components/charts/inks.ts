import type { PathProps } from 'react-native-svg';
import type { DotShape, Series } from './types';

/** How each kind of series is stroked and filled, in the plot and in its swatch alike. */

const DASHES = { solid: undefined, dashed: [6, 5], dotted: [0.1, 4.5] };

export const BAND_OPACITY = 0.13;
export const BAR_OPACITY = { whole: 0.72, partial: 0.3 };
export const GAP_OPACITY = 0.16;

export const lineInk = ({ stroke = 'solid', thin }: Extract<Series, { type: 'line' }>, color: string) =>
  ({
    fill: 'none',
    stroke: color,
    strokeWidth: thin && stroke !== 'dotted' ? 1.5 : 2.4,
    strokeDasharray: DASHES[stroke],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  }) satisfies PathProps;

export const bridgeInk = (color: string): PathProps => ({
  stroke: color,
  strokeWidth: 1.4,
  strokeDasharray: DASHES.dotted,
  strokeLinecap: 'round',
});

export const isSolid = (shape: DotShape): boolean => shape === 'dot' || shape === 'square';

export const dotInk = (shape: DotShape, color: string, diameter: number): PathProps => ({
  fill: 'none',
  stroke: color,
  strokeWidth: isSolid(shape) ? diameter * (shape === 'square' ? 0.86 : 1) : 1.1,
  strokeLinecap: shape === 'square' ? 'square' : 'round',
});
