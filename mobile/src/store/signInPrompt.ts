import { create } from 'zustand';
import { useSession } from './session';

interface SignInPrompt {
  open: boolean;
  /** The server no longer accepts the session. */
  expired?: boolean;
  resume?(): void;
}

export const useSignInPrompt = create<SignInPrompt>(() => ({ open: false }));

export const promptSignIn = (): void => useSignInPrompt.setState({ open: true });

/** Acts now or, for a guest, once they have signed in. */
export function whenSignedIn(act: () => void): void {
  if (useSession.getState().session) act();
  else useSignInPrompt.setState({ open: true, resume: act });
}
