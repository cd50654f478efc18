import { randomUUID } from 'node:crypto';

export const newCredentials = () => ({ email: `${randomUUID()}@example.com`, password: 'a long password' });

/** A client that is signed in to a new account. */
export async function newUser(server) {
  const credentials = newCredentials();
  const { body: session } = await server.post('/auth/signup', credentials);
  return { ...server.as(session.token), credentials, session };
}

export const registerDevice = (user) => user.put('/device', { pushToken: 'a-device', platform: 'ios' });

export const collectPushes = async (user, options = {}) =>
  (await user.post('/device/pushes', { waitSeconds: 0, ...options })).body.items;
