import {
  deleteAccount,
  listMessages,
  sendMessage,
  signIn,
  signOut,
  signUp,
} from '@apt/contract/api/accounts';
import { createAccount, enterAccount, eraseAccount } from '../../../usecase/accounts/accounts';
import { readMessages, receiveMessage } from '../../../usecase/accounts/messages';
import { revokeSession } from '../../../usecase/accounts/sessions';
import { addressOf, bearerToken } from '../access';
import { route } from '../route';

export const accountRoutes = [
  route(signUp, ({ services, body, request }) => createAccount(services, body, addressOf(request))),
  route(signIn, ({ services, body, request }) => enterAccount(services, body, addressOf(request))),
  route(signOut, ({ services, sessionId }) => revokeSession(services, sessionId)),
  route(deleteAccount, ({ services, userId }) => eraseAccount(services, userId)),
  route(sendMessage, ({ services, body, request }) =>
    receiveMessage(services, body, { address: addressOf(request), token: bearerToken(request) }),
  ),
  route(listMessages, ({ services, query }) => readMessages(services, query)),
];
