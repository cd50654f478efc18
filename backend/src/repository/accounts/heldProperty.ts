import { eq } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { properties } from '../schema/properties';

/** Keeps a merge from deleting the property while a user's record of it is being written. */
export async function holdProperty(tx: Db, id: number): Promise<{ name: string } | undefined> {
  const [property] = await tx
    .select({ name: properties.name })
    .from(properties)
    .where(eq(properties.id, id))
    .for('key share');
  return property;
}
