import { getMapLayer, getMapPrices, levelAtZoom } from '@apt/contract/api/map';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { StaticMapView } from '@/components/map/StaticMapView';
import { MapScreen } from '@/screens/map/MapScreen';
import { setFilters } from '@/store/filters';
import { useMapSettings } from '@/store/map';
import { useToasts } from '@/store/toast';
import { installFakeApi } from '../support/fakeApi';
import { renderInApp } from '../support/render';
import { router } from 'expo-router';

jest.mock('@/components/map/MapView', () => ({
  MapView: require('@/components/map/StaticMapView').StaticMapView,
}));
jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useLocalSearchParams: () => ({}) }));
jest.mock('expo-location');

const HERE = { lat: 37.5, lng: 127.06 };
const figure = {
  type: 'apartment',
  kind: 'sale',
  value: 387_500,
  monthlyRent: null,
  perArea: false,
  old: false,
};
const pin = (id, name, deal) => ({
  id,
  name,
  ...HERE,
  deal: deal && { ...figure, size: 84, dealDate: '2026-05-30', offMarket: false, ...deal },
});
const PINS = [
  pin('1', '가람', {}),
  pin('2', '옛터', { old: true, dealDate: '2019-01-02', offMarket: true }),
  pin('3', '임대', { kind: 'lease' }),
  pin('4', '새터', null),
];
const SEOUL = {
  code: '11',
  name: '서울특별시',
  nameEn: 'Seoul',
  ...HERE,
  count: 4,
  focus: HERE,
  typical: figure,
  yearChangePct: -2.5,
};

const pass = async (ms = 500) => {
  for (let turn = 0; turn < 3; turn++) await act(() => jest.advanceTimersByTimeAsync(ms));
};
const press = (name) => (fireEvent.press(screen.getByRole('button', { name })), pass());
const markers = () => screen.UNSAFE_getByType(StaticMapView).props.markers;

async function openMap(settings = {}, language = 'en') {
  useMapSettings.setState({ position: { ...HERE, zoom: 15 }, layers: [], ...settings });
  renderInApp(<MapScreen />, language);
  await pass();
}

let api;
beforeEach(() => {
  jest.useFakeTimers();
  setFilters({});
  useToasts.setState({ toasts: [] });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  api = installFakeApi();
  api.on(getMapPrices, ({ query: { zoom, metric, type } }) => ({
    level: levelAtZoom(zoom),
    metric,
    bubbles: zoom < 9 ? [SEOUL] : [],
    pins: zoom >= 14 && !type ? PINS : [],
    omitted: 0,
    unplaced: [],
    stations: [],
    connected: true,
  }));
});

it('opens on the nation when location is denied, and zooms into a bubble', async () => {
  await openMap({ position: null });
  expect(useToasts.getState().toasts[0].message).toMatch('Location is not allowed');
  await press(/^Seoul, ₩3.88B, ▼ 2.5%/);
  expect(useMapSettings.getState().position).toMatchObject({ zoom: 11, lng: expect.closeTo(HERE.lng) });
});

it('writes exact sale prices, ages old ones, and leaves the rest as dots', async () => {
  await openMap({}, 'ko');
  expect(markers()).toMatchObject([
    { minor: false, look: { value: '38억 7,500', caption: '84㎡', faded: false } },
    { minor: false, look: { caption: '84㎡ · 직거래 · 2019', faded: true } },
    { minor: true, look: { caption: '전세 · 84㎡' } },
    { minor: true, look: { caption: '거래 없음' } },
  ]);
  await press(/^가람/);
  expect(router.push).toHaveBeenCalledWith({ pathname: '/property/[id]', params: { id: '1', size: 84 } });
});

it('keeps its pins while the next ones load', async () => {
  await openMap();
  api.fail('timeout');
  act(() => setFilters({ type: 'land' }));
  await pass();
  expect([api.calls.length, markers().length]).toEqual([2, 4]);
});

it('offers to clear filters that match nothing', async () => {
  setFilters({ type: 'land' });
  await openMap();
  expect(markers()).toEqual([]);
  await press('Clear filters');
  expect(markers()).toHaveLength(4);
});

it('names a tapped item of a layer, and says which layer has no source', async () => {
  const academy = [{ id: '1', ...HERE, name: '대치동', category: 'academyDistrict', count: 32 }];
  for (const [layer, items] of Object.entries({ academy, school: [] })) {
    const view = { layer, items, total: items.length, connected: items.length > 0 };
    api.on({ ...getMapLayer, path: `/map/layers/${layer}`, params: undefined }, () => view);
  }
  await openMap({ layers: ['academy', 'school'] });
  await press(/^대치동/);
  expect(screen.getByText('Academy district · 32 academies')).toBeOnTheScreen();
  expect(screen.getByText('Schools · no source')).toBeOnTheScreen();
});

it.each([
  ['in Busan', async () => ({ coords: { latitude: 35.1, longitude: 129 } }), 129, undefined],
  [
    'in Paris',
    async () => ({ coords: { latitude: 48.9, longitude: 2.3 } }),
    HERE.lng,
    expect.stringMatching('outside Korea'),
  ],
  [
    'in Fukuoka',
    async () => ({ coords: { latitude: 33.6, longitude: 130.4 } }),
    HERE.lng,
    expect.stringMatching('outside Korea'),
  ],
  ['that never comes', () => new Promise(() => {}), HERE.lng, expect.stringMatching('could not be found')],
])('locates with a fix %s', async (_, fix, lng, toast) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockImplementation(fix);
  await openMap();
  await press('Locate me');
  await pass(3000);
  expect(useMapSettings.getState().position.lng).toBeCloseTo(lng);
  expect(useToasts.getState().toasts[0]?.message).toEqual(toast);
  expect(screen.queryAllByText('You are here')).toHaveLength(toast ? 0 : 1);
});
