import type { Session } from '@apt/contract/api/accounts';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from './secureStorage';

interface SessionState {
  session: Session | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null }), {
    name: 'session',
    storage: createJSONStorage(() => secureStorage),
  }),
);

/** Undefined for a guest. */
export const useUser = () => useSession(({ session }) => session?.user);
