import type { AxiosError } from 'axios';
import { editQueue } from '@/store/reportQueue';
import { useSession } from '@/store/session';
import { useSignInPrompt } from '@/store/signInPrompt';
import { removeAnswers } from '../offline/answerShelf';
import { http } from './client';
import { queryClient } from './queryClient';

function promptIfExpired(error: AxiosError): never {
  const { session } = useSession.getState();
  // A late answer to an earlier session says nothing about this one.
  if (
    session &&
    error.response?.status === 401 &&
    error.config?.headers.Authorization === `Bearer ${session.token}`
  ) {
    useSession.setState({ session: null });
    useSignInPrompt.setState({ open: true, expired: true });
  }
  throw error;
}

/** Returns to the prompt on a 401, and leaves nothing of one user for the next. */
export function guardSession(): () => void {
  const interceptor = http.interceptors.response.use(undefined, promptIfExpired);
  const unsubscribe = useSession.subscribe(({ session }) => {
    if (session) return editQueue((queue) => queue.filter(({ userId }) => userId === session.user.id));
    queryClient.removeQueries({ predicate: ({ meta }) => meta?.personal === true });
    void removeAnswers(({ personal }) => personal);
  });
  return () => {
    http.interceptors.response.eject(interceptor);
    unsubscribe();
  };
}
