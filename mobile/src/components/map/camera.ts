import { project, unproject, type Point } from '@apt/contract/mercator';
import type { MapBounds } from '@apt/contract/api/map';
import type { MapPosition, MapRegion } from './types';

/** The middle of the view on the Mercator square, and its zoom. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Frame = Camera & Size;

export const MIN_ZOOM = 6;
const MAX_ZOOM = 18;
/** How far past each edge markers are laid out, in points, so that a drag finds them in place. */
export const MARKER_MARGIN = 120;

const NORTH_WEST = project({ lat: 38.7, lng: 124.5 });
const SOUTH_EAST = project({ lat: 33, lng: 132 });
const REACH_GRID = 128;

// A worklet can call only the worklets that stand above it.

export function worldSize(zoom: number): number {
  'worklet';
  return 256 * 2 ** zoom;
}

function within(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

function overKorea({ x, y, zoom }: Camera): Camera {
  'worklet';
  return {
    x: within(x, NORTH_WEST.x, SOUTH_EAST.x),
    y: within(y, NORTH_WEST.y, SOUTH_EAST.y),
    zoom: within(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** The camera once the map is dragged by this many points. */
export function dragged({ x, y, zoom }: Camera, right: number, down: number): Camera {
  'worklet';
  return overKorea({ x: x - right / worldSize(zoom), y: y - down / worldSize(zoom), zoom });
}

/** Zooms so that the ground under `focus`, a point of the view, stays there. */
export function zoomedAbout(camera: Camera, steps: number, focus: Point, size: Size): Camera {
  'worklet';
  const zoom = within(camera.zoom + steps, MIN_ZOOM, MAX_ZOOM);
  const shift = 1 / worldSize(camera.zoom) - 1 / worldSize(zoom);
  return overKorea({
    x: camera.x + (focus.x - size.width / 2) * shift,
    y: camera.y + (focus.y - size.height / 2) * shift,
    zoom,
  });
}

/** Part of the way between two cameras, along the path that holds their common point still. */
export function between(from: Camera, to: Camera, progress: number): Camera {
  'worklet';
  if (progress >= 1) return to;
  const steps = to.zoom - from.zoom;
  const share = Math.abs(steps) < 1e-6 ? progress : (1 - 2 ** (-steps * progress)) / (1 - 2 ** -steps);
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    zoom: from.zoom + steps * progress,
  };
}

/** Where a place lies, in points from the middle of the view. */
export function offsetFrom(camera: Camera, place: Point): Point {
  'worklet';
  const scale = worldSize(camera.zoom);
  return { x: (place.x - camera.x) * scale, y: (place.y - camera.y) * scale };
}

export const cameraAt = (position: MapPosition): Camera =>
  overKorea({ ...project(position), zoom: position.zoom });

function boundsBetween(northWest: Point, southEast: Point): MapBounds {
  const rounded = (degrees: number) => Number(degrees.toFixed(5));
  const [from, to] = [unproject(northWest), unproject(southEast)];
  return {
    west: rounded(from.lng),
    south: rounded(to.lat),
    east: rounded(Math.min(to.lng, 180)),
    north: rounded(from.lat),
  };
}

export function regionOf({ x, y, zoom, width, height }: Frame): MapRegion {
  const corner = (side: 1 | -1, margin: number, snap = (value: number) => value): Point => ({
    x: snap(x + (side * (width / 2 + margin)) / worldSize(zoom)),
    y: snap(y + (side * (height / 2 + margin)) / worldSize(zoom)),
  });
  const coarseZoom = Math.floor(zoom * 2) / 2;
  const step = REACH_GRID / worldSize(Math.ceil(coarseZoom));
  return {
    position: { ...unproject({ x, y }), zoom },
    visible: boundsBetween(corner(-1, 0), corner(1, 0)),
    reach: {
      ...boundsBetween(
        corner(-1, MARKER_MARGIN, (value) => Math.floor(value / step) * step),
        corner(1, MARKER_MARGIN, (value) => Math.ceil(value / step) * step),
      ),
      zoom: coarseZoom,
    },
  };
}
