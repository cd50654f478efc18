import type { Outline } from '@apt/contract/geometry';
import { group, sort } from 'd3-array';
import type { Feature } from 'geojson';
import { feature, merge } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Polygon, Topology } from 'topojson-specification';
import { centreOf, roundedToMetre, type RegionOutline } from './outlines';
import { isReformed, REFORMED_NAMES, reformedCodes } from './reforms';
import { levelOf, parentCodeOf, provinceCodeOf, toRegionCode, type Region } from './region';

/** The bundled map of Korea, as it stood in 2024. */
export type Atlas = Record<'provinces' | 'districts' | 'dongs', Topology>;

type Labels = { CODE: string; KOR_NM: string; ENG_NM: string | null };

function areasOf(topology: Topology, codeOf = toRegionCode) {
  const { geometries } = Object.values(topology.objects)[0] as GeometryCollection;
  return geometries.map((shape) => {
    const { CODE, KOR_NM, ENG_NM } = shape.properties as Labels;
    return {
      code: codeOf(CODE),
      name: KOR_NM,
      nameEn: ENG_NM,
      shape: shape as Polygon | MultiPolygon,
      topology,
    };
  });
}

type Area = ReturnType<typeof areasOf>[number];

/** Today's code of an area that no reform has merged or split. */
function lastingCode({ code }: Area): string | undefined {
  const [today] = reformedCodes(code);
  return today! in REFORMED_NAMES ? undefined : today;
}

function todaysOutlines(areas: Area[]): RegionOutline[] {
  const drawn = areas.filter(({ shape }) => shape.type && shape.arcs.length > 0);
  const lasting = drawn.flatMap((area) => {
    const code = lastingCode(area);
    return code
      ? [{ code, geometry: (feature(area.topology, area.shape) as Feature<Outline>).geometry }]
      : [];
  });
  const reformed = [...group(drawn, ({ code }) => parentCodeOf(reformedCodes(code)[0]!))]
    .filter(([code]) => code in REFORMED_NAMES)
    .map(([code, parts]) => ({
      code,
      geometry: merge(
        parts[0]!.topology,
        parts.map(({ shape }) => shape),
      ),
    }));
  return [...lasting, ...reformed].map(({ code, geometry }) => ({
    code,
    geometry: roundedToMetre(geometry),
  }));
}

/** The regions of the atlas under today's codes, beside the retired ones that they replace. */
export function regionsOfAtlas(atlas: Atlas): { regions: Region[]; outlines: RegionOutline[] } {
  const areas = [
    ...areasOf(atlas.provinces, provinceCodeOf),
    ...areasOf(atlas.districts),
    ...areasOf(atlas.dongs),
  ];
  const names = new Map<string, [string, string | null]>(Object.entries(REFORMED_NAMES));
  for (const area of areas) {
    for (const code of [area.code, lastingCode(area) ?? area.code]) names.set(code, [area.name, area.nameEn]);
  }
  const lineage = (code: string): string[] =>
    code ? [...lineage(parentCodeOf(code)), names.get(code)![0]] : [];

  const outlines = todaysOutlines(areas);
  const centres = new Map(outlines.map(({ code, geometry }) => [code, centreOf(geometry)]));
  const regions = sort(names, ([code]) => code).map(([code, [name, nameEn]]) => ({
    code,
    level: levelOf(code),
    name,
    // 세종 is both a province and its one district, and is written once.
    fullName: [...new Set(lineage(code))].join(' '),
    nameEn,
    ...(centres.get(code) ?? { lat: null, lng: null }),
    retired: isReformed(code),
  }));
  return { regions, outlines };
}
