import { project, type Point } from '@apt/contract/mercator';
import { MARKER_MARGIN, offsetFrom, worldSize, type Frame } from './camera';
import { boxOf, type Box } from './markerBoxes';
import type { MapMarker, MarkerLook } from './types';

/** Something to draw at a place of the Mercator square. The base map's names have no marker. */
export interface Sign extends Point {
  key: string;
  look: MarkerLook;
  marker?: MapMarker;
}

export interface PlacedSign extends Sign {
  /** In points from the middle of the frame. */
  box: Box;
}

export interface Scene {
  frame: Frame;
  placed: PlacedSign[];
  /** Like `rings`, in points from the middle of the frame. */
  dots: (Point & { marker: MapMarker })[];
  outlines: { marker: MapMarker; rings: [number, number][][] }[];
}

/** The clear space that each shape asks for, so that the map shows between them. */
const GAPS: Record<MarkerLook['shape'], number> = { pin: 6, bubble: 1, badge: 3, note: 4, label: 4 };
const BETWEEN_LABELS = 26;
const BETWEEN_BADGES = 14;

/** A region is wide, so its bubble may stand beside its centre: these are shares of the bubble's size. */
const SIDESTEPS = [0, 0.3, 0.6].flatMap((step) =>
  step === 0
    ? [[0, 0]]
    : [
        [0, -step],
        [0, step],
        [-step, 0],
        [step, 0],
        [step, step],
        [-step, step],
        [step, -step],
        [-step, -step],
      ],
) as [number, number][];
const IN_PLACE = SIDESTEPS.slice(0, 1);

export const overlap = (a: Box, b: Box, gap = 0): boolean =>
  a.left < b.left + b.width + gap &&
  b.left < a.left + a.width + gap &&
  a.top < b.top + b.height + gap &&
  b.top < a.top + a.height + gap;

function gapBetween({ shape }: MarkerLook, earlier: MarkerLook): number {
  if (shape === earlier.shape && shape === 'label') return BETWEEN_LABELS;
  return shape === earlier.shape && shape === 'badge' ? BETWEEN_BADGES : GAPS[shape];
}

function ringsOf({ outline }: MapMarker, frame: Frame): [number, number][][] {
  const rings = outline?.type === 'MultiPolygon' ? outline.coordinates.flat() : (outline?.coordinates ?? []);
  return rings.map((ring) =>
    ring.map(([lng = 0, lat = 0]) => {
      const { x, y } = offsetFrom(frame, project({ lat, lng }));
      return [x, y];
    }),
  );
}

/** From here zooming parts close neighbours no more, and a few points are only metres. */
const DOTS_STEP_ASIDE_FROM_ZOOM = 16.5;
const DOT_ROOM = 4;

/** A dot under a marker is left for a closer zoom, where it stands beside the marker. */
function uncovered(dot: Scene['dots'][number], { frame, placed }: Scene): Scene['dots'][number] | undefined {
  const spot = { left: dot.x, top: dot.y, width: 0, height: 0 };
  const cover = placed.find(({ box, marker }) => marker && overlap(spot, box))?.box;
  if (!cover) return dot;
  if (frame.zoom < DOTS_STEP_ASIDE_FROM_ZOOM) return undefined;
  return {
    ...dot,
    x: dot.x < cover.left + cover.width / 2 ? cover.left - DOT_ROOM : cover.left + cover.width + DOT_ROOM,
  };
}

interface SceneContent {
  markers: MapMarker[];
  labels: Sign[];
  selectedKey?: string;
  textScale: number;
}

/** Gives each sign, in order, the room that is left. A marker with none becomes a dot, and a label is dropped. */
export function layOutScene(frame: Frame, { markers, labels, selectedKey, textScale }: SceneContent): Scene {
  const scene: Scene = { frame, placed: [], dots: [], outlines: [] };
  const signs: Sign[] = [];
  for (const marker of markers) {
    signs[marker.key === selectedKey ? 'unshift' : 'push']({
      key: marker.key,
      look: marker.look,
      marker,
      ...project(marker),
    });
    if (marker.outline) scene.outlines.push({ marker, rings: ringsOf(marker, frame) });
  }
  const pointsPerUnit = worldSize(frame.zoom);

  function place(sign: Sign, at: Point): boolean {
    const own = boxOf(sign.look);
    const [width, height] = [own.width * textScale, own.height * textScale];
    return (sign.look.shape === 'bubble' ? SIDESTEPS : IN_PLACE).some(([across, down]) => {
      const [right, lower] = [across * width, down * height];
      const box = {
        left: at.x + own.left * textScale + right,
        top: at.y + own.top * textScale + lower,
        width,
        height,
      };
      if (scene.placed.some((other) => overlap(box, other.box, gapBetween(sign.look, other.look))))
        return false;
      return scene.placed.push({
        ...sign,
        x: sign.x + right / pointsPerUnit,
        y: sign.y + lower / pointsPerUnit,
        box,
      });
    });
  }

  for (const sign of [...signs, ...labels]) {
    const at = offsetFrom(frame, sign);
    if (Math.abs(at.x) > frame.width / 2 + MARKER_MARGIN || Math.abs(at.y) > frame.height / 2 + MARKER_MARGIN)
      continue;
    if (!place(sign, at) && sign.marker) scene.dots.push({ ...at, marker: sign.marker });
  }
  return { ...scene, dots: scene.dots.flatMap((dot) => uncovered(dot, scene) ?? []) };
}
