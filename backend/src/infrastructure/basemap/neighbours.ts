import { createRequire } from 'node:module';
import type { MultiPolygon } from 'geojson';
import { merge } from 'topojson-client';
import type * as Topo from 'topojson-specification';

const NEIGHBOURS = ['North Korea', 'Japan', 'China', 'Russia', 'Mongolia', 'Taiwan'];

/** The land around Korea, from Natural Earth. */
export function readNeighbours(): MultiPolygon {
  const world: Topo.Topology = createRequire(import.meta.url)('world-atlas/countries-10m.json');
  const { geometries } = world.objects.countries as Topo.GeometryCollection;
  const countries = geometries as Topo.MultiPolygon<{ name: string }>[];
  return merge(
    world,
    countries.filter(({ properties }) => NEIGHBOURS.includes(properties?.name ?? '')),
  );
}
