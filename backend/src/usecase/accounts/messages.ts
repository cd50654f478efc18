import type { CustomerMessage, NewMessage } from '@apt/contract/api/accounts';
import { toPage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { insertMessage, selectMessages } from '../../repository/accounts/messages';
import type { Services } from '../services';
import { spendAttempt } from './attemptLimits';
import { findSession, writeAsUser } from './sessions';

/** Guests may write too. A signed-in user's message is tied to the account, and deleted with it. */
export async function receiveMessage(
  services: Services,
  message: NewMessage,
  { address, token }: { address: string; token: string },
): Promise<void> {
  await spendAttempt(
    services,
    ['messageByAddress', address],
    ['messageByEmailAndAddress', message.email, address],
  );
  const userId = (await findSession(services, token))?.userId;
  const record = { ...message, userId, createdAt: services.now() };
  if (userId === undefined) await insertMessage(services.db, record);
  else await writeAsUser(services, userId, (tx) => insertMessage(tx, record));
}

export async function readMessages({ db }: Services, paging: OffsetPaging): Promise<Page<CustomerMessage>> {
  const { rows, total } = await selectMessages(db, paging);
  const messages = rows.map(({ id, email, text, createdAt }) => ({
    id: String(id),
    email,
    text,
    createdAt: createdAt.toISOString(),
  }));
  return toPage(messages, total, paging);
}
