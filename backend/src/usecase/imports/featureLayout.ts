import { outline } from '@apt/contract/geometry';
import { z } from 'zod';
import { cellsOf } from '../../domain/jsonCells';
import { parseOrRefuse, refusedFile } from '../../domain/refusal';
import { readJson } from '../../infrastructure/files/source';
import type { TableLayout } from './tableLayout';

const featureCollection = z.object({ features: z.array(z.unknown()) });
const anyFeature = z.object({ properties: z.record(z.string(), z.unknown()), geometry: z.unknown() });

const geometryCollection = z.object({ geometries: z.array(z.unknown()) });

/** GIS tools repair a polygon into a collection of its areas and stray lines. The areas are the shape. */
function withoutStrayLines(geometry: unknown): unknown {
  const parts = geometryCollection.safeParse(geometry).data?.geometries;
  const areas = parts?.flatMap((part) => outline.safeParse(part).data ?? []);
  if (!areas?.length) return geometry;
  const coordinates = areas.flatMap((area) =>
    area.type === 'Polygon' ? [area.coordinates] : area.coordinates,
  );
  return { type: 'MultiPolygon', coordinates };
}

/** GeoJSON read as a table: each feature's properties are its cells, beside a `geometry` field. */
export function featureLayout<Schema extends z.ZodObject>(schema: Schema): TableLayout<z.output<Schema>> {
  const row = anyFeature
    .transform(({ properties, geometry }): Record<string, unknown> => ({
      ...cellsOf(properties),
      geometry: withoutStrayLines(geometry),
    }))
    .pipe(schema as z.ZodObject);

  return {
    fit: ({ head }) =>
      /^\s*\{/.test(head) && head.includes('"features"')
        ? Object.keys(schema.shape).filter((field) => head.includes(`"${field}"`)).length
        : 0,

    async read(source, run, toRecord) {
      const collection = featureCollection.safeParse(await readJson(source));
      if (!collection.success) throw refusedFile('The file is not a GeoJSON FeatureCollection');
      const records = collection.data.features.flatMap((feature, index) =>
        run.attempt(index + 1, () => toRecord(parseOrRefuse(row, feature) as z.output<Schema>, index + 1)),
      );
      run.refuseIfNoneOf(records.length);
      return records;
    },
  };
}
