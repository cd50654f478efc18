import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Slot } from 'expo-router';
import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DataRoot } from '@/components/shell/DataRoot';
import { SignInSheet } from '@/components/shell/SignInSheet';
import { StatusStrips } from '@/components/shell/StatusStrips';
import { QueryView, Text, ToastOutlet, WideButton } from '@/components/ui';
import { WatchButton } from '@/components/watch/WatchButton';
import { useReportError } from '@/hooks/useReportError';
import { useProperty } from '@/lib/api/properties';
import { queryClient } from '@/lib/api/queryClient';
import { createLocalPushChannel } from '@/lib/push/localPushChannel';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { MyReportsScreen } from '@/screens/reports/MyReportsScreen';
import { ReportScreen } from '@/screens/reports/ReportScreen';
import { WatchlistScreen } from '@/screens/watchlist/WatchlistScreen';
import { eraseDeviceExcept } from '@/store/deviceStore';
import { drafts } from '@/store/drafts';
import { usePreferences } from '@/store/preferences';
import { useReportQueue } from '@/store/reportQueue';
import { useSession } from '@/store/session';
import { useSignInPrompt } from '@/store/signInPrompt';
import { useToasts } from '@/store/toast';
import { installFakeApi } from '../support/fakeApi';
import { transaction } from '../support/fakeRecords';
import { openSession, PASSWORD } from '../support/fakeRoutes';

jest.mock('expo-notifications', () => require('../support/fakeNotifications'));

// The router's test library swaps in Reanimated's mock, which lacks this hook.
require('react-native-reanimated').useReducedMotion = () => true;

function Property() {
  const report = useReportError();
  return (
    <>
      <QueryView query={useProperty('1')}>{({ name }) => <Text>{name}</Text>}</QueryView>
      <WatchButton propertyId="1" />
      <WideButton label="Report" onPress={() => report({ propertyId: '1', deal: transaction })} />
    </>
  );
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets answers arrive, sheets slide and what they start run. */
export async function settle() {
  for (let turn = 0; turn < 4; turn++) await pass(300);
}

/** The app's shell and account screens, with a small stand-in for Property Detail at `/property`. */
export async function openApp(initialUrl, push = createLocalPushChannel()) {
  const _layout = () => (
    <DataRoot push={push}>
      <StatusStrips>
        <Slot />
      </StatusStrips>
      <SignInSheet />
      <ToastOutlet />
    </DataRoot>
  );
  const screens = {
    property: Property,
    watchlist: WatchlistScreen,
    report: ReportScreen,
    reports: MyReportsScreen,
    account: AccountScreen,
  };
  renderRouter({ _layout, index: () => null, ...screens }, { initialUrl });
  await settle();
}

/** Closes the app, so that only what is on disk is left. */
export async function closeApp() {
  screen.unmount();
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  queryClient.clear();
  useToasts.setState({ toasts: [] });
  onlineManager.setOnline(true);
  await useReportQueue.setState({ queue: [] });
  await AsyncStorage.multiSet(disk);
  await useReportQueue.persist.rehydrate();
}

export const onDisk = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export async function signInAtPrompt(email = 'minji@example.com', password = PASSWORD) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

/** A fresh install and a fresh fake API for each test. */
export function freshInstall() {
  const api = { signIn: () => useSession.setState({ session: openSession(api.state, 'minji@example.com') }) };
  beforeEach(async () => {
    jest.useFakeTimers();
    Object.assign(api, installFakeApi());
    await eraseDeviceExcept();
    usePreferences.setState({ language: 'en' });
    useSession.setState({ session: null });
    useSignInPrompt.setState({ open: false }, true);
    drafts.clear();
    useToasts.setState({ toasts: [] });
  });
  afterEach(async () => {
    cleanup();
    queryClient.clear();
    await jest.runOnlyPendingTimersAsync();
    onlineManager.setOnline(true);
    expect(api.breaches).toEqual([]);
  });
  return api;
}
