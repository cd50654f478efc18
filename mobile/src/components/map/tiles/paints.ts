import type { TileShape } from '@apt/contract/tiles';
import { scaleLinear } from 'd3-scale';
import type { MapColors } from '@/theme/mapColors';

export interface Paint {
  shape: TileShape;
  color: keyof MapColors;
  /** In points, at a zoom. Left out, the shape is filled. */
  width?(zoom: number): number;
  fromZoom?: number;
}

const ZOOMS = [7, 11, 13, 15, 16, 17, 18];
const widths = (...points: number[]) => scaleLinear(ZOOMS, points).clamp(true);
const edged = (width: (zoom: number) => number) => (zoom: number) => width(zoom) + 1.5;

const lane = widths(0, 0, 0.4, 1.5, 2.8, 5.5, 10);
const street = widths(0, 0.8, 1.2, 3.2, 5.5, 10, 18);
const avenue = widths(0, 1.3, 2.2, 5.5, 9, 16, 28);
const highway = widths(0.7, 1.6, 2.4, 5, 8, 14, 24);

/** From the ground up. */
export const PAINTS: Paint[] = [
  { shape: 'abroad', color: 'abroad' },
  { shape: 'land', color: 'land' },
  { shape: 'patchA', color: 'patchA' },
  { shape: 'patchB', color: 'patchB' },
  { shape: 'patchC', color: 'patchC' },
  { shape: 'patchD', color: 'patchD' },
  { shape: 'estate', color: 'estate' },
  { shape: 'campus', color: 'campus' },
  { shape: 'park', color: 'park' },
  { shape: 'stream', color: 'water', width: widths(0.5, 1, 1.6, 3.5, 6, 10, 16) },
  { shape: 'water', color: 'water' },
  { shape: 'building', color: 'building', fromZoom: 15 },
  { shape: 'lane', color: 'road', width: lane },
  { shape: 'street', color: 'roadEdge', width: edged(street), fromZoom: 15 },
  { shape: 'avenue', color: 'roadEdge', width: edged(avenue), fromZoom: 12.5 },
  { shape: 'street', color: 'road', width: street },
  { shape: 'avenue', color: 'road', width: avenue },
  { shape: 'highway', color: 'highwayEdge', width: edged(highway), fromZoom: 12.5 },
  { shape: 'highway', color: 'highway', width: highway },
  { shape: 'rail', color: 'rail', width: widths(0, 0.5, 0.7, 1, 1.2, 1.5, 2) },
  { shape: 'subway', color: 'subway', width: widths(0, 0.6, 0.9, 1.3, 1.6, 2, 2.5) },
  { shape: 'patchEdge', color: 'patchEdge', width: widths(1.2, 1, 2, 3.5, 4.5, 5.5, 6) },
  { shape: 'districtEdge', color: 'border', width: widths(0.3, 0.8, 1, 1.2, 1.2, 1.2, 1.2) },
  { shape: 'provinceEdge', color: 'border', width: widths(0.7, 1.4, 0, 0, 0, 0, 0) },
];
