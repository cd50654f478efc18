import type { Point } from '@apt/contract/mercator';
import { TILE_EXTENT, type Tile, type TileLabel, type TileShape } from '@apt/contract/tiles';
import simplify from 'simplify-js';

function spanOf(points: Point[]): number {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return Math.max(right - left, bottom - top);
}

function toPath(points: Point[]): string {
  const steps = points
    .slice(1)
    .map(({ x, y }, before) => `${x - points[before]!.x} ${y - points[before]!.y}`);
  return `M${points[0]!.x} ${points[0]!.y}l${steps.join(' ')}`;
}

/** A tile while it is being drawn. */
export class TileSketch {
  private readonly paths = new Map<TileShape, string[]>();
  private readonly labels = new Map<string, TileLabel>();

  /** `tolerance` is how far, in tile units, a line may stray from its source. */
  constructor(private readonly tolerance: number) {}

  /** Rings that span less than `minSpan` are too small to see, and are left out. */
  fill(shape: TileShape, rings: Point[][], minSpan = 3 * this.tolerance): void {
    for (const ring of rings) {
      if (spanOf(ring) < minSpan) continue;
      const corners = simplify(ring, this.tolerance).slice(0, -1);
      if (corners.length >= 3) this.add(shape, `${toPath(corners)}z`);
    }
  }

  stroke(shape: TileShape, lines: Point[][]): void {
    for (const line of lines) {
      if (spanOf(line) >= this.tolerance) this.add(shape, toPath(simplify(line, this.tolerance)));
    }
  }

  /** A label belongs to the one tile that holds its point, and the first of a name stands. */
  label(label: TileLabel): void {
    const key = `${label.kind} ${label.name}`;
    const inside = [label.x, label.y].every((value) => value >= 0 && value < TILE_EXTENT);
    if (inside && !this.labels.has(key)) this.labels.set(key, label);
  }

  has(shape: TileShape): boolean {
    return this.paths.has(shape);
  }

  toTile(credit: string): Tile {
    const shapes = [...this.paths].map(([shape, parts]) => [shape, parts.join('').replaceAll(' -', '-')]);
    return { shapes: Object.fromEntries(shapes), labels: [...this.labels.values()], credit };
  }

  private add(shape: TileShape, path: string): void {
    const parts = this.paths.get(shape);
    if (parts) parts.push(path);
    else this.paths.set(shape, [path]);
  }
}
