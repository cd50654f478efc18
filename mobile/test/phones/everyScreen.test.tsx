import { callsOffTheUiThread } from './asOnAPhone';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getWarnings } from 'react-native-css-interop/test';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { http } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { useSignInPrompt } from '@/store/signInPrompt';
import { colorSchemes } from '@/theme/colors';
import { addressOf, busySession, findSubjects, SCREENS } from '../../../e2e/support/screens';
import { startDemoServer } from './demoServer';

// Jest has no network of its own, no `require.context`, and no layout.
jest.mock('axios', () => jest.requireActual(require.resolve('axios').replace('browser', 'node')));
jest.mock('@/components/map/tiles/bundledTiles', () => ({ isBundled: () => false }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: async () => {} }));
jest.mock('expo-notifications', () => require('../support/fakeNotifications'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(150),
  };
});

const ROUTES = path.resolve(__dirname, '../../src/app');
const routes = Object.assign((file) => require(path.join(ROUTES, file)), {
  keys: () =>
    readdirSync(ROUTES, { recursive: true })
      .filter((file) => file.endsWith('.tsx'))
      .map((file) => `./${file.replaceAll(path.sep, '/')}`),
});

const PATIENT = { timeout: 60_000 };
// Answers arrive outside `act`, and react-native-modal still uses InteractionManager.
const HARMLESS = /\bact\(|InteractionManager has been deprecated/;
let server, subjects, session;

beforeAll(async () => {
  server = await startDemoServer();
  http.defaults.baseURL = server.baseURL;
  subjects = await findSubjects(server);
  session = await busySession(server, subjects.apartment);
}, 600_000);
afterAll(() => server?.stop());

afterEach(() => {
  queryClient.clear();
  useSignInPrompt.setState({ open: false });
  jest.restoreAllMocks();
});

async function loaded() {
  do await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  while (queryClient.isFetching() > 0);
}

async function open(shown, theme = 'light') {
  usePreferences.setState({ language: 'ko', theme });
  useSession.setState({ session: shown.signedIn ? session : null });
  render(<ExpoRoot context={routes} location={addressOf(shown, subjects)} />);
  await waitFor(() => screen.getAllByRole('button'), PATIENT);
  await loaded();
  if (!shown.press) return;
  const [role, name] = shown.press;
  fireEvent.press((await screen.findAllByRole(role, { name }, PATIENT))[0]);
  await loaded();
}

/** A browser draws text that lies straight in a view, and a phone refuses it. */
function looseText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseText);
}

it.each(Object.entries(SCREENS))('%s runs on the demo', async (_name, shown) => {
  const complaints = [];
  for (const level of ['error', 'warn'])
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(parts.join(' ').slice(0, 400)));
  await open(shown);

  expect(complaints.filter((complaint) => !HARMLESS.test(complaint))).toEqual([]);
  expect(screen.queryAllByText(/불러오지 못|문제가 생겼|오프라인/)).toHaveLength(0);
  expect(screen.queryAllByText(/이 주소에는 화면이 없어요/)).toHaveLength(
    shown === SCREENS['Not found'] ? 1 : 0,
  );
  expect([screen.toJSON()].flat().flatMap(looseText)).toEqual([]);
  const gestures = screen.UNSAFE_queryAllByType(GestureDetector).map(({ props }) => props.gesture);
  expect(callsOffTheUiThread(gestures)).toEqual([]);
});

it('would notice a gesture that calls plain JavaScript', () => {
  const plain = () => {};
  expect(callsOffTheUiThread([Gesture.Tap().onStart(() => plain())])).toEqual(['plain']);
});

it.each(['light', 'dark'])(
  'gives class names the %s colours, and uses none that phones lack',
  async (theme) => {
    await open(SCREENS['Watchlist: guest'], theme);
    const { accentTint, accentText } = colorSchemes[theme];
    const channels = accentTint.match(/\w\w/g).map((pair) => parseInt(pair, 16));
    expect(screen.getByRole('button', { name: '로그인' })).toHaveStyle({
      backgroundColor: `rgba(${channels.join(', ')}, 1)`,
      borderRadius: 16,
    });
    expect(screen.getByText('로그인')).toHaveStyle({ color: accentText, fontVariant: ['tabular-nums'] });
    expect([...getWarnings()]).toEqual([]);
  },
);
