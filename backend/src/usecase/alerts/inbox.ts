import type { Alert, PushMessage } from '@apt/contract/api/alerts';
import { toPage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { sizeOf } from '@apt/contract/sizes';
import type { Language } from '@apt/contract/vocabulary';
import { alertText } from '../../domain/alerts/alertText';
import { found } from '../../domain/refusal';
import {
  countAlerts,
  selectAlerts,
  setAlertRead,
  setAllAlertsRead,
  type AlertRecord,
} from '../../repository/alerts/alerts';
import type { Services } from '../services';

export const toPushMessage = (
  { id, propertyId, propertyName, event }: AlertRecord,
  language: Language,
): PushMessage => ({
  id: String(id),
  propertyId: String(propertyId),
  kind: event.kind,
  body: alertText(propertyName, event, language),
});

export async function readInbox(
  { db }: Services,
  userId: number,
  { language, ...paging }: OffsetPaging & { language: Language },
): Promise<Page<Alert> & { unread: number }> {
  const [rows, { total, unread }] = await Promise.all([
    selectAlerts(db, userId, paging),
    countAlerts(db, userId),
  ]);
  const alerts = rows.map((row) => ({
    ...toPushMessage(row, language),
    userId: String(userId),
    createdAt: row.createdAt.toISOString(),
    read: row.read,
    deal: row.event.kind === 'deal' ? { kind: row.event.dealKind, size: sizeOf(row.event.areaM2) } : null,
  }));
  return { ...toPage(alerts, total, paging), unread };
}

export async function markRead({ db }: Services, userId: number, id: number, read: boolean): Promise<void> {
  found(await setAlertRead(db, userId, id, read), 'alert');
}

export const markAllRead = ({ db }: Services, userId: number): Promise<void> => setAllAlertsRead(db, userId);
