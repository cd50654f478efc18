import { collectPushes } from '@apt/contract/api/alerts';
import { act, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { createBackendPushChannel } from '@/lib/push/backendPushChannel';
import { createLocalPushChannel } from '@/lib/push/localPushChannel';
import { askForNotifications } from '@/lib/push/notifications';
import { scheduleNotificationAsync } from '../support/fakeNotifications';
import { freshInstall, openApp, pass, press, settle } from './app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

const api = freshInstall();
const message = { id: '7', propertyId: '1', kind: 'listing', body: '가람마을: listings rose from 3 to 4' };
const raiseAlert = () =>
  api.state.alerts.push({
    ...message,
    userId: '1',
    createdAt: '2025-03-12T16:00:00.000Z',
    read: false,
    deal: null,
  });
const notified = () => scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.body);

beforeEach(() => {
  scheduleNotificationAsync.mockClear();
  isRunningInExpoGo.mockReturnValue(false);
  api.signIn();
});

it('registers the device, and shows a push and its unread alert', async () => {
  const push = createLocalPushChannel();
  await openApp('/watchlist?tab=alerts', push);
  expect(api.state.device).toEqual({ pushToken: 'local-push-token', platform: Platform.OS });

  raiseAlert();
  push.emit(message);
  await settle();
  expect(notified()).toEqual([message.body]);
  for (const text of ['Alerts (1)', message.body, '13 Mar 2025 01:00'])
    expect(screen.getByText(text)).toBeTruthy();
  await press('Mark all as read');
  expect(screen.queryByText('Unread')).toBeNull();
});

it('shows a push in Expo Go: on Android within the app, since the notifications package cannot load there', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  const push = createLocalPushChannel(askForNotifications);
  await openApp('/', push);
  act(() => push.emit(message));
  const [inApp, bySystem] = [screen.queryAllByText(message.body).length, notified().length];
  expect([inApp, bySystem]).toEqual(Platform.OS === 'android' ? [1, 0] : [0, 1]);
});

it('keeps the inbox current with notifications denied', async () => {
  await openApp(
    '/watchlist?tab=alerts',
    createLocalPushChannel(() => false),
  );
  raiseAlert();
  await pass(30_000);
  expect([api.state.device, screen.queryAllByText('Alerts (1)').length]).toEqual([null, 1]);
});

it('stops push when the account is deleted', async () => {
  const push = createLocalPushChannel();
  await openApp('/account', push);
  await press('Delete account');
  await press('Delete my account for good');
  push.emit(message);
  expect([push.isRegistered(), notified()]).toEqual([false, []]);
});

it('catches up through the backend after a lost connection, showing each push once', async () => {
  let pending = [];
  api.on(collectPushes, async ({ body: { received } }) => {
    pending = pending.filter(({ id }) => !received.includes(Number(id)));
    const items = [...pending];
    if (items.length === 0) await new Promise((resolve) => setTimeout(resolve, 25_000));
    return { items };
  });
  await openApp('/', createBackendPushChannel());
  api.fail('offline');
  pending.push(message);
  await pass(60_000);
  expect(notified()).toEqual([]);

  api.recover();
  await pass(60_000);
  expect([notified(), pending]).toEqual([[message.body], []]);
});
