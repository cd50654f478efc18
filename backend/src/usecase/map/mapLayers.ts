import type { LayerItem, LayerView, MapLayer, MapPrices, MapViewport } from '@apt/contract/api/map';
import { groups } from 'd3-array';
import { clusterAcademies } from '../../domain/map/academyClusters';
import { LayerIndex } from '../../domain/map/layerIndex';
import { readPlaces, readSchoolDistricts, readSchools, readZones } from '../../repository/map/layerRows';
import { cachedUntilChanged } from '../figures/cached';
import { loadDongLocator } from '../regions/regionDirectory';
import type { Services } from '../services';

async function academyItems(services: Services): Promise<LayerItem[]> {
  const { clusters, scattered } = clusterAcademies(await readPlaces(services.db, 'academy'));
  if (clusters.length === 0) return scattered;
  const dongAt = await loadDongLocator(services);
  const districts = clusters.map((cluster, index) => ({
    ...cluster,
    id: `cluster-${index}`,
    category: 'academyDistrict',
    name: dongAt(cluster.lat, cluster.lng)?.name ?? null,
  }));
  return [...districts, ...scattered];
}

const READERS: Record<MapLayer, (services: Services) => Promise<LayerItem[]>> = {
  school: async ({ db }) => [...(await readSchoolDistricts(db)), ...(await readSchools(db))],
  academy: academyItems,
  commercial: ({ db }) => readPlaces(db, 'commercial'),
  facilities: ({ db }) => readPlaces(db, 'facility'),
  development: ({ db }) => readZones(db),
};

const loadLayer = cachedUntilChanged(
  ['regions', 'places', 'schools', 'development'],
  async (services, layer: MapLayer) => new LayerIndex(await READERS[layer](services)),
);

const loadStations = cachedUntilChanged(['places'], async (services) => {
  const { items } = await loadLayer(services, 'facilities');
  return new LayerIndex(items.filter(({ category, name }) => category === 'subway' && name));
});

export async function stationsIn(services: Services, viewport: MapViewport): Promise<MapPrices['stations']> {
  const { items } = (await loadStations(services)).view(viewport);
  const byName = groups(items, ({ name }) => name!.replace(/\(.*/, ''));
  return byName.map(([name, [first]]) => ({ name, lat: first!.lat, lng: first!.lng }));
}

export async function viewLayer(
  services: Services,
  layer: MapLayer,
  viewport: MapViewport,
): Promise<LayerView> {
  const index = await loadLayer(services, layer);
  return { layer, ...index.view(viewport), connected: index.items.length > 0 };
}
