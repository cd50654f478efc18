import {
  deleteAccount,
  sendMessage,
  signIn,
  signOut,
  signUp,
  type Credentials,
  type NewMessage,
} from '@apt/contract/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { drafts } from '@/store/drafts';
import { editQueue } from '@/store/reportQueue';
import { useSession } from '@/store/session';
import { callApi } from './client';

export const ENTRANCES = { signIn, signUp };
export type Entrance = keyof typeof ENTRANCES;

export const useEnter = (entrance: Entrance) =>
  useMutation({
    mutationFn: (body: Credentials) => callApi(ENTRANCES[entrance], { body }),
    onSuccess: (session) => void useSession.setState({ session }),
    // The password is among its variables.
    gcTime: 0,
  });

function forgetUser(): void {
  useSession.setState({ session: null });
  editQueue(() => []);
  drafts.clear();
}

/** Signs out of this device at once, even if the server cannot be told. */
export function leaveAccount(): void {
  callApi(signOut, {}).catch(() => {});
  forgetUser();
}

export const useDeleteAccount = () =>
  useMutation({ mutationFn: () => callApi(deleteAccount, {}), onSuccess: forgetUser });

export const useWriteToSupport = () =>
  useMutation({ mutationFn: (body: NewMessage) => callApi(sendMessage, { body }) });
