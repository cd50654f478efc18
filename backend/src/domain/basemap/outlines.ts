import { PATCH_SHAPES, type TileAddress, type TileLabel, type TileShape } from '@apt/contract/tiles';
import { REGION_LEVELS, type RegionLevel } from '@apt/contract/vocabulary';
import type { Feature, Geometry, MultiPolygon, Polygon } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { feature, merge, mesh, neighbors } from 'topojson-client';
import type * as Topo from 'topojson-specification';
import { centreOf } from '../regions/outlines';
import type { TileSketch } from './tileSketch';

type Names = { KOR_NM: string; ENG_NM: string | null };
type Area = Topo.Polygon<Names> | Topo.MultiPolygon<Names>;

type LevelRange = [first: number, last: number];
type Drawn = { shape: TileShape } | Pick<TileLabel, 'kind' | 'name' | 'nameEn'>;
type Tags = Drawn & { levels: LevelRange };

/** The tile levels at which the regions of each level are tinted, and are named. */
const SHOWN: Record<RegionLevel, { patches: LevelRange; names: LevelRange }> = {
  province: { patches: [0, 7], names: [0, 9] },
  district: { patches: [8, 9], names: [8, 12] },
  dong: { patches: [10, Infinity], names: [10, Infinity] },
};
const EVERY_LEVEL: LevelRange = [0, Infinity];
const LINE = 2;

// The two sources draw the border a little apart, and the gap would show as sea.
const BORDER_STRIP: Polygon = {
  type: 'Polygon',
  coordinates: [
    [
      [126.7, 37.85],
      [126.6, 38.1],
      [127.2, 38.6],
      [128.3, 38.62],
      [128.3, 38.1],
      [126.7, 37.85],
    ],
  ],
};

const tagged = (geometry: Geometry, drawn: Drawn, levels = EVERY_LEVEL): Feature => ({
  type: 'Feature',
  geometry,
  properties: { ...drawn, levels } satisfies Tags,
});

const areasOf = ({ objects }: Topo.Topology): Area[] =>
  (Object.values(objects)[0] as { geometries: Area[] }).geometries.filter(
    ({ type, arcs }) => type && arcs.length > 0,
  );

const outlineOf = (topology: Topo.Topology, area: Area) =>
  (feature(topology, area) as Feature<Polygon | MultiPolygon>).geometry;

/** Coasts too: neighbours in the source seldom share their border, so it cannot be told from one. */
const edgesOf = (topology: Topo.Topology): Geometry => mesh(topology);

/** Holes are dropped: they are slivers between outlines that do not quite meet. */
function landOf(topology: Topo.Topology): MultiPolygon {
  const { coordinates } = merge(topology, areasOf(topology));
  return { type: 'MultiPolygon', coordinates: coordinates.map((rings) => rings.slice(0, 1)) };
}

/** Tints regions so that neighbours differ. One whose neighbours take every tint stays bare. */
function patchesOf(topology: Topo.Topology, levels: LevelRange): Feature[] {
  const areas = areasOf(topology);
  const tints: (TileShape | undefined)[] = [];
  for (const [at, adjacent] of neighbors(areas).entries()) {
    const free = PATCH_SHAPES.filter((tint) => adjacent.every((other) => tints[other] !== tint));
    tints.push(free[at % free.length]);
  }
  return [
    ...tints.flatMap((shape, at) =>
      shape ? tagged(outlineOf(topology, areas[at]!), { shape }, levels) : [],
    ),
    tagged(edgesOf(topology), { shape: 'patchEdge' }, levels),
  ];
}

function namesOf(topology: Topo.Topology, kind: RegionLevel): Feature[] {
  return areasOf(topology).map((area) => {
    const { lat, lng } = centreOf(outlineOf(topology, area));
    const { KOR_NM, ENG_NM } = area.properties!;
    const label = { kind, name: KOR_NM, nameEn: ENG_NM ?? undefined };
    return tagged({ type: 'Point', coordinates: [lng, lat] }, label, SHOWN[kind].names);
  });
}

export interface OutlineSources {
  regions: Record<RegionLevel, Topo.Topology>;
  neighbours: Geometry;
}

/** Land, borders and the names of regions, cut into tiles. */
export class OutlineAtlas {
  private readonly index: GeoJSONVT;

  /** `tinted` gives regions colours of their own, for a map that has no streets to show. */
  constructor({ regions, neighbours }: OutlineSources, tinted: boolean) {
    const features = [
      tagged(neighbours, { shape: 'abroad' }),
      tagged(BORDER_STRIP, { shape: 'abroad' }),
      tagged(landOf(regions.dong), { shape: 'land' }),
      tagged(edgesOf(regions.province), { shape: 'provinceEdge' }, [0, 7]),
      tagged(edgesOf(regions.district), { shape: 'districtEdge' }, [tinted ? 10 : 8, Infinity]),
      ...REGION_LEVELS.flatMap((level) => namesOf(regions[level], level)),
      ...REGION_LEVELS.flatMap((level) => (tinted ? patchesOf(regions[level], SHOWN[level].patches) : [])),
    ];
    this.index = new GeoJSONVT({ type: 'FeatureCollection', features }, { tolerance: 1 });
  }

  draw(sketch: TileSketch, { level, column, row }: TileAddress): void {
    for (const cut of this.index.getTile(level, column, row)?.features ?? []) {
      const { levels, ...drawn } = cut.tags as Tags;
      if (level < levels[0] || level > levels[1]) continue;
      if (cut.type === 1) {
        for (const [x, y] of cut.geometry) if ('name' in drawn) sketch.label({ ...drawn, x, y });
      } else if ('shape' in drawn) {
        const parts = cut.geometry.map((part) => part.map(([x, y]) => ({ x, y })));
        sketch[cut.type === LINE ? 'stroke' : 'fill'](drawn.shape, parts);
      }
    }
  }
}
