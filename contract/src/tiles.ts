/** The bundled tiles of the base map: written by the `tiles` command, and drawn by the app. */

/** The side of a tile in its own units. */
export const TILE_EXTENT = 4096;
export const TILE_LEVELS = { first: 4, last: 14 };

export interface TileAddress {
  level: number;
  column: number;
  row: number;
}

// Android keeps only letters, digits and underscores in the name of a resource.
export const tileFileName = ({ level, column, row }: TileAddress): string => `${level}_${column}_${row}.tile`;

export const PATCH_SHAPES = ['patchA', 'patchB', 'patchC', 'patchD'] as const;

export type TileShape =
  | 'abroad'
  | 'land'
  | (typeof PATCH_SHAPES)[number]
  | 'estate'
  | 'campus'
  | 'park'
  | 'water'
  | 'stream'
  | 'building'
  | 'lane'
  | 'street'
  | 'avenue'
  | 'highway'
  | 'rail'
  | 'subway'
  | 'patchEdge'
  | 'districtEdge'
  | 'provinceEdge';

export type TileLabelKind = 'province' | 'district' | 'dong' | 'station' | 'landmark' | 'road';

export interface TileLabel {
  kind: TileLabelKind;
  name: string;
  nameEn?: string;
  x: number;
  y: number;
  /** Degrees clockwise, for a name that runs along its road. */
  angle?: number;
}

/** Tiles hold no colour, so one set serves both themes. */
export interface Tile {
  /** One SVG path for each kind of shape. */
  shapes: Partial<Record<TileShape, string>>;
  labels: TileLabel[];
  credit: string;
}
