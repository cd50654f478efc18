import { listStats } from '@apt/contract/api/statistics';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { callApi } from '@/lib/api/client';
import { findAnswer, SHELF_LIMITS, shelveAnswer } from '@/lib/offline/answerShelf';
import { reportForm } from '@/screens/reports/reportForm';
import { createDeviceStore } from '@/store/deviceStore';
import { installFakeApi } from '../support/fakeApi';
import { fakeRoutes } from '../support/fakeRoutes';

it('has fixed records in the fake API that fit the contract', async () => {
  const api = installFakeApi();
  const reads = fakeRoutes(api.state).filter(
    ([{ method, access }]) => method === 'get' && access === 'public',
  );
  const replies = await Promise.allSettled(
    reads.map(([endpoint]) =>
      callApi(endpoint, {
        params: { id: '1' },
        query: endpoint === listStats ? { regionCode: '11680' } : {},
      }),
    ),
  );
  expect(api.breaches).toEqual([]);
  expect(replies.map(({ status }) => status)).toEqual(Array(10).fill('fulfilled'));
});

describe('the offline cache', () => {
  beforeEach(() => AsyncStorage.clear());
  const shelve = (updatedAt, data, personal = false) =>
    shelveAnswer({ hash: `query ${updatedAt}`, updatedAt, personal }, data);
  const isKept = async (updatedAt) => (await findAnswer(`query ${updatedAt}`)) !== undefined;

  it('stays within its bytes by dropping the oldest, and the user’s own lists last', async () => {
    await shelve(0, 'the watchlist', true);
    for (let turn = 1; turn <= 12; turn++) await shelve(turn, '가'.repeat(150_000));
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Buffer.byteLength(rows.map(([, text]) => text).join(''))).toBeLessThan(SHELF_LIMITS.totalBytes);
    expect(await Promise.all([0, 5, 6, 12].map(isKept))).toEqual([true, false, true, true]);
  });

  it('stays within its number of answers', async () => {
    for (let turn = 0; turn <= SHELF_LIMITS.answers; turn++) await shelve(turn, turn);
    expect([(await AsyncStorage.getAllKeys()).length, await isKept(0)]).toEqual([
      SHELF_LIMITS.answers,
      false,
    ]);
  });

  it('skips an answer that Android could not read back, and survives a full disk', async () => {
    await shelve(1, '가'.repeat(700_000));
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await shelve(2, 'small');
    await shelve(3, 'small');
    expect(await Promise.all([1, 2, 3].map(isKept))).toEqual([false, false, true]);
  });
});

it.each([
  ['dealDate', '20250310', '2025-03-10'],
  ['dealDate', '2025. 3. 1.', '2025-03-01'],
  ['dealDate', '2025년 3월 10일', '2025-03-10'],
  ['dealDate', ' ', undefined],
  ['dealDate', '2025111', 'refused'],
  ['dealDate', '20250230', 'refused'],
  ['dealDate', '20990101', 'refused'],
  ['areaM2', '1,084.97', 1084.97],
  ['areaM2', '84,97', 'refused'],
  ['claimedPrice', ' 125,000 ', 125_000],
  ['claimedPrice', '12.5', 'refused'],
  ['claimedPrice', '', 'refused'],
])('reads a report’s %s typed as %j', (field, typed, expected) => {
  const { success, data } = reportForm.shape[field].safeParse(typed);
  expect(success ? data : 'refused').toBe(expected);
});

it('starts with the defaults when what was stored cannot be read', async () => {
  await AsyncStorage.setItem('damaged', '{"state":');
  const store = createDeviceStore('damaged', { count: 3 });
  await store.persist.rehydrate();
  expect([store.persist.hasHydrated(), store.getState()]).toEqual([true, { count: 3 }]);
});
