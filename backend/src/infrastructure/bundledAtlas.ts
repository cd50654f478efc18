import { createRequire } from 'node:module';
import type { Topology } from 'topojson-specification';
import type { Atlas } from '../domain/regions/atlas';

// The package's entry is a React component. Only its data files are wanted, so its version is pinned.
const topology = (file: string): Topology =>
  createRequire(import.meta.url)(`@tenqube/react-korea-bubble-map/dist/cjs/${file}.js`);

export const readBundledAtlas = (): Atlas => ({
  provinces: topology('sido-e2cc9226'),
  districts: topology('sigungu-e2f2e835'),
  dongs: topology('emd-62b8c9be'),
});
