import { MAX_MESSAGE_LENGTH, sendMessage } from '@apt/contract/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormInput, goBack, Notice, Page, WideButton } from '@/components/ui';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useAccountText } from '@/i18n/account';
import { useSignInText } from '@/i18n/signIn';
import { useWriteToSupport } from '@/lib/api/accounts';
import { refusalOf } from '@/lib/api/client';
import { useUser } from '@/store/session';
import { showToast } from '@/store/toast';

export function SupportScreen() {
  const t = useAccountText();
  const signInText = useSignInText();
  const sending = useWriteToSupport();
  const blank = { email: useUser()?.email ?? '', text: '' };
  const { control, handleSubmit, discardDraft } = useDraftForm(
    'support',
    zodResolver(sendMessage.body),
    blank,
  );

  function finish() {
    discardDraft();
    showToast(t('messageSent'));
    goBack();
  }
  const send = handleSubmit((message) => sending.mutate(message, { onSuccess: finish }));

  return (
    <Page
      title={t('support')}
      footer={<WideButton label={t('send')} busy={sending.isPending} onPress={send} />}
    >
      <FormInput
        control={control}
        name="email"
        label={t('replyTo')}
        invalidText={signInText('emailInvalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormInput
        control={control}
        name="text"
        label={t('message')}
        invalidText={t('messageInvalid', { max: MAX_MESSAGE_LENGTH })}
        multiline
      />
      {refusalOf(sending.error) && <Notice tone="red" message={signInText('tooManyAttempts')} />}
    </Page>
  );
}
