import { integer, timestamp } from 'drizzle-orm/pg-core';

export const serialId = () => integer().primaryKey().generatedByDefaultAsIdentity();
export const instant = () => timestamp({ withTimezone: true });
