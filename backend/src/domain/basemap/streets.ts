import type { Point } from '@apt/contract/mercator';
import type { TileLabelKind, TileShape } from '@apt/contract/tiles';
import type { VectorTile, VectorTileFeature } from '@mapbox/vector-tile';
import { pairs, sort } from 'd3-array';
import simplify from 'simplify-js';
import type { TileSketch } from './tileSketch';

interface ShapeRule {
  shape: TileShape;
  fromLevel: number;
  /** Left out, every feature of the layer. */
  classes?: string[];
  /** Given for an area: the least that it must span, in tile units. */
  minSpan?: number;
}

/** What is kept of each layer of the OpenMapTiles schema. */
const SHAPE_RULES: Record<string, ShapeRule[]> = {
  landcover: [{ shape: 'park', fromLevel: 9, classes: ['wood', 'grass'], minSpan: 40 }],
  landuse: [
    { shape: 'estate', fromLevel: 13, classes: ['residential'], minSpan: 40 },
    { shape: 'campus', fromLevel: 13, classes: ['school', 'university', 'college'], minSpan: 40 },
  ],
  water: [{ shape: 'water', fromLevel: 6, classes: ['lake', 'river', 'pond', 'dock'], minSpan: 24 }],
  waterway: [
    { shape: 'stream', fromLevel: 9, classes: ['river'] },
    { shape: 'stream', fromLevel: 12, classes: ['stream', 'canal'] },
  ],
  building: [{ shape: 'building', fromLevel: 14, minSpan: 36 }],
  transportation: [
    { shape: 'highway', fromLevel: 6, classes: ['motorway'] },
    { shape: 'highway', fromLevel: 9, classes: ['trunk'] },
    { shape: 'avenue', fromLevel: 10, classes: ['primary'] },
    { shape: 'avenue', fromLevel: 12, classes: ['secondary'] },
    { shape: 'street', fromLevel: 10, classes: ['secondary'] },
    { shape: 'street', fromLevel: 12, classes: ['tertiary'] },
    { shape: 'lane', fromLevel: 13, classes: ['minor'] },
    { shape: 'rail', fromLevel: 10, classes: ['rail'] },
    { shape: 'subway', fromLevel: 12, classes: ['subway', 'light_rail', 'transit'] },
  ],
};

const POINT_LABELS = new Map<unknown, TileLabelKind>([
  ['station', 'station'],
  ['railway', 'station'],
  ['park', 'landmark'],
  ['college', 'landmark'],
]);

const NAMED_ROADS = { fromLevel: 14, classes: ['trunk', 'primary', 'secondary'], minStretch: 450, bend: 20 };
const LONGEST_NAME = 12;
const [LINE, AREA] = [2, 3];

function* featuresOf({ layers }: VectorTile, name: string): Generator<VectorTileFeature> {
  const layer = layers[name];
  for (let index = 0; layer && index < layer.length; index++) yield layer.feature(index);
}

// Some builders put the local name under `name:latin`.
function nameOf({ properties }: VectorTileFeature): string | undefined {
  const name = properties['name:ko'] ?? properties.name ?? properties['name:latin'];
  const short = name?.toString().split('(')[0]!.trim();
  return short && short.length <= LONGEST_NAME ? short : undefined;
}

function drawShapes(sketch: TileSketch, source: VectorTile, level: number): void {
  for (const [layer, allRules] of Object.entries(SHAPE_RULES)) {
    const rules = allRules.filter(({ fromLevel }) => level >= fromLevel);
    if (rules.length === 0) continue;
    for (const feature of featuresOf(source, layer)) {
      const rule = rules.find(({ classes }) => classes?.includes(String(feature.properties.class)) ?? true);
      if (!rule || feature.type !== (rule.minSpan ? AREA : LINE)) continue;
      if (rule.minSpan) sketch.fill(rule.shape, feature.loadGeometry(), rule.minSpan);
      else sketch.stroke(rule.shape, feature.loadGeometry());
    }
  }
}

/** A road's name lies on its longest straight stretch. */
function nameRoads(sketch: TileSketch, source: VectorTile): void {
  const stretches: { name: string; from: Point; to: Point; length: number }[] = [];
  for (const feature of featuresOf(source, 'transportation_name')) {
    const name = nameOf(feature);
    if (!name || !NAMED_ROADS.classes.includes(String(feature.properties.class))) continue;
    for (const [from, to] of feature
      .loadGeometry()
      .flatMap((line) => pairs(simplify(line, NAMED_ROADS.bend))))
      stretches.push({ name, from, to, length: Math.hypot(to.x - from.x, to.y - from.y) });
  }
  for (const { name, from, to, length } of sort(stretches, (stretch) => -stretch.length)) {
    if (length < NAMED_ROADS.minStretch) return;
    sketch.label({
      kind: 'road',
      name,
      x: Math.round((from.x + to.x) / 2),
      y: Math.round((from.y + to.y) / 2),
      angle: Math.round((Math.atan((to.y - from.y) / (to.x - from.x)) * 180) / Math.PI),
    });
  }
}

/** Adds water, parks, roads, rail, stations and buildings from an OpenMapTiles tile. */
export function drawStreets(sketch: TileSketch, source: VectorTile, level: number): void {
  drawShapes(sketch, source, level);
  if (level >= NAMED_ROADS.fromLevel) nameRoads(sketch, source);
  for (const feature of featuresOf(source, 'poi')) {
    const kind = POINT_LABELS.get(feature.properties.class);
    const name = kind && nameOf(feature);
    const point = name && feature.loadGeometry()[0]?.[0];
    if (point) sketch.label({ kind, name, x: point.x, y: point.y });
  }
}
