import type { PropsWithChildren } from 'react';
import { StateMessage } from '@/components/ui';
import { useSignInText } from '@/i18n/signIn';
import { useUser } from '@/store/session';
import { promptSignIn } from '@/store/signInPrompt';

/** A guest sees `reason` and a way to sign in. */
export function SignedInOnly({ reason, children }: PropsWithChildren<{ reason: string }>) {
  const t = useSignInText();
  if (useUser()) return children;
  return (
    <StateMessage
      icon="lock-closed-outline"
      message={reason}
      action={{ label: t('signIn'), onPress: promptSignIn }}
    />
  );
}
