import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import { drafts } from '@/store/drafts';

/** A form that still holds what was typed when the user comes back to it. */
export function useDraftForm<Values extends FieldValues, Output>(
  key: string,
  resolver: Resolver<Values, unknown, Output>,
  blank: NoInfer<Values>,
) {
  const { control, handleSubmit, subscribe } = useForm<Values, unknown, Output>({
    resolver,
    defaultValues: (drafts.get(key) ?? blank) as DefaultValues<Values>,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => void (name && drafts.set(key, values)),
      }),
    [key, subscribe],
  );
  return { control, handleSubmit, discardDraft: () => drafts.delete(key) };
}
