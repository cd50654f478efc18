// Import this before the app. It brings Jest nearer to a phone.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const part of Object.getOwnPropertyNames(Intl)) if (!IN_HERMES.includes(part)) delete Intl[part];

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '-i', 'src/theme/tailwind.css'],
  {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** Gives class names their styles, as Metro does. */
beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
});

const mockAnimations = new Set();
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const noting = (name) => [
    name,
    (...args) => {
      for (const arg of args) if (typeof arg === 'function') mockAnimations.add(arg);
      return reanimated[name](...args);
    },
  ];
  const hooks = ['useAnimatedStyle', 'useDerivedValue', 'useAnimatedReaction'].map(noting);
  return { __esModule: true, ...reanimated, ...Object.fromEntries(hooks) };
});

/** The functions that a worklet calls and that are not worklets. On a phone each is a crash; elsewhere none shows. */
function strayCalls(worklet) {
  if (!worklet.__workletHash) return [`${worklet}`.slice(0, 120)];
  if (worklet.__initData.location.includes('node_modules')) return [];
  return Object.entries(worklet.__closure)
    .filter(([name]) => new RegExp(`(?<![.\\w])${name}\\(`).test(worklet.__initData.code))
    .flatMap(([name, called]) => {
      if (isOfTheLibraries(called)) return [];
      return called?.__workletHash ? strayCalls(called) : [name];
    });
}

const isOfTheLibraries = (value) =>
  [require('react-native-reanimated'), require('react-native-worklets')].some(
    (library) => value !== undefined && Object.values(library).includes(value),
  );

/** Of every animation so far, and of these gestures. */
export function callsOffTheUiThread(gestures) {
  const handlers = gestures
    .flatMap((gesture) => gesture.toGestureArray())
    .filter(({ config }) => !config.runOnJS)
    .flatMap(({ handlers }) => Object.values(handlers).filter((handler) => typeof handler === 'function'));
  const worklets = [...mockAnimations, ...handlers];
  mockAnimations.clear();
  return [...new Set(worklets.flatMap(strayCalls))];
}
