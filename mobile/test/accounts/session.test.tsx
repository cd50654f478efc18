import { addWatch, changeWatch } from '@apt/contract/api/watches';
import { screen } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { FakeRefusal } from '../support/fakeRoutes';
import { closeApp, freshInstall, onDisk, openApp, press, signInAtPrompt } from './app';

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const api = freshInstall();

it('asks a guest to sign in, and then saves the watch', async () => {
  await openApp('/property');
  await press('Watch');
  await signInAtPrompt(' MinJi@example.com ', 'not the password');
  expect(screen.getByText('The email or password is wrong')).toBeTruthy();
  expect(api.calls.filter((call) => /watches|alerts|reports|device/.test(call))).toEqual([]);

  await signInAtPrompt(' MinJi@example.com ');
  expect(api.state.session.user.email).toBe('minji@example.com');
  expect(api.state.watches).toMatchObject([{ propertyId: '1' }]);
  expect(screen.getByLabelText('Stop watching')).toBeTruthy();
  expect(setItemAsync).toHaveBeenLastCalledWith('session', expect.stringContaining(api.state.session.token));
  expect(await onDisk()).not.toContain(api.state.session.token);
});

it('forgets the action when the prompt is closed', async () => {
  await openApp('/property');
  await press('Watch');
  await press('Close');
  await press('Report');
  await signInAtPrompt();
  expect([screen.getPathname(), api.state.watches]).toEqual(['/report', []]);
});

it('returns to the prompt on a 401, and resumes', async () => {
  api.signIn();
  await openApp('/property');
  api.state.session = null;
  await press('Watch');
  expect(screen.getByText('Your session has ended. Please sign in again.')).toBeTruthy();
  await signInAtPrompt();
  expect(api.state.watches).toHaveLength(1);
});

it('says when the watchlist is full', async () => {
  api.signIn();
  api.on(addWatch, () => Promise.reject(new FakeRefusal(409, 'watch_limit')));
  await openApp('/property');
  await press('Watch');
  expect(screen.getByText(/holds 50 properties at most/)).toBeTruthy();
  expect(screen.getByLabelText('Watch')).toBeTruthy();
});

describe('with a watch', () => {
  beforeEach(async () => {
    api.signIn();
    await openApp('/property');
    await press('Watch');
    await closeApp();
  });

  it('puts back a toggle that could not be saved, and saves it from the toast', async () => {
    await openApp('/watchlist');
    api.fail(503, changeWatch);
    await press('New deals', 'switch');
    expect(screen.getByRole('switch', { name: 'New deals' })).toBeChecked();

    api.recover();
    await press('Try again');
    expect(screen.getByRole('switch', { name: 'New deals' })).not.toBeChecked();
    expect(api.state.watches).toMatchObject([{ notifyDeals: false, notifyListings: true }]);
  });

  it('opens the watchlist offline after a restart', async () => {
    api.fail('offline');
    await openApp('/watchlist');
    expect(screen.getByText('₩1.25B')).toBeTruthy();
  });

  it('revokes the session and clears the watchlist from the device on signing out', async () => {
    expect(await onDisk()).toContain('notifyDeals');
    await openApp('/account');
    await press('Sign out');
    expect(api.state.session).toBeNull();
    expect(await onDisk()).not.toContain('notifyDeals');
    expect(screen.queryByLabelText('Password')).toBeNull();
  });
});
