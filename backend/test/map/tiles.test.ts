import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { project } from '@apt/contract/mercator';
import { tileFileName } from '@apt/contract/tiles';
import { describe, expect, it } from 'vitest';
import { buildTiles } from '../../src/usecase/basemap/buildTiles';
import { loadFiles, seoulFiles } from '../support/loadFiles';
import { describeOnRealData } from '../support/realData';
import { serverForSuite } from '../support/testServer';
import { streetArchive } from './streetArchive';

const BUILD = { timeout: 300_000 };

function overDaechi(level) {
  const { x, y } = project({ lat: 37.4975, lng: 127.0653 });
  return { level, column: Math.floor(x * 2 ** level), row: Math.floor(y * 2 ** level) };
}

function tilesOf(server) {
  const folder = () => path.join(server.services.settings.STATE_DIR, 'tiles');
  return {
    build: () => buildTiles(server.services.settings, folder()),
    names: async () => (await readdir(folder())).filter((name) => name.endsWith('.tile')),
    read: async (level) =>
      JSON.parse(await readFile(path.join(folder(), tileFileName(overDaechi(level))), 'utf8')),
  };
}

describe('the base map', () => {
  const server = serverForSuite();
  const tiles = tilesOf(server);
  const addresses = [10, 11].map(overDaechi);

  it('is drawn from named outlines without a PMTiles file, once', BUILD, async () => {
    expect(await tiles.build()).toMatchObject({ withStreets: false });
    const { shapes, labels } = await tiles.read(10);
    expect(Object.keys(shapes)).toEqual(expect.arrayContaining(['land', 'patchA', 'districtEdge']));
    expect(labels.map(({ name }) => name)).toEqual(expect.arrayContaining(['강남구', '대치동']));
    expect(await tiles.build()).toBeNull();
  });

  it.each([
    ['pictures', streetArchive(addresses, { tileType: 2 })],
    ['OpenMapTiles', streetArchive(addresses, { roads: 'roads' })],
    ['cut short', streetArchive(addresses).subarray(0, -5)],
    ['damaged', streetArchive(addresses).subarray(0, 40)],
  ])('refuses a file, saying "%s"', async (cause, file) => {
    const { status, body } = await server.upload(file);
    expect([Math.floor(status / 100), body.error.message]).toEqual([4, expect.stringContaining(cause)]);
    expect(await tiles.build()).toBeNull();
  });

  it('gains streets, stations and their credit from a PMTiles file', BUILD, async () => {
    const file = streetArchive(addresses);
    expect(await loadFiles(server, file, file)).toMatchObject([{ added: 1 }, { unchanged: 1 }]);
    const { count, withStreets } = await tiles.build();
    expect([count, withStreets]).toEqual([(await tiles.names()).length, true]);
    expect(await tiles.read(11)).toMatchObject({
      shapes: { avenue: 'M100 200l1000 0' },
      labels: expect.arrayContaining([{ kind: 'station', name: '가람', x: 50, y: 60 }]),
      credit: '© Invented Streets',
    });
  });
});

describeOnRealData("Seoul's base map", () => {
  const server = serverForSuite();

  it('has buildings and its credit, within 25 MB', BUILD, async () => {
    await loadFiles(server, ...(await seoulFiles('basemap')));
    expect((await tilesOf(server).build()).bytes).toBeLessThan(25e6);
    const { shapes, credit } = await tilesOf(server).read(14);
    expect(Object.keys(shapes)).toEqual(expect.arrayContaining(['building', 'avenue', 'subway', 'park']));
    expect(credit).toContain('OpenStreetMap');
  });
});
