import { checkOperator } from '@apt/contract/api/console';
import { useMutation } from '@tanstack/react-query';
import { call, isWrongToken, operatorToken } from '../api';
import { Field, Form } from '../parts/forms';
import { Failure, Notice } from '../parts/Notice';

export function SignIn({ onSignedIn }: { onSignedIn(): void }) {
  const attempt = useMutation({
    mutationFn: (token: string) => call(checkOperator, {}, { headers: { Authorization: `Bearer ${token}` } }),
    onSuccess(_session, token) {
      operatorToken.set(token);
      onSignedIn();
    },
  });
  return (
    <main className="narrow">
      <h1>Data console</h1>
      <Form className="stack" onSend={(fields) => attempt.mutate(String(fields.get('token')).trim())}>
        <Field
          label="Operator token"
          name="token"
          type="password"
          autoComplete="current-password"
          required
          autoFocus
        />
        <p className="hint">
          This is the server’s ADMIN_TOKEN. Where none is set, it is in the file admin-token in STATE_DIR.
        </p>
        <button type="submit" disabled={attempt.isPending}>
          Sign in
        </button>
      </Form>
      {isWrongToken(attempt.error) ? (
        <Notice tone="bad">That is not the operator token.</Notice>
      ) : (
        <Failure error={attempt.error} />
      )}
    </main>
  );
}
