import { submitReport } from '@apt/contract/api/reports';
import { screen } from '@testing-library/react-native';
import { useReportQueue } from '@/store/reportQueue';
import { closeApp, freshInstall, onDisk, openApp, pass, press, settle, signInAtPrompt, type } from './app';

const api = freshInstall();

async function fillInReport() {
  await openApp('/property');
  await press('Report');
  await type(/^Correct price/, '120,000');
  await type(/^Note/, '계약서와 달라요');
}

async function queueReportAndClose() {
  await fillInReport();
  api.fail('offline');
  await press('Send report');
  expect(screen.getByText('Queued')).toBeTruthy();
  await closeApp();
  api.recover();
}

beforeEach(() => api.signIn());

it('sends the deal that it was opened from', async () => {
  await fillInReport();
  await press('Send report');
  expect(api.state.reports).toMatchObject([
    { transactionId: '11', dealDate: '2025-03-10', areaM2: 84.97, claimedPrice: 120_000 },
  ]);
  expect(screen.getByText('Submitted')).toBeTruthy();
});

it('keeps what was typed when the form is left', async () => {
  await fillInReport();
  await press('Back');
  await press('Report');
  expect(screen.getByDisplayValue('계약서와 달라요')).toBeTruthy();
});

it('sends a queued report after a restart', async () => {
  await queueReportAndClose();
  await openApp('/reports');
  expect(api.state.reports).toHaveLength(1);
  expect([screen.queryAllByText('Submitted').length, screen.queryByText('Queued')]).toEqual([1, null]);
});

it('makes one report of one whose reply was lost', async () => {
  await fillInReport();
  api.fail('lost reply', submitReport);
  await press('Send report');
  expect(screen.getAllByText('계약서와 달라요')).toHaveLength(1);

  api.recover();
  await pass(30_000);
  await settle();
  expect(api.calls.filter((call) => call === 'POST /reports')).toHaveLength(2);
  expect([api.state.reports.length, useReportQueue.getState().queue]).toEqual([1, []]);
});

it('shows a refusal in the form, and in the list for a report that was queued', async () => {
  await fillInReport();
  await press('Send report');
  await closeApp();
  await fillInReport();
  await press('Send report');
  expect([screen.getPathname(), screen.queryAllByText(/once a day/).length]).toEqual(['/report', 1]);
  await closeApp();

  await queueReportAndClose();
  await openApp('/reports');
  expect(screen.getByText(/once a day/)).toBeTruthy();
  api.state.reports = [];
  await press('Send again');
  expect([api.state.reports.length, screen.queryByText('Not accepted')]).toEqual([1, null]);
});

it.each([
  ['minji@example.com', 1],
  ['someone.else@example.com', 0],
])('holds the queue through an expired session for its own user alone: %s', async (email, sent) => {
  await queueReportAndClose();
  api.state.session = null;
  await openApp('/reports');
  await signInAtPrompt(email);
  expect([api.state.reports.length, screen.queryByText('Queued')]).toEqual([sent, null]);
});

it('asks before signing out drops a queued report', async () => {
  await queueReportAndClose();
  api.fail('offline');
  await openApp('/account');
  await press('Sign out');
  expect(await onDisk()).toContain('계약서와 달라요');
  await press('Remove and sign out');
  expect(await onDisk()).not.toContain('계약서와 달라요');
});
