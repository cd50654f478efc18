import { hash, timingSafeEqual } from 'node:crypto';
import type { Access } from '@apt/contract/endpoint';
import type { Request } from 'express';
import { Refusal } from '../../domain/refusal';
import { obtainAdminToken } from '../../infrastructure/adminToken';
import type { Services } from '../../usecase/services';

/** What a handler learns of its caller at each level of access. */
export interface Caller {
  public: object;
  user: { userId: number };
  operator: object;
}

export const bearerToken = (request: Request): string =>
  /^Bearer +(.+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? '';

const digest = (token: string): Buffer => hash('sha256', token, 'buffer');

export const identify: {
  [A in Access]: (services: Services, request: Request) => Caller[A] | Promise<Caller[A]>;
} = {
  public: () => ({}),
  user: () => {
    throw new Refusal('unauthenticated', 'Sign in to continue');
  },
  operator: ({ settings }, request) => {
    if (timingSafeEqual(digest(bearerToken(request)), digest(obtainAdminToken(settings).token))) return {};
    throw new Refusal('unauthenticated', 'Send ADMIN_TOKEN as a bearer token');
  },
};
