import { signIn, signUp, type Credentials } from '@apt/contract/api/accounts';
import { useMutation } from '@tanstack/react-query';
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
