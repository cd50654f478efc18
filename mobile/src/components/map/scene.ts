import { project, type Point } from '@apt/contract/mercator';
import { cross, range, sort } from 'd3-array';
import { MARKER_MARGIN, offsetFrom, type Frame } from './camera';
import { boxOf, type Box } from './markerBoxes';
import type { MapMarker, MapViewProps, MarkerLook } from './types';

/** Something to draw at a place of the Mercator square. The base map's names have no marker. */
export interface Sign extends Point {
  key: string;
  look: MarkerLook;
  marker?: MapMarker;
}

interface PlacedSign extends Sign {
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
const GAPS: Record<MarkerLook['shape'], number> = { pin: 1, bubble: 0, badge: 2, note: 4, label: 2 };
const BETWEEN_LABELS = 26;
const BETWEEN_BADGES = 14;

const IN_PLACE: Point[] = [{ x: 0, y: 0 }];
/** The sign of an area may stand beside its centre. In points, the nearest first. */
const SIDESTEPS = sort(
  cross(range(-39, 40, 13), range(-39, 40, 13), (x, y) => ({ x, y })),
  ({ x, y }) => Math.hypot(x, y),
);

const overlap = (a: Box, b: Box, gap = 0): boolean =>
  a.left < b.left + b.width + gap &&
  b.left < a.left + a.width + gap &&
  a.top < b.top + b.height + gap &&
  b.top < a.top + a.height + gap;

const namesProvince = (look: MarkerLook): boolean => look.shape === 'label' && look.kind === 'province';

/** A region or station is named once, though several tiles or a bubble may have its name. */
function repeats(look: MarkerLook, earlier: MarkerLook): boolean {
  if (look.shape !== 'label' || look.kind === 'road') return false;
  return earlier.shape === 'bubble'
    ? earlier.name.includes(look.text)
    : earlier.shape === 'label' && earlier.text === look.text;
}

function gapBetween(look: MarkerLook, earlier: MarkerLook): number {
  const { shape } = look;
  if (shape === earlier.shape && shape === 'label') return namesProvince(look) ? 0 : BETWEEN_LABELS;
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

const controlBoxes = ({ height }: Frame, { top, bottom, width }: MapViewProps['covered']): Box[] => [
  { left: -width / 2, top: -height / 2, width, height: top },
  { left: -width / 2, top: height / 2 - bottom, width, height: bottom },
];

interface SceneContent extends Pick<MapViewProps, 'markers' | 'selectedKey' | 'covered'> {
  labels: Sign[];
  textScale: number;
}

/** Gives each sign, in order, the room that is left. A marker with none becomes a dot, and a label is dropped. */
export function layOutScene(
  frame: Frame,
  { markers, labels, selectedKey, textScale, covered }: SceneContent,
): Scene {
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
  const controls = controlBoxes(frame, covered);

  function place(sign: Sign, at: Point): boolean {
    const { look } = sign;
    const isSelected = sign.key === selectedKey;
    if ((sign.marker?.minor && !isSelected) || scene.placed.some((other) => repeats(look, other.look)))
      return false;
    const own = boxOf(look);
    const [width, height] = [own.width * textScale, own.height * textScale];
    return (sign.marker?.isArea || namesProvince(look) ? SIDESTEPS : IN_PLACE).some((step) => {
      const box = {
        left: at.x + own.left * textScale + step.x,
        top: at.y + own.top * textScale + step.y,
        width,
        height,
      };
      const isTaken =
        controls.some((control) => overlap(box, control)) ||
        scene.placed.some((other) => overlap(box, other.box, gapBetween(look, other.look)));
      return (isSelected || !isTaken) && scene.placed.push({ ...sign, box });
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
