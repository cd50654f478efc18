import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MapView } from '@/components/map/MapView';
import { renderInApp } from '../support/render';

// Only Metro can list and resolve bundled files.
jest.mock('@/components/map/tiles/bundledTiles', () => ({ isBundled: () => true, bundledAsset: () => 1 }));
jest.mock('@/components/map/tiles/readAsset', () => ({
  readJsonAsset: async () => ({ shapes: { land: 'M0 0h4096v4096z' }, labels: [], credit: '© Invented' }),
}));

const START = { lat: 37.5, lng: 127, zoom: 15 };
const POINTS_PER_DEGREE = (256 * 2 ** 15) / 360;
const onRegionChange = jest.fn();

async function positionAtRest() {
  for (let turn = 0; turn < 2; turn++) await act(() => jest.advanceTimersByTimeAsync(1000));
  return onRegionChange.mock.lastCall[0].position;
}
const fire = (gesture, events) => act(() => fireGestureHandler(getByGestureTestId(`map-${gesture}`), events));

beforeEach(async () => {
  jest.useFakeTimers();
  const props = { markers: [], covered: { top: 0, bottom: 0, width: 0 }, onSelect() {}, onRegionChange };
  renderInApp(<MapView initialPosition={START} creditBottom={0} {...props} />);
  await positionAtRest();
});

it('draws tiles with their credit', () => {
  expect(screen.getAllByTestId('map-cell', { includeHiddenElements: true }).length).toBeGreaterThan(4);
  expect(screen.getByText('© Invented')).toBeOnTheScreen();
});

it.each([
  ['stops with a slow finger', 0, 100],
  ['coasts on after a fling', -2400, 580],
])('%s', async (_, velocityX, points) => {
  fire('pan', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: -100 },
    { state: State.END, velocityX },
  ]);
  expect(((await positionAtRest()).lng - START.lng) * POINTS_PER_DEGREE).toBeCloseTo(points);
});

it('zooms by a pinch and by a double tap', async () => {
  fire('tap', [{ x: 100, y: 300 }]);
  fire('tap', [{ x: 104, y: 298 }]);
  expect((await positionAtRest()).zoom).toBe(16);
  fire('pinch', [
    { state: State.BEGAN },
    { state: State.ACTIVE, scale: 1 },
    { scale: 0.25 },
    { state: State.END },
  ]);
  expect((await positionAtRest()).zoom).toBe(14);
});
