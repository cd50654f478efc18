import { deleteAccount, sendMessage, signIn, signOut, signUp } from '@apt/contract/api/accounts';
import {
  listAlerts,
  markAlert,
  markAllAlertsRead,
  registerDevice,
  unregisterDevice,
} from '@apt/contract/api/alerts';
import { getAuction } from '@apt/contract/api/auctions';
import { getForecast } from '@apt/contract/api/forecast';
import { listOfferings } from '@apt/contract/api/lottery';
import { listSnapshots } from '@apt/contract/api/market';
import { listNews } from '@apt/contract/api/news';
import { getProperty, listTransactions, searchProperties } from '@apt/contract/api/properties';
import { listReports, submitReport } from '@apt/contract/api/reports';
import { listStats } from '@apt/contract/api/statistics';
import { getHealth } from '@apt/contract/api/system';
import { addWatch, changeWatch, listWatches, removeWatch } from '@apt/contract/api/watches';
import * as records from './fakeRecords';

export const PASSWORD = 'a long password';
const createdAt = '2025-03-12T03:00:00.000Z';

export class FakeRefusal extends Error {
  constructor(status, code) {
    super(code);
    Object.assign(this, { status, code });
  }
}

const page = (...items) => ({ items, total: items.length, nextCursor: null });

export function openSession(state, email) {
  if (!state.emails.includes(email)) state.emails.push(email);
  const user = { id: String(state.emails.indexOf(email) + 1), email, createdAt };
  return (state.session = { token: `token-${++state.lastId}`, user });
}

export const emptyState = () => ({
  demo: false,
  lastId: 0,
  emails: [],
  session: null,
  device: null,
  watches: [],
  alerts: [],
  reports: [],
  messages: [],
});

/** Serves one user at a time. */
export function fakeRoutes(state) {
  const owned = (fields) => ({
    ...fields,
    id: String(++state.lastId),
    userId: state.session.user.id,
    propertyId: String(fields.propertyId),
    createdAt,
  });
  const withId = (list, id) => list.find((record) => record.id === String(id));
  const added = (list, record) => (list.unshift(record), record);

  function enter({ body: { email, password } }) {
    if (password !== PASSWORD) throw new FakeRefusal(401, 'wrong_credentials');
    return openSession(state, email);
  }

  function watch({ body }) {
    const latest = { ...records.transaction, size: 84 };
    return added(
      state.watches,
      owned({ notifyDeals: true, notifyListings: true, ...body, property: records.property, latest }),
    );
  }

  function report({ body }) {
    const earlier = state.reports.find(({ propertyId }) => propertyId === String(body.propertyId));
    if (earlier && earlier.requestId !== body.requestId) throw new FakeRefusal(409, 'report_limit');
    const fields = {
      kind: null,
      dealDate: null,
      areaM2: null,
      ...body,
      transactionId: body.transactionId?.toString() ?? null,
    };
    return (
      earlier ??
      added(state.reports, owned({ ...fields, propertyName: records.property.name, status: 'submitted' }))
    );
  }

  return [
    [getHealth, () => ({ status: 'ok', demo: state.demo })],
    [searchProperties, () => ({ ...page(records.property), unjudged: 0 })],
    [getProperty, () => records.property],
    [listTransactions, () => page(records.transaction)],
    [listSnapshots, () => page(records.snapshot)],
    [getForecast, () => records.forecast],
    [listOfferings, () => page(records.offering)],
    [getAuction, () => records.auction],
    [listStats, () => ({ ...page(records.regionStat), districts: null, markedFrom: null })],
    [
      listNews,
      () => ({
        ...page(records.story),
        top: [],
        latestId: '1',
        newestAt: records.story.publishedAt,
        polled: true,
      }),
    ],
    [signUp, ({ body }) => openSession(state, body.email)],
    [signIn, enter],
    [signOut, () => Object.assign(state, { session: null, device: null })],
    [
      deleteAccount,
      () => Object.assign(state, { session: null, device: null, watches: [], alerts: [], reports: [] }),
    ],
    [sendMessage, ({ body }) => state.messages.push(body)],
    [listWatches, () => page(...state.watches)],
    [addWatch, watch],
    [changeWatch, ({ params, body }) => Object.assign(withId(state.watches, params.id), body)],
    [
      removeWatch,
      ({ params }) => (state.watches = state.watches.filter(({ id }) => id !== String(params.id))),
    ],
    [
      listAlerts,
      () => ({ ...page(...state.alerts), unread: state.alerts.filter(({ read }) => !read).length }),
    ],
    [markAlert, ({ params, body }) => Object.assign(withId(state.alerts, params.id), body)],
    [markAllAlertsRead, () => state.alerts.forEach((alert) => (alert.read = true))],
    [registerDevice, ({ body }) => (state.device = body)],
    [unregisterDevice, () => (state.device = null)],
    [submitReport, report],
    [listReports, () => page(...state.reports)],
  ];
}
