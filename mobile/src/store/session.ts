import type { Session } from '@apt/contract/api/accounts';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { jsonIn } from './deviceStore';
import { tokenSafe } from './tokenSafe';

interface HeldSession {
  session: Session | null;
}

export const useSession = create<HeldSession>()(
  persist((): HeldSession => ({ session: null }), {
    name: 'session',
    storage: jsonIn(tokenSafe),
  }),
);

/** Undefined for a guest. */
export const useUser = () => useSession(({ session }) => session?.user);
