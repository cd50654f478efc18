import { listNews } from '@apt/contract/api/news';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { RefreshControl, Share } from 'react-native';
import { feedRows } from '@/screens/news/feedRows';
import { NewsFeed } from '@/screens/news/NewsFeed';
import { shareArticle } from '@/screens/news/storyActions';
import { installFakeApi } from './support/fakeApi';
import { renderInApp } from './support/render';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));
jest.mock('expo-router', () => ({ useIsFocused: () => false, useScrollToTop() {} }));

const SLOW = { timeout: 20_000 };
const story = (id, publishedAt = '2026-03-01T00:00:00.000Z') => ({
  ...{ id, publishedAt, title: `Story ${id}`, source: 'Gaon', url: `https://news.example/${id}` },
  ...{ summary: null, topics: [], places: [], properties: [], others: [] },
});
const pageOf = (items, top = []) => ({
  ...{ items, top, total: items.length, nextCursor: null },
  ...{ latestId: '9', newestAt: items[0].publishedAt, polled: true },
});

it('lists the top stories once, and the rest by Korean day', () => {
  const [top, afterMidnight, before] = ['15:30', '15:00', '14:59'].map((time, id) =>
    story(`${id}`, `2026-03-01T${time}:00.000Z`),
  );
  expect(feedRows([pageOf([top, afterMidnight], [top]), pageOf([before])]).map(({ key }) => key)).toEqual([
    'top',
    '0',
    '2026-03-02',
    '1',
    '2026-03-01',
    '2',
  ]);
});

it('opens a story in the in-app browser, marks it read, and refreshes on a pull', async () => {
  const items = [story('1')];
  installFakeApi().on(listNews, () => pageOf(items));
  renderInApp(<NewsFeed choices={{}} onChange={() => {}} />);

  fireEvent.press(await screen.findByText('Story 1', {}, SLOW));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://news.example/1', expect.anything());
  expect(screen.getByRole('link', { name: 'Story 1, Gaon · 1 Mar 2026 · Read' })).toBeTruthy();

  items.unshift(story('2'));
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByText('Story 2', {}, SLOW);
});

it('shares the title and the link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await shareArticle(story('1'));
  expect(share).toHaveBeenCalledWith({ title: 'Story 1', message: 'Story 1\nhttps://news.example/1' });
});
