import { hash } from 'node:crypto';
import { pointOrOutline } from '@apt/contract/geometry';
import { z } from 'zod';
import { cellOf, latitudeCell, longitudeCell, optional, textCell } from '../../domain/cells';
import { centreOf } from '../../domain/regions/outlines';
import { places } from '../../repository/schema/places';
import { featureLayout } from '../imports/featureLayout';
import type { Importer } from '../imports/importer';
import { tableLayout, type TableLayout } from '../imports/tableLayout';

type Place = Omit<typeof places.$inferSelect, 'id' | 'key'>;

const LAYERS = places.layer.enumValues;

const description = {
  layer: cellOf(
    (text) => LAYERS.find((layer) => layer === text.toLowerCase()) ?? null,
    `one of ${LAYERS.join(', ')}`,
  ),
  category: optional(textCell.toLowerCase()),
  name: optional(textCell),
  detail: optional(textCell),
};

/** Identical rows are one place, but for unnamed academies, many of which can share a building. */
function withKeys(rows: Place[]): (Place & { key: string })[] {
  const seen = new Map<string, number>();
  return rows.map((place) => {
    const { layer, category, name, detail, lat, lng } = place;
    const identity = JSON.stringify([layer, category, name, detail, lat.toFixed(5), lng.toFixed(5)]);
    const occurrence = layer === 'academy' && !name ? (seen.get(identity) ?? 0) : 0;
    seen.set(identity, occurrence + 1);
    return { ...place, key: hash('sha1', identity + occurrence, 'base64url') };
  });
}

const importerOf = <Row>(kind: string, layout: TableLayout<Row>, toPlace: (row: Row) => Place): Importer => ({
  kind,
  topic: 'places',
  fit: layout.fit,
  async load(source, run) {
    const rows = withKeys(await layout.read(source, run, toPlace));
    return (tx) => run.save(tx, { table: places, key: ['key'], rows });
  },
});

export const placePointsImporter = importerOf(
  'place-points',
  tableLayout(z.object({ ...description, lat: latitudeCell, lng: longitudeCell }), {
    lat: ['lat', '위도'],
    lng: ['lng', '경도'],
  }),
  (row) => ({ ...row, outline: null }),
);

export const placeAreasImporter = importerOf(
  'place-areas',
  featureLayout(z.object({ ...description, geometry: pointOrOutline })),
  ({ geometry, ...row }) =>
    geometry.type === 'Point'
      ? { ...row, lng: geometry.coordinates[0]!, lat: geometry.coordinates[1]!, outline: null }
      : { ...row, ...centreOf(geometry), outline: geometry },
);
