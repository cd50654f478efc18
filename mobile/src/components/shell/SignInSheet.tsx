import { PASSWORD_LENGTH, type Credentials } from '@apt/contract/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormInput, Notice, Sheet, Tap, Text, WideButton } from '@/components/ui';
import { useSignInText } from '@/i18n/signIn';
import { ENTRANCES, useEnter, type Entrance } from '@/lib/api/accounts';
import { refusalOf } from '@/lib/api/client';
import { useSession } from '@/store/session';
import { useSignInPrompt } from '@/store/signInPrompt';

const REFUSALS: Record<string, 'emailTaken' | 'tooManyAttempts'> = {
  email_taken: 'emailTaken',
  too_many_attempts: 'tooManyAttempts',
};

const close = () => useSignInPrompt.setState({ open: false });

/** The one prompt behind every guarded action. */
export function SignInSheet() {
  const t = useSignInText();
  const { open, expired } = useSignInPrompt();
  const [entrance, setEntrance] = useState<Entrance>('signIn');
  const isNew = entrance === 'signUp';
  const form = useForm<Credentials>({
    resolver: zodResolver(ENTRANCES[entrance].body),
    defaultValues: { email: '', password: '' },
  });
  const enter = useEnter(entrance);
  const refusal = refusalOf(enter.error);
  const submit = form.handleSubmit((credentials) => {
    if (!enter.isPending) enter.mutate(credentials, { onSuccess: close });
  });

  function switchTo(next: Entrance) {
    setEntrance(next);
    form.clearErrors();
    enter.reset();
  }

  function finish() {
    const prompt = useSignInPrompt.getState();
    if (prompt.open) return;
    useSignInPrompt.setState({ open: false }, true);
    switchTo('signIn');
    form.setValue('password', '');
    if (!useSession.getState().session) return;
    form.reset();
    prompt.resume?.();
  }

  const passwordRule = t('passwordRule', PASSWORD_LENGTH);
  const otherEntrance = t(isNew ? 'toSignIn' : 'toSignUp');
  return (
    <Sheet
      open={open}
      title={t(entrance)}
      onClose={close}
      onHidden={finish}
      footer={<WideButton label={t(entrance)} busy={enter.isPending} onPress={submit} />}
    >
      <Text color="secondary">{t(expired ? 'expired' : 'why')}</Text>
      <FormInput
        control={form.control}
        name="email"
        label={t('email')}
        invalidText={t('emailInvalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormInput
        control={form.control}
        name="password"
        label={t('password')}
        hint={isNew ? passwordRule : undefined}
        invalidText={isNew ? passwordRule : t('passwordMissing')}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {refusal && <Notice tone="red" message={t(REFUSALS[refusal.code] ?? 'wrongCredentials')} />}
      <Tap
        label={otherEntrance}
        disabled={enter.isPending}
        className="min-h-11 justify-center"
        onPress={() => switchTo(isNew ? 'signIn' : 'signUp')}
      >
        <Text weight="strong" color="accentText" className="text-center">
          {otherEntrance}
        </Text>
      </Tap>
    </Sheet>
  );
}
