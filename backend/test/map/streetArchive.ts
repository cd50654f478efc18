import { PbfWriter } from 'pbf';
import { zxyToTileId } from 'pmtiles';

function encoded(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return Buffer.from(pbf.finish());
}

/** A layer of one feature, by the field numbers of the vector tile specification. */
const layer = (name, type, geometry, properties) =>
  encoded((pbf) => {
    pbf.writeStringField(1, name);
    pbf.writeMessage(2, () => {
      pbf.writePackedVarint(
        2,
        Object.keys(properties).flatMap((_, at) => [at, at]),
      );
      pbf.writeVarintField(3, type);
      pbf.writePackedVarint(4, geometry);
    });
    for (const [key, value] of Object.entries(properties)) {
      pbf.writeStringField(3, key);
      pbf.writeMessage(4, () => pbf.writeStringField(1, value));
    }
  });

const [MOVE, LINE_TO] = [9, 10];

/** A PMTiles 3 file whose every tile has a road from (100, 200) to (1100, 200), and a station at (50, 60). */
export function streetArchive(addresses, { roads = 'transportation', tileType = 1 } = {}) {
  const tile = encoded((pbf) => {
    pbf.writeBytesField(3, layer(roads, 2, [MOVE, 200, 400, LINE_TO, 2000, 0], { class: 'primary' }));
    pbf.writeBytesField(
      3,
      layer('poi', 1, [MOVE, 100, 120], { class: 'railway', 'name:latin': '가람(시청)' }),
    );
  });
  const ids = addresses.map(({ level, column, row }) => zxyToTileId(level, column, row));
  const directory = encoded((pbf) => {
    const steps = ids.map((id, at) => id - (ids[at - 1] ?? 0));
    const runsLengthsAndOffsets = [1, tile.length, 1].flatMap((value) => ids.map(() => value));
    for (const value of [ids.length, ...steps, ...runsLengthsAndOffsets]) pbf.writeVarint(value);
  });
  const metadata = Buffer.from(JSON.stringify({ attribution: '<a href="/">&copy; Invented Streets</a>' }));
  const sections = [directory, metadata, Buffer.alloc(0), tile];

  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  let offset = header.length;
  for (const [at, { length }] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + 16 * at);
    header.writeUInt32LE(length, 16 + 16 * at);
    offset += length;
  }
  const uncompressed = 1;
  header.set([uncompressed, uncompressed, tileType, addresses[0].level, addresses.at(-1).level], 97);
  return Buffer.concat([header, ...sections]);
}
