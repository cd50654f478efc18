import type { Access } from '@apt/contract/endpoint';
import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { requireOperator } from '../../usecase/accounts/operator';
import { requireSession, type SignedIn } from '../../usecase/accounts/sessions';
import type { Services } from '../../usecase/services';

/** What a handler learns of its caller at each level of access. */
export interface Caller {
  public: object;
  user: SignedIn;
  operator: object;
}

export const bearerToken = (request: Request): string =>
  /^Bearer +(\S.*)$/i.exec(request.get('authorization') ?? '')?.[1] ?? '';

/** An IPv6 subscriber holds a whole subnet, which counts as one address. */
export const addressOf = (request: Request): string => ipKeyGenerator(request.ip ?? '');

export const identify: {
  [A in Access]: (services: Services, request: Request) => Caller[A] | Promise<Caller[A]>;
} = {
  public: () => ({}),
  user: (services, request) => requireSession(services, bearerToken(request)),
  async operator(services, request) {
    await requireOperator(services, bearerToken(request), addressOf(request));
    return {};
  },
};
