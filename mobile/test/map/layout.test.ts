import { unproject } from '@apt/contract/mercator';
import { cross, range } from 'd3-array';
import { PixelRatio } from 'react-native';
import { cameraAt, offsetFrom, worldSize, zoomedAbout } from '@/components/map/camera';
import { dotOrOutlineAt, markerAt } from '@/components/map/hitTest';
import { shortPropertyName, shortRegionName } from '@/components/map/names';
import { layOutScene } from '@/components/map/scene';
import { cellsOf } from '@/components/map/tiles/cells';

const frame = { ...cameraAt({ lat: 37.5, lng: 127, zoom: 15 }), width: 390, height: 844 };
const covered = { top: 140, bottom: 136, width: 390 };

const placeAt = (x, y) => ({ x: frame.x + x / worldSize(15), y: frame.y + y / worldSize(15) });
const PIN = { shape: 'pin', value: '38억 7,500', caption: '84㎡', name: '가람마을' };
const BUBBLE = { shape: 'bubble', name: '서울', value: '12.9억', note: '▲ 1.0%' };
const marker = (key, x, y, more = {}) => ({ key, ...unproject(placeAt(x, y)), look: PIN, ...more });
const label = (text, x, y, kind = 'dong') => ({
  key: text,
  ...placeAt(x, y),
  look: { shape: 'label', text, kind, angle: 0 },
});
const layOut = (content) =>
  layOutScene(frame, { markers: [], labels: [], textScale: 1, covered, ...content });
const keysOf = ({ placed, dots }) => [placed.map(({ key }) => key), dots.map(({ marker }) => marker.key)];

it.each([1, 1.3])(
  'lets nothing overlap in a crowd, or lie under the controls, at text scale %d',
  (textScale) => {
    const spot = (n) => [((n * 137) % 600) - 300, ((n * 251) % 1000) - 500];
    const looks = [{}, { look: BUBBLE, isArea: true }, { look: { shape: 'badge', count: 12 } }];
    const { placed, dots } = layOut({
      textScale,
      markers: range(300).map((n) => marker(`${n}`, ...spot(n), looks[n % 3])),
      labels: range(300, 400).map((n) => label(`${n}동`, ...spot(n))),
    });
    const controls = [
      { left: -195, top: -422, width: 390, height: 140 },
      { left: -195, top: 286, width: 390, height: 136 },
    ];
    const boxes = [...placed.map(({ box }) => box), ...controls];
    const isBefore = (a, b) => a.left + a.width <= b.left || a.top + a.height <= b.top;
    expect(cross(boxes, boxes).filter(([a, b]) => a !== b && !isBefore(a, b) && !isBefore(b, a))).toEqual([]);
    expect(Math.min(placed.length, dots.length)).toBeGreaterThan(30);
  },
);

it('makes the smaller of two a dot, which a tap turns into its pin', () => {
  const markers = [marker('large', 0, 0), marker('small', 60, 0)];
  const scene = layOut({ markers });
  expect(keysOf(scene)).toEqual([['large'], ['small']]);
  expect(markerAt(scene, placeAt(0, -20)).key).toBe('large');
  expect([markerAt(scene, placeAt(70, 10)), dotOrOutlineAt(scene, placeAt(70, 10)).key]).toEqual([
    undefined,
    'small',
  ]);
  expect(keysOf(layOut({ markers, selectedKey: 'small' }))).toEqual([['small'], ['large']]);
});

it('gives a minor marker no room until it is selected', () => {
  const markers = [marker('rental', 0, 0, { minor: true }), marker('sold', 60, 0)];
  expect(keysOf(layOut({ markers }))).toEqual([['sold'], ['rental']]);
  expect(keysOf(layOut({ markers, selectedKey: 'rental' }))[0]).toEqual(['rental']);
});

it('names every province once, beside a bubble if need be', () => {
  const scene = layOut({
    markers: [marker('bubble', 0, 0, { look: BUBBLE })],
    labels: ['서울', '경기', '인천', '경기'].map((name) => label(name, 2, 2, 'province')),
  });
  expect(keysOf(scene)[0]).toEqual(['bubble', '경기', '인천']);
});

it('shortens names as maps do', () => {
  expect(['서울특별시', '경상남도', '전북특별자치도', 'Gyeonggi-do', '강남구'].map(shortRegionName)).toEqual([
    '서울',
    '경남',
    '전북',
    'Gyeonggi',
    '강남구',
  ]);
  expect(
    ['가람아파트(101동)', '가람(2단지)', '가람마을푸른언덕숲속4단지', '(12-3)'].map(shortPropertyName),
  ).toEqual(['가람', '가람2단지', '가람마을푸…4단지', '(12-3)']);
});

it('keeps the ground under the fingers still in a zoom', () => {
  const { x, y } = offsetFrom(zoomedAbout(frame, 1.7, { x: 295, y: 222 }, frame), placeAt(100, -200));
  expect([Math.round(x), Math.round(y)]).toEqual([100, -200]);
});

it('cuts the base map into bitmaps that a phone can hold, at every zoom', () => {
  for (const zoom of range(6, 18.1, 0.1)) {
    const [{ level }] = cellsOf({ ...frame, zoom }, 0);
    expect((worldSize(zoom) / 2 ** level) * PixelRatio.get()).toBeLessThanOrEqual(1280);
  }
});
