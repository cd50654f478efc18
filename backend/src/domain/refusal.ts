import type { z } from 'zod';

export type RefusalKind =
  | 'invalid'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'too_large'
  | 'too_many'
  | 'unavailable';

/** A failure that the caller can act on. Its message is shown to them as it stands. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    message: string,
    readonly code: string = kind,
  ) {
    super(message);
  }
}

export class TooManyAttempts extends Refusal {
  constructor(readonly waitSeconds: number) {
    super(
      'too_many',
      `Too many attempts. Try again in ${Math.ceil(waitSeconds / 60)} min`,
      'too_many_attempts',
    );
  }
}

export const refusedFile = (message: string): Refusal => new Refusal('invalid', message, 'file_refused');

export function found<T>(record: T | null | undefined, what: string): T {
  if (record === undefined || record === null) throw new Refusal('not_found', `No such ${what}`);
  return record;
}

const ISSUES_SHOWN = 5;

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, ISSUES_SHOWN)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Refusal('invalid', problems.join('; '));
}
