import { koreanDate } from '@apt/contract/dates';
import type { apiClient } from '../../backend/test/support/apiClient';

type Api = ReturnType<typeof apiClient>;

export interface Screen {
  /** A `:name` stands for one of the ids that `findSubjects` gives. */
  path: string;
  /** What to press once it has loaded, named in both languages. */
  press?: [role: 'button' | 'tab' | 'checkbox', name: RegExp];
  signedIn?: boolean;
}

const sheet = (path: string, opener: RegExp): Screen => ({ path, press: ['button', opener] });

const STREET = '/?lat=:lat&lng=:lng&zoom=15';
const DETAIL = '/property/:apartment';

/** Every screen, tab and main sheet. */
export const SCREENS: Record<string, Screen> = {
  'Map of the country': { path: '/?lat=35.8&lng=127.75&zoom=6.9' },
  'Map of a street': { path: STREET },
  'Map: filters': sheet(STREET, /^(Filters|필터)$/),
  'Map: layers': sheet(STREET, /^(Layers and pins|지도 표시 설정)/),
  'Map: list': sheet(STREET, /^(Show as list|목록으로 보기)/),
  'Map: zone': { path: `${STREET}&layer=development&zone=:zone` },
  Search: { path: '/search' },
  'Search: no match': { path: '/search?q=qqqq' },
  'Search: order': sheet('/search', /^(Sort|정렬)/),
  Prices: { path: DETAIL },
  'Prices: monthly rent': { path: `${DETAIL}?kind=monthly` },
  'Prices: land': { path: '/property/:land' },
  'Prices: sizes': sheet(DETAIL, /^(Size|전용면적)/),
  'Prices: market price': sheet(DETAIL, /^(Market price|추정 시세)/),
  'Prices: table': sheet(DETAIL, /^(Show as a table|표로 보기)/),
  Forecast: { path: `${DETAIL}?tab=forecast` },
  Listings: { path: `${DETAIL}?tab=listings` },
  School: { path: `${DETAIL}?tab=school` },
  Registers: { path: '/property/:building?tab=registers' },
  Compare: { path: '/compare?a=:apartment&b=:rival' },
  'Compare: empty': { path: '/compare' },
  News: { path: '/news' },
  'News: story': sheet('/news', /^(More|더 보기): /),
  'News: my areas': { path: '/news', press: ['checkbox', /^(My areas|내 지역)/] },
  'News: saved': { path: '/news/saved' },
  Development: { path: '/news', press: ['tab', /^(Development|개발 정보)/] },
  Lottery: { path: '/lottery' },
  Offering: { path: '/lottery/:offering' },
  Auctions: { path: '/auctions' },
  'Auction case': { path: '/auctions/:auction' },
  More: { path: '/more', signedIn: true },
  Statistics: { path: '/statistics' },
  'Statistics: regions': sheet('/statistics?region=11', /^(Seoul|서울)/),
  'School Rankings': { path: '/schools' },
  'School district': { path: '/schools/:district' },
  'Watchlist: guest': { path: '/watchlist' },
  'Sign in': sheet('/account', /^(Sign in|로그인)$/),
  Watchlist: { path: '/watchlist', signedIn: true },
  Alerts: { path: '/watchlist?tab=alerts', signedIn: true },
  'Report Error': { path: '/report?propertyId=:apartment', signedIn: true },
  'My reports': { path: '/reports', signedIn: true },
  Account: { path: '/account', signedIn: true },
  'Account: deletion': { ...sheet('/account', /^(Delete account|계정 삭제)/), signedIn: true },
  'Customer center': { path: '/support' },
  Credits: { path: '/credits' },
  'Not found': { path: '/nowhere' },
};

/** The fullest records of a server, for the screens to show. One that it lacks is undefined. */
export async function findSubjects(api: Api): Promise<Record<string, string | undefined>> {
  const list = async (path: string, query?: Record<string, string>) =>
    (await api.get(path, query)).body.items;
  const [apartment, rival] = await list('/properties', { type: 'apartment', sort: 'households' });
  const buildings: { id: string; masked: boolean }[] = await list('/properties', { type: 'commercial' });
  return {
    apartment: apartment.id,
    lat: apartment.lat,
    lng: apartment.lng,
    rival: rival.id,
    land: (await list('/properties', { type: 'land' }))[0]?.id,
    building: buildings.find(({ masked }) => !masked)?.id,
    zone: (await list('/development', { kind: 'redevelopment' }))[0]?.id,
    offering: (await list('/lottery', { belowMarket: 'true' }))[0]?.id,
    auction: (await list('/auctions', { status: 'scheduled' }))[0]?.id,
    district: (await list('/school-districts', { level: 'middle' }))[0]?.id,
  };
}

export const addressOf = ({ path }: Screen, subjects: Record<string, string | undefined>): string =>
  path.replace(/:(\w+)/g, (_, name: string) => String(subjects[name]));

/** The session of a new user who has a watch, a report and, with a deal to cause it, an alert. */
export async function busySession(api: Api, propertyId: string, { withDeal = true } = {}) {
  const credentials = {
    email: `${Math.random().toString(36).slice(2)}@example.com`,
    password: 'a long password',
  };
  const { body: session } = await api.post('/auth/signup', credentials);
  const deal = { propertyId, kind: 'lease', dealDate: koreanDate(new Date()), areaM2: 84.5 };
  const price = 70_000 + Number(session.user.id);
  await api.as(session.token).post('/watches', { propertyId });
  await api.as(session.token).post('/reports', { ...deal, claimedPrice: price });
  if (withDeal) await api.asOperator().post('/admin/deals', { ...deal, price });
  return session;
}
