import { z } from 'zod';
import { endpoint } from '../endpoint';
import { typedText } from '../fields';
import { offsetPaging, pageOf } from '../paging';

export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const MAX_MESSAGE_LENGTH = 2000;

/** Phone keyboards add capitals and spaces, and some type full-width letters. */
const email = z
  .string()
  .max(300)
  .overwrite((typed) => typed.normalize('NFKC').replace(/\s/g, '').toLowerCase())
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./, 'must have a full domain').max(254));

const password = z.string().max(PASSWORD_LENGTH.max);

const user = z.object({ id: z.string(), email: z.string(), createdAt: z.iso.datetime() });
export type User = z.infer<typeof user>;

const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export interface Credentials {
  email: string;
  password: string;
}

export const signUp = endpoint({
  method: 'post',
  path: '/auth/signup',
  summary: 'Creates an account and signs in to it',
  access: 'public',
  body: z.object({ email, password: password.min(PASSWORD_LENGTH.min) }),
  response: session,
  status: 201,
});

export const signIn = endpoint({
  method: 'post',
  path: '/auth/signin',
  summary: 'Gives a session token, to send as a bearer token',
  access: 'public',
  body: z.object({ email, password: password.min(1) }),
  response: session,
});

export const signOut = endpoint({
  method: 'post',
  path: '/auth/signout',
  summary: 'Revokes this session, and stops push to its device',
  access: 'user',
});

export const deleteAccount = endpoint({
  method: 'delete',
  path: '/account',
  summary: 'Deletes the account with its sessions, watches, alerts, devices, reports and messages',
  access: 'user',
});

export const sendMessage = endpoint({
  method: 'post',
  path: '/messages',
  summary: 'Writes to the customer center, which replies to `email`',
  access: 'public',
  body: z.object({ email, text: typedText(MAX_MESSAGE_LENGTH).min(1) }),
});
export type NewMessage = z.infer<typeof sendMessage.body>;

const customerMessage = z.object({
  id: z.string(),
  email: z.string(),
  text: z.string(),
  createdAt: z.iso.datetime(),
});
export type CustomerMessage = z.infer<typeof customerMessage>;

export const listMessages = endpoint({
  method: 'get',
  path: '/admin/messages',
  summary: 'Messages to the customer center, newest first',
  access: 'operator',
  query: z.object(offsetPaging),
  response: pageOf(customerMessage),
});
