import { z } from 'zod';

/** The largest value of a PostgreSQL `integer`, which holds ids and money. */
export const MAX_INTEGER = 2_147_483_647;

/** Ids are strings in the API and integers in the database. */
export const recordId = z
  .string()
  .regex(/^\d{1,10}$/, 'must be an id')
  .transform(Number)
  .pipe(z.number().max(MAX_INTEGER));
export const idParams = z.object({ id: recordId });

export const regionCode = z.string().regex(/^(\d{2}|\d{5}|\d{10})$/, 'must have 2, 5 or 10 digits');
export const isoMonth = z.string().regex(/^(19|20)\d{2}-(0[1-9]|1[0-2])$/, 'must be a month as YYYY-MM');
export const isoDate = z.iso.date().regex(/^(19|20)/, 'must be a date from 1900 to 2099');

/** An amount in 10,000 won. */
export const money = z.number().int().min(0).max(MAX_INTEGER);

/** Text typed by a person. PostgreSQL cannot store NUL. */
export const typedText = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character');

export const queryNumber = z.coerce.number<number>();
export const queryInteger = queryNumber.int().min(0).max(MAX_INTEGER);
export const queryFlag = z.union([z.boolean(), z.stringbool()]);
