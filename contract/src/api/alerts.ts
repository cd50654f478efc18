import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, recordId, typedText } from '../fields';
import { offsetPaging, pageOf } from '../paging';
import { dealKind, LANGUAGES } from '../vocabulary';

/** Under the 30 to 60 seconds after which proxies and carriers cut a silent connection. */
export const PUSH_WAIT_SECONDS = 25;
export const PUSH_BATCH = 100;

/** The language of `body`. */
const language = z.enum(LANGUAGES).default('ko');

const pushMessage = z.object({
  id: z.string(),
  propertyId: z.string(),
  kind: z.enum(['deal', 'listing']),
  body: z.string(),
});
export type PushMessage = z.infer<typeof pushMessage>;

const alert = pushMessage.extend({
  userId: z.string(),
  createdAt: z.iso.datetime(),
  read: z.boolean(),
  /** Where to find the deal on its property. Null for listings. */
  deal: z.object({ kind: dealKind, size: z.number().int() }).nullable(),
});
export type Alert = z.infer<typeof alert>;

export const listAlerts = endpoint({
  method: 'get',
  path: '/alerts',
  summary: "The user's inbox, newest first, with the number of unread alerts",
  access: 'user',
  query: z.object({ ...offsetPaging, language }),
  response: pageOf(alert).extend({ unread: z.number().int() }),
});

export const markAlert = endpoint({
  method: 'patch',
  path: '/alerts/:id',
  summary: 'Marks an alert as read or unread',
  access: 'user',
  params: idParams,
  body: z.object({ read: z.boolean() }),
});

export const markAllAlertsRead = endpoint({
  method: 'post',
  path: '/alerts/read',
  summary: 'Marks every alert as read',
  access: 'user',
});

export const registerDevice = endpoint({
  method: 'put',
  path: '/device',
  summary: "Starts push to this session's device",
  access: 'user',
  body: z.object({ pushToken: typedText(500).min(1), platform: typedText(30).min(1) }),
});
export type Device = z.infer<typeof registerDevice.body>;

export const unregisterDevice = endpoint({
  method: 'delete',
  path: '/device',
  summary: "Stops push to this session's device",
  access: 'user',
});

export const collectPushes = endpoint({
  method: 'post',
  path: '/device/pushes',
  summary: 'Waits for pushes to this device. Each is sent again until a later call lists it in `received`',
  access: 'user',
  body: z.object({
    received: z.array(recordId).max(PUSH_BATCH).default([]),
    waitSeconds: z.number().min(0).max(PUSH_WAIT_SECONDS).default(PUSH_WAIT_SECONDS),
    language,
  }),
  response: z.object({ items: z.array(pushMessage) }),
});
