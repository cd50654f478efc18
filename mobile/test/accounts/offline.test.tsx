import { getProperty } from '@apt/contract/api/properties';
import { DAY_MS } from '@apt/contract/dates';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { useSession } from '@/store/session';
import { closeApp, freshInstall, onDisk, openApp, pass, press, settle, type } from './app';

const api = freshInstall();
const BANNER = 'Offline · showing saved data';
const toast = () => screen.queryAllByText('This could not be loaded').length === 2;

it('opens a viewed property after a restart without the server, dated once it is a day old', async () => {
  jest.setSystemTime(new Date('2026-03-01T23:30:00+09:00'));
  await openApp('/property');
  await closeApp();

  api.fail('offline');
  jest.setSystemTime(Date.now() + DAY_MS + 60_000);
  await openApp('/property');
  for (const text of [BANNER, '가람마을', 'Updated 1 Mar 2026']) expect(screen.getByText(text)).toBeTruthy();

  api.recover();
  await pass(3000);
  await settle();
  expect([screen.queryByText(BANNER), screen.queryByText(/^Updated/)]).toEqual([null, null]);
});

it('says offline where nothing is saved, and loads by itself once the server is back', async () => {
  api.fail('offline');
  await openApp('/property');
  expect(screen.getByText(/You are offline/)).toBeTruthy();
  expect(screen.queryByText('Try again')).toBeNull();
  api.recover();
  await pass(3000);
  expect(screen.getByText('가람마을')).toBeTruthy();
});

it('offers a retry on a 503, which is not being offline', async () => {
  api.fail(503);
  await openApp('/property');
  expect([toast(), screen.queryByText(BANNER)]).toEqual([true, null]);
  api.recover();
  await press('Try again');
  expect(screen.getByText('가람마을')).toBeTruthy();
});

it('waits 15 seconds for a slow server before offering a retry', async () => {
  api.fail('timeout', getProperty);
  await openApp('/property');
  await pass(13_500);
  expect([toast(), screen.queryAllByLabelText('Loading').length]).toEqual([false, 1]);
  await pass(500);
  expect(toast()).toBe(true);
});

it('turns off the reachability test with which NetInfo would call a third party', async () => {
  await openApp('/');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

describe('when real data replaces the demo', () => {
  beforeEach(async () => {
    api.state.demo = true;
    api.signIn();
    await openApp('/property');
    expect(await onDisk()).toContain('가람마을');
  });

  async function expectNothingOfTheDemo() {
    expect([screen.getPathname(), useSession.getState().session, api.state.reports]).toEqual(['/', null, []]);
    expect(await onDisk()).not.toContain('가람마을');
    expect([screen.queryByText(/^Demo data/), screen.queryByLabelText('Password')]).toEqual([null, null]);
  }

  it('drops the answers, the session and the queue on reconnecting', async () => {
    await press('Report');
    api.fail('offline');
    await type(/^Correct price/, '120000');
    await press('Send report');

    Object.assign(api.state, { demo: false, session: null });
    api.recover();
    await pass(3000);
    await settle();
    await expectNothingOfTheDemo();
  });

  it('notices with the very next answer', async () => {
    Object.assign(api.state, { demo: false, session: null });
    await press('Watch');
    await expectNothingOfTheDemo();
  });
});
